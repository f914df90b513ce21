import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemRow, Notice, RowGroup, Text } from '../../components/ui';
import { spacing } from '../../theme/tokens';
import { formatTimestamp } from '../../utils/dates';

export default function IssueHistory({ issue }) {
  const { t } = useTranslation();
  const events = [
    { title: t('issues.reported'), at: issue.createdAt, name: issue.createdByName },
    { title: t('issues.status.acknowledged'), at: issue.acknowledgedAt, name: issue.acknowledgedByName },
    {
      title: t('issues.status.resolved'),
      at: issue.resolvedAt,
      name: issue.resolvedByName,
      note: issue.resolutionNote,
    },
  ].filter((event) => event.at);

  return (
    <RowGroup title={t('jobs.timeline.title')}>
      {events.map(({ title, at, name, note }) => (
        <View key={title}>
          <ItemRow
            title={title}
            subtitle={t('jobs.timeline.author', { name })}
            trailing={
              <Text variant="mono" color="textMuted">
                {formatTimestamp(at)}
              </Text>
            }
          />
          {note && <Notice tone="success" text={note} style={styles.note} />}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.lg },
});
