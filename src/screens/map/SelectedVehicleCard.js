import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { IconButton, ItemRow, Notice } from '../../components/ui';
import { spacing } from '../../theme/tokens';
import { getErrorText } from '../../utils/errors';
import MapCard from './MapCard';
import MapCardSkeleton from './MapCardSkeleton';
import VehicleCard from './VehicleCard';

function useCloseOnBackButton(onClose) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );
}

/** `jobQuery` is the result of useVehicleJob. */
export default function SelectedVehicleCard({ vehicle, jobQuery, layers, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { job, error, refetch } = jobQuery;
  useCloseOnBackButton(onClose);

  if (job) {
    const openJob = () => navigation.navigate('JobDetail', { jobId: job.id });
    return <VehicleCard job={job} layers={layers} onClose={onClose} onOpenJob={openJob} />;
  }
  if (!error) return <MapCardSkeleton />;

  return (
    <MapCard style={{ gap: 0, paddingTop: spacing.xs }}>
      <ItemRow
        title={vehicle.vehicleReg}
        subtitle={t(`jobs.status.${vehicle.status}`)}
        trailing={<IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />}
      />
      <Notice
        tone="warning"
        text={getErrorText(error)}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    </MapCard>
  );
}
