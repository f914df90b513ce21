import { useTranslation } from 'react-i18next';
import { ISSUE_ICONS, SEVERITY_APPEARANCES } from '../../constants/issues';
import { formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconTile, ItemRow } from '../ui';
import IssueStateBadge from './IssueStateBadge';

export default function IssueRow({ issue, ...props }) {
  const { t } = useTranslation();
  const tone = issue.status === 'resolved' ? 'neutral' : SEVERITY_APPEARANCES[issue.severity].tone;

  return (
    <ItemRow
      leading={<IconTile icon={ISSUE_ICONS[issue.category]} tone={tone} />}
      title={t(`issues.category.${issue.category}`)}
      subtitle={joinDetails(t(`issues.severity.${issue.severity}`), formatTimestamp(issue.createdAt))}
      trailing={<IssueStateBadge issue={issue} />}
      {...props}
    />
  );
}
