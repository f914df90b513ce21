import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import JobCardHeader from '../../../components/jobs/JobCardHeader';
import JobProgress from '../../../components/jobs/JobProgress';
import JobWarnings from '../../../components/jobs/JobWarnings';
import RouteTitle from '../../../components/jobs/RouteTitle';
import TripFigures from '../../../components/map/TripFigures';
import { Column, Figure, GradientPanel, Text, Touchable } from '../../../components/ui';
import { useIsShortWindow } from '../../../components/ui/useIsShortWindow';
import { getLatenessMs, getLoadWeightT } from '../../../domain/jobs';
import { formatPickup } from '../../../domain/jobText';
import { DUE_SITE_BY_STATUS } from '../../../domain/tracking';
import { formatWeight } from '../../../domain/weights';
import { useLiveJob } from '../../../hooks/useLiveJob';
import { i18n } from '../../../i18n';
import { radii, shadows, spacing } from '../../../theme/tokens';
import { formatDuration, formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import NextStepButton from '../steps/NextStepButton';

function describeLateness(job, dueSite) {
  const latenessMs = getLatenessMs(job);
  const time = formatTimestamp(dueSite.windowEnd);
  if (!latenessMs) return i18n.t('jobs.lateness.windowEnd', { siteName: dueSite.name, time });
  return i18n.t('jobs.lateness.expected', { duration: formatDuration(latenessMs), time });
}

/** The job that the driver is working on, with its next step. */
export default function CurrentJobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const liveJob = useLiveJob(job);
  const isShortWindow = useIsShortWindow();
  const dueSite = job[DUE_SITE_BY_STATUS[job.status]];

  return (
    <GradientPanel style={[styles.card, isShortWindow && styles.compactCard]}>
      <Touchable
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={{ gap: isShortWindow ? spacing.sm : spacing.md }}
      >
        <JobCardHeader job={job} isOnFill />
        <Column>
          <RouteTitle job={job} variant={isShortWindow ? 'subheading' : 'heading'} color="onFill" />
          <Text variant="small" color="onFillMuted" numberOfLines={2}>
            {joinDetails(formatPickup(job), job.cargo)}
          </Text>
        </Column>
        <JobProgress key={job.id} status={job.status} isOnFill />
        <TripFigures job={liveJob} color="onFill">
          <Figure color="onFill" label={t('jobs.load')} value={formatWeight(getLoadWeightT(job))} />
        </TripFigures>
        <JobWarnings job={liveJob} />
        {liveJob.isLate && dueSite && (
          <Text variant="smallStrong" color="onFill">
            {describeLateness(liveJob, dueSite)}
          </Text>
        )}
      </Touchable>
      <NextStepButton key={job.id} jobId={job.id} variant="inverse" />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card + spacing.xs,
    boxShadow: shadows.primary,
  },
  compactCard: { padding: spacing.lg },
});
