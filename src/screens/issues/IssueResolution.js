import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';

/** Who resolved the issue, and their note. */
export default function IssueResolution({ issue }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card style={{ backgroundColor: colors.successBackground, borderColor: colors.successBackground }}>
      <Row>
        <Icon name="checkmark-circle" color="success" />
        <Text variant="bodyStrong" color="success">
          {t('issues.resolvedBy', { name: issue.resolvedByName })}
        </Text>
      </Row>
      {issue.resolutionNote && (
        <Text selectable variant="lead">
          {issue.resolutionNote}
        </Text>
      )}
    </Card>
  );
}
