import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GradientCard from '../../../components/GradientCard';
import JobCardHeader from '../../../components/jobs/JobCardHeader';
import JobProgress from '../../../components/jobs/JobProgress';
import JobWarnings from '../../../components/jobs/JobWarnings';
import RouteTitle from '../../../components/jobs/RouteTitle';
import TripFigures from '../../../components/map/TripFigures';
import { Column, Figure, Text, Touchable } from '../../../components/ui';
import { useIsShortWindow } from '../../../components/ui/useIsShortWindow';
import { getLatenessMs, getLoadWeightT } from '../../../domain/jobs';
import { formatPickup } from '../../../domain/jobText';
import { DUE_SITE_BY_STATUS } from '../../../domain/tracking';
import { formatWeight } from '../../../domain/weights';
import { useLiveJob } from '../../../hooks/useLiveJob';
import { i18n } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { formatDuration, formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import NextStepButton from '../steps/NextStepButton';

function describeLateness(job, dueSite) {
  const latenessMs = getLatenessMs(job);
  const time = formatTimestamp(dueSite.windowEnd);
  if (!latenessMs) return i18n.t('jobs.lateness.windowEnd', { siteName: dueSite.name, time });
  return i18n.t('jobs.lateness.expected', { duration: formatDuration(latenessMs), time });
}

function TripStatus({ job }) {
  const { t } = useTranslation();
  const liveJob = useLiveJob(job);
  const dueSite = job[DUE_SITE_BY_STATUS[job.status]];

  return (
    <>
      <TripFigures job={liveJob} color="onFill">
        <Figure color="onFill" label={t('jobs.load')} value={formatWeight(getLoadWeightT(job))} />
      </TripFigures>
      <JobWarnings job={liveJob} />
      {liveJob.isLate && dueSite && (
        <Text variant="smallStrong" color="onFill">
          {describeLateness(liveJob, dueSite)}
        </Text>
      )}
    </>
  );
}

/** The job that the driver is working on. In a short window its details follow the next step, which stays in view. */
export default function CurrentJobCard({ job }) {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const pickupText = (
    <Text variant="small" color="onFillMuted" numberOfLines={2}>
      {joinDetails(formatPickup(job), job.cargo)}
    </Text>
  );

  return (
    <GradientCard gap="md" style={isShortWindow && styles.compactCard}>
      <Touchable
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={{ gap: isShortWindow ? spacing.sm : spacing.md }}
      >
        <JobCardHeader job={job} isOnFill />
        <Column>
          <RouteTitle job={job} variant={isShortWindow ? 'subheading' : 'heading'} color="onFill" />
          {!isShortWindow && pickupText}
        </Column>
        <JobProgress key={job.id} status={job.status} isOnFill />
        {!isShortWindow && <TripStatus job={job} />}
      </Touchable>
      <NextStepButton key={job.id} jobId={job.id} variant="inverse" />
      {isShortWindow && (
        <Column gap="sm">
          <TripStatus job={job} />
          {pickupText}
        </Column>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  compactCard: { padding: spacing.lg },
});
