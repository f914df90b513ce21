import { useTranslation } from 'react-i18next';
import UploadStateBadge from '../queue/UploadStateBadge';
import { Badge } from '../ui';

const STATUS_TONES = { open: 'error', acknowledged: 'info', resolved: 'success' };

/** The upload state while the issue is queued, and then its status. */
export default function IssueStateBadge({ issue }) {
  const { t } = useTranslation();
  if (issue.queueItem) return <UploadStateBadge uploadState={issue.queueItem.uploadState} />;
  return <Badge tone={STATUS_TONES[issue.status]} label={t(`issues.status.${issue.status}`)} />;
}
