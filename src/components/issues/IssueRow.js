import { useTranslation } from 'react-i18next';
import { ISSUE_ICONS, SEVERITY_APPEARANCES } from '../../domain/issues';
import { formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import UploadStateBadge from '../queue/UploadStateBadge';
import { Badge, IconTile, ItemRow } from '../ui';

const STATUS_TONES = { open: 'error', acknowledged: 'info', resolved: 'success' };

/** The upload state while the issue is queued, and then its status. */
function IssueStateBadge({ issue }) {
  const { t } = useTranslation();
  if (issue.queueItem) return <UploadStateBadge uploadState={issue.queueItem.uploadState} />;
  return <Badge tone={STATUS_TONES[issue.status]} label={t(`issues.status.${issue.status}`)} />;
}

export default function IssueRow({ issue }) {
  const { t } = useTranslation();
  const tone = issue.status === 'resolved' ? 'neutral' : SEVERITY_APPEARANCES[issue.severity].tone;

  return (
    <ItemRow
      leading={<IconTile icon={ISSUE_ICONS[issue.category]} tone={tone} />}
      title={t(`issues.category.${issue.category}`)}
      subtitle={joinDetails(t(`issues.severity.${issue.severity}`), formatTimestamp(issue.createdAt))}
      trailing={<IssueStateBadge issue={issue} />}
    />
  );
}
