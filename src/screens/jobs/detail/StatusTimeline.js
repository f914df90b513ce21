import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UploadStateBadge from '../../../components/queue/UploadStateBadge';
import { Card, GroupTitle } from '../../../components/ui';
import { countCompletedSteps, isJobOpen, JOB_STEPS } from '../../../domain/jobs';
import { i18n } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import TimelineEntry from './TimelineEntry';

function describeEvent(event) {
  const author = i18n.t('jobs.timeline.author', { name: event.byUserName });
  if (event.newDriverId) {
    return { title: i18n.t('jobs.timeline.reassigned', { name: event.newDriverName }), description: author };
  }
  const title = i18n.t(`jobs.status.${event.to}`);
  if (event.to === 'cancelled') return { title, description: joinDetails(author, event.note) };
  return { title, description: event.lat === null ? i18n.t('jobs.timeline.noLocation') : null };
}

export default function StatusTimeline({ job }) {
  const { t } = useTranslation();
  const events = [{ id: job.id, to: 'assigned', at: job.createdAt }, ...job.events];
  const remainingCount = isJobOpen(job) ? JOB_STEPS.length - countCompletedSteps(job.status) : 0;
  const lastLineColor = remainingCount > 0 ? 'track' : undefined;

  return (
    <Card style={{ gap: spacing.md }}>
      <GroupTitle>{t('jobs.timeline.title')}</GroupTitle>
      <View>
        {events.map((event) => (
          <TimelineEntry
            key={event.id}
            {...describeEvent(event)}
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
