import { useTranslation } from 'react-i18next';
import { useQueueState } from '../../hooks/useQueue';
import { Notice, ProgressBar } from '../ui';

function ActiveUploadProgress() {
  const { t } = useTranslation();
  const fraction = useQueueState((queue) => queue.activeProgress);
  return <ProgressBar label={t('queue.state.uploading')} fraction={fraction} />;
}

/** The progress of an item that is being sent, or why it failed, with an optional `action`. */
export default function QueueItemStatus({ item, action }) {
  const { t } = useTranslation();
  if (item.uploadState === 'uploading') return <ActiveUploadProgress />;
  if (item.uploadState !== 'failed') return null;

  const code = item.rejectionCode ?? 'retrying';
  return (
    <Notice
      tone="error"
      text={t([`queue.failure.${code}`, `errors.${code}`, 'queue.failure.unknown'])}
      action={action}
    />
  );
}
