import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui';
import MapPlaceholder from './MapPlaceholder';
import { useVehicles } from './useVehicles';
import VehicleMap from './VehicleMap';

export default function StaffMapScreen({ navigation }) {
  const { t } = useTranslation();
  const { vehicles, error, refetch } = useVehicles();

  if (!vehicles) return <MapPlaceholder error={error} onRetry={refetch} />;
  if (vehicles.length > 0) return <VehicleMap vehicles={vehicles} />;

  const emptyState = (
    <EmptyState
      icon="map-outline"
      title={t('map.vehicles.emptyTitle')}
      message={t('map.vehicles.emptyMessage')}
      action={{
        icon: 'cube-outline',
        label: t('map.vehicles.seeJobs'),
        onPress: () => navigation.navigate('Jobs'),
      }}
    />
  );
  return <MapPlaceholder emptyState={emptyState} />;
}
