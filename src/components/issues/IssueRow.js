import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ISSUE_ICONS, SEVERITY_APPEARANCES } from '../../domain/issues';
import { spacing } from '../../theme/tokens';
import { formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import UploadStateBadge from '../queue/UploadStateBadge';
import { Badge, Column, IconTile, Row, Text } from '../ui';

const STATUS_TONES = { open: 'error', acknowledged: 'info', resolved: 'success' };

/** The upload state while the issue is queued, and then its status. */
function IssueStateBadge({ issue }) {
  const { t } = useTranslation();
  if (issue.queueItem) return <UploadStateBadge uploadState={issue.queueItem.uploadState} />;
  return <Badge tone={STATUS_TONES[issue.status]} label={t(`issues.status.${issue.status}`)} />;
}

/** Unlike in an ItemRow, a wide badge moves under the title and does not squeeze it. */
export default function IssueRow({ issue }) {
  const { t } = useTranslation();
  const tone = issue.status === 'resolved' ? 'neutral' : SEVERITY_APPEARANCES[issue.severity].tone;

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={ISSUE_ICONS[issue.category]} tone={tone} />
      <Row gap="xs" justify="space-between" canWrap style={styles.content}>
        <Column gap="xxs" style={styles.text}>
          <Text variant="bodyStrong">{t(`issues.category.${issue.category}`)}</Text>
          <Text variant="small" color="textMuted">
            {joinDetails(t(`issues.severity.${issue.severity}`), formatTimestamp(issue.createdAt))}
          </Text>
        </Column>
        <IssueStateBadge issue={issue} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  content: { flex: 1 },
  text: { flexShrink: 1 },
});
