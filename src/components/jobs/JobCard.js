import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { getJobSegment } from '../../domain/jobs';
import { formatPickup } from '../../domain/jobText';
import { formatWeight } from '../../domain/weights';
import { useIsDriver } from '../../hooks/useSession';
import { useLanguage } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { Card, Text } from '../ui';
import JobCardHeader from './JobCardHeader';
import JobProgress from './JobProgress';
import JobWarnings from './JobWarnings';
import RouteTitle from './RouteTitle';

const NO_BREAK_SPACE = '\u00A0';

function JobCard({ job }) {
  // The formatters below read the language, and `memo` would keep their previous text.
  useLanguage();
  const navigation = useNavigation();
  const isDriver = useIsDriver();
  const details = isDriver
    ? [job.cargo, formatWeight(job.loadedWeightT ?? job.plannedWeightT)]
    : [job.driverName, job.vehicleReg.replaceAll(' ', NO_BREAK_SPACE)];

  return (
    <Card
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={{ marginBottom: spacing.md }}
    >
      <JobCardHeader job={job} />
      <RouteTitle job={job} />
      <Text variant="small" color="textMuted" numberOfLines={2}>
        {joinDetails(formatPickup(job), ...details)}
      </Text>
      {!isDriver && getJobSegment(job) === 'in_progress' && <JobProgress status={job.status} />}
      <JobWarnings job={job} />
    </Card>
  );
}

export default memo(JobCard);
