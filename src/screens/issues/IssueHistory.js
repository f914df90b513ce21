import { useTranslation } from 'react-i18next';
import { ItemRow, RowGroup, Text } from '../../components/ui';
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
    },
  ].filter((event) => event.at);

  return (
    <RowGroup title={t('jobs.timeline.title')}>
      {events.map(({ title, at, name }) => (
        <ItemRow
          key={title}
          title={title}
          subtitle={t('jobs.timeline.author', { name })}
          trailing={
            <Text variant="mono" color="textMuted">
              {formatTimestamp(at)}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}
