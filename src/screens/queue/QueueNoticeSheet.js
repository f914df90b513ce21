import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, SheetPanel } from '../../components/ui';
import { useBackButton } from '../../hooks/useBackButton';
import { useQueueState } from '../../hooks/useQueue';

const APPEARANCES = {
  cancellations: { icon: 'close-circle-outline', tone: 'error' },
  manualDeliveries: { icon: 'checkmark-done-circle-outline', tone: 'success' },
  handIns: { icon: 'cloud-done-outline', tone: 'success' },
};

// It can open at any time, and iOS cannot present a Modal over another one, the camera or the share sheet.
function InlineSheet(props) {
  useBackButton(props.onClose);

  return (
    <View role="dialog" aria-modal aria-label={props.title} style={StyleSheet.absoluteFill}>
      <SheetPanel {...props} />
    </View>
  );
}

/** Shows what sending the queue has revealed about a job: that it has ended, or has gone to another driver. */
export default function QueueNoticeSheet() {
  const { t } = useTranslation();
  const jobRefsByNotice = useQueueState((queue) => queue.jobRefsByNotice);
  const setNoticeRefs = useQueueState((queue) => queue.setNoticeRefs);
  const noticeName = Object.keys(jobRefsByNotice).find((name) => jobRefsByNotice[name].length > 0);
  if (!noticeName) return null;

  const dismissSheet = () => setNoticeRefs(noticeName, []);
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
