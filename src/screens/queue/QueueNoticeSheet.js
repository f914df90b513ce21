import { useTranslation } from 'react-i18next';
import { Button, InlineSheet } from '../../components/ui';
import { useQueueState } from '../../hooks/useQueue';

const APPEARANCES = {
  cancellations: { icon: 'close-circle-outline', tone: 'error' },
  manualDeliveries: { icon: 'checkmark-done-circle-outline', tone: 'success' },
  handIns: { icon: 'cloud-done-outline', tone: 'success' },
};

/** Shows what sending the queue has revealed about a job: that it has ended, or has gone to another driver. */
export default function QueueNoticeSheet() {
  const { t } = useTranslation();
  const jobRefsByNotice = useQueueState((queue) => queue.jobRefsByNotice);
  const setNoticeRefs = useQueueState((queue) => queue.setNoticeRefs);
  const noticeName = Object.keys(jobRefsByNotice).find((name) => jobRefsByNotice[name].length > 0);
  if (!noticeName) return null;

  const dismissSheet = () => setNoticeRefs(noticeName, []);
  // It can open at any time, and iOS cannot present a Modal over another one, the camera or the share sheet.
  return (
    <InlineSheet
      {...APPEARANCES[noticeName]}
      title={t(`queue.notice.${noticeName}.title`)}
      message={t(`queue.notice.${noticeName}.message`, { refs: jobRefsByNotice[noticeName].join(', ') })}
      onClose={dismissSheet}
    >
      <Button icon="checkmark" label={t('common.understood')} onPress={dismissSheet} />
    </InlineSheet>
  );
}
