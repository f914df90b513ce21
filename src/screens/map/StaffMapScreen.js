import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui';
import MapPlaceholder from './MapPlaceholder';
import { useFleet } from './useVehicles';
import VehicleMap from './VehicleMap';

export default function StaffMapScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const [bounds, setBounds] = useState(null);
  const { fleet, error, refetch } = useFleet(filter, bounds);

  if (!fleet) return <MapPlaceholder error={error} onRetry={refetch} />;
  if (fleet.counts.all > 0) {
    return (
      <VehicleMap
        fleet={fleet}
        filter={filter}
        onFilterChange={setFilter}
        onBoundsChange={setBounds}
        onRetry={refetch}
      />
    );
  }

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
