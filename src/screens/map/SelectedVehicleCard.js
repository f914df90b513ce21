import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, ItemRow, Notice } from '../../components/ui';
import { useBackButton } from '../../hooks/useBackButton';
import { spacing } from '../../theme/tokens';
import { getErrorText } from '../../utils/errors';
import MapCard from './MapCard';
import MapCardSkeleton from './MapCardSkeleton';
import VehicleCard from './VehicleCard';

/** `jobQuery` is the result of useVehicleJob. */
export default function SelectedVehicleCard({ vehicle, jobQuery, layers, isCompact, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { job, error, refetch } = jobQuery;
  useBackButton(onClose, useIsFocused());

  if (job) {
    const openJob = () => navigation.navigate('JobDetail', { jobId: job.id });
    return (
      <VehicleCard
        job={job}
        otherJobs={vehicle.otherJobs}
        layers={layers}
        isCompact={isCompact}
        onClose={onClose}
        onOpenJob={openJob}
      />
    );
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
