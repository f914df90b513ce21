import { useTranslation } from 'react-i18next';
import JobLoader from '../../components/jobs/JobLoader';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/ui';
import { formatJobSubtitle } from '../../domain/jobText';
import JobMap from './JobMap';

function JobRouteSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={320} />
      <Skeleton height={120} />
    </SkeletonGroup>
  );
}

export default function JobRouteScreen({ route }) {
  const { t } = useTranslation();
  const title = t('map.route.title');

  return (
    <JobLoader jobId={route.params.jobId} title={title} skeleton={<JobRouteSkeleton />}>
      {(job) => (
        <Screen header={<NavigationBar title={title} subtitle={formatJobSubtitle(job)} />}>
          <JobMap job={job} />
        </Screen>
      )}
    </JobLoader>
  );
}
