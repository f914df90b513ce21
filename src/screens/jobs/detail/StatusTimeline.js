import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UploadStateBadge from '../../../components/queue/UploadStateBadge';
import { Card, GroupTitle, RowGroup } from '../../../components/ui';
import { countCompletedSteps, isJobOpen, JOB_STEPS } from '../../../domain/jobs';
import { spacing } from '../../../theme/tokens';
import MissingHistoryRow from './MissingHistoryRow';
import { listTimelineEntries } from './timelineEntries';
import TimelineEntry from './TimelineEntry';

export default function StatusTimeline({ job }) {
  const { t } = useTranslation();
  if (job.isHistoryMissing) {
    return (
      <RowGroup title={t('jobs.timeline.title')}>
        <MissingHistoryRow jobId={job.id} />
      </RowGroup>
    );
  }

  const events = listTimelineEntries(job);
  const remainingCount = isJobOpen(job) ? JOB_STEPS.length - countCompletedSteps(job.status) : 0;
  const lastLineColor = remainingCount > 0 ? 'track' : undefined;

  return (
    <Card style={{ gap: spacing.md }}>
      <GroupTitle>{t('jobs.timeline.title')}</GroupTitle>
      <View>
        {events.map((event) => (
          <TimelineEntry
            key={event.id}
            title={event.title}
            description={event.description}
            at={event.at}
            badge={event.queueItem && <UploadStateBadge uploadState={event.queueItem.uploadState} />}
            lineColor={event === events.at(-1) ? lastLineColor : 'primary'}
          />
        ))}
        {remainingCount > 0 && (
          <TimelineEntry title={t('jobs.timeline.remaining', { count: remainingCount })} />
        )}
      </View>
    </Card>
  );
}
