import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, SheetPanel } from '../../components/ui';
import { useBackButton } from '../../hooks/useBackButton';
import { useQueueState } from '../../hooks/useQueue';

// It can open at any time, and iOS cannot present a Modal over another one, the camera or the share sheet.
function InlineSheet(props) {
  useBackButton(props.onClose);

  return (
    <View role="dialog" aria-modal aria-label={props.title} style={StyleSheet.absoluteFill}>
      <SheetPanel {...props} />
    </View>
  );
}

/** Tells the driver that queued steps were dropped because staff had cancelled the job. */
export default function JobCancelledSheet() {
  const { t } = useTranslation();
  const jobRefs = useQueueState((queue) => queue.cancelledJobRefs);
  const setCancelledJobRefs = useQueueState((queue) => queue.setCancelledJobRefs);
  if (jobRefs.length === 0) return null;

  const dismissSheet = () => setCancelledJobRefs([]);
  return (
    <InlineSheet
      icon="close-circle-outline"
      tone="error"
      title={t('errors.job_cancelled')}
      message={t('queue.cancelledMessage', { refs: jobRefs.join(', ') })}
      onClose={dismissSheet}
    >
      <Button icon="checkmark" label={t('common.understood')} onPress={dismissSheet} />
    </InlineSheet>
  );
}
