import { useTranslation } from 'react-i18next';
import { useQueueState } from '../../hooks/useQueue';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, Sheet } from '../ui';

/** Tells the driver that queued steps were dropped because the office had cancelled the job. */
export default function JobCancelledSheet() {
  const { t } = useTranslation();
  const { queueStore } = useRuntime().offlineQueue;
  const jobRefs = useQueueState((queue) => queue.cancelledJobRefs);
  if (jobRefs.length === 0) return null;

  const dismissSheet = () => queueStore.setState({ cancelledJobRefs: [] });
  return (
    <Sheet
      icon="close-circle-outline"
      tone="error"
      title={t('errors.job_cancelled')}
      message={t('queue.cancelledMessage', { refs: jobRefs.join(', ') })}
      onClose={dismissSheet}
    >
      <Button icon="checkmark" label={t('common.understood')} onPress={dismissSheet} />
    </Sheet>
  );
}
