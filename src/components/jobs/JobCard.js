import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { getJobSegment, getLatenessMs, getLoadWeightT, isJobOpen } from '../../domain/jobs';
import { formatPickup } from '../../domain/jobText';
import { formatWeight } from '../../domain/weights';
import { useLiveJob } from '../../hooks/useLiveJob';
import { useIsDriver } from '../../hooks/useSession';
import { useLanguage } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { Card, Column, Text } from '../ui';
import ArrivalSummary from './ArrivalSummary';
import JobCardHeader from './JobCardHeader';
import JobDriverRow from './JobDriverRow';
import JobProgress from './JobProgress';
import JobWarnings from './JobWarnings';
import ProofStatusLine from './ProofStatusLine';
import RouteTitle from './RouteTitle';

/** A separate component, so that a position update does not render the whole card. */
function LiveSection({ job, isDriver }) {
  const liveJob = useLiveJob(job);
  if (isDriver) return <JobWarnings job={liveJob} />;

  const isInProgress = getJobSegment(job) === 'in_progress';
  return (
    <>
      {isInProgress && <JobProgress key={job.id} status={job.status} />}
      <JobDriverRow job={job} trailing={isInProgress && <ArrivalSummary job={liveJob} />} />
      <JobWarnings job={liveJob} isLatenessShown={isInProgress && getLatenessMs(liveJob) !== null} />
    </>
  );
}

function JobCard({ job }) {
  // The formatters below read the language, and `memo` would keep their previous text.
  useLanguage();
  const navigation = useNavigation();
  const isDriver = useIsDriver();

  return (
    <Card
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={{ marginBottom: spacing.md }}
    >
      <JobCardHeader job={job} />
      <Column gap="xxs">
        <RouteTitle job={job} />
        <Text variant="small" color="textMuted">
          {joinDetails(formatPickup(job), job.cargo, preventLineBreaks(formatWeight(getLoadWeightT(job))))}
        </Text>
      </Column>
      {isDriver && !isJobOpen(job) && <ProofStatusLine job={job} />}
      <LiveSection job={job} isDriver={isDriver} />
    </Card>
  );
}

export default memo(JobCard);
