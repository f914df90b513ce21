import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import JobCard from '../../../components/jobs/JobCard';
import JobListSkeleton from '../../../components/jobs/JobListSkeleton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import TitleBar from '../../../components/TitleBar';
import SharingIndicator from '../../../components/tracking/SharingIndicator';
import { Column, EmptyState, GroupTitle } from '../../../components/ui';
import { findLeadingJob } from '../../../domain/jobs';
import { useJobSegment } from '../../../hooks/useJobLists';
import { useCurrentUser } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import { formatDay } from '../../../utils/dates';
import DriverMonthCard from '../../reports/DriverMonthCard';
import CurrentJobCard from './CurrentJobCard';
import JobSegmentTabs from './JobSegmentTabs';

/** The first job of each day has that day as a heading. */
function CompletedJob({ job, newerJob }) {
  const isFirstOfDay = !newerJob || !dayjs(job.statusChangedAt).isSame(newerJob.statusChangedAt, 'day');

  return (
    <Column gap="md">
      {isFirstOfDay && (
        <GroupTitle style={{ marginTop: spacing.xs }}>{formatDay(job.statusChangedAt)}</GroupTitle>
      )}
      <JobCard job={job} />
    </Column>
  );
}

export default function DriverJobsScreen() {
  const { t } = useTranslation();
  const { transporterName } = useCurrentUser();
  const assignedCount = useJobSegment('assigned').items?.length;
  const inProgressCount = useJobSegment('in_progress').items?.length;
  const completedCount = useJobSegment('completed').items?.length;
  const hasNoJobs = assignedCount + inProgressCount + completedCount === 0;
  const [chosenSegment, setChosenSegment] = useState(null);
  const segment = chosenSegment ?? (inProgressCount > 0 ? 'in_progress' : 'assigned');

  const list = useJobSegment(segment);
  const currentJob = segment === 'in_progress' ? findLeadingJob(list.items ?? []) : undefined;
  const otherJobs = list.items?.filter((job) => job !== currentJob);

  const titleBar = (
    <TitleBar title={t('tabs.Jobs')} actions={<SharingIndicator />}>
      <JobSegmentTabs
        segment={segment}
        assignedCount={assignedCount}
        inProgressCount={inProgressCount}
        onChange={setChosenSegment}
      />
    </TitleBar>
  );
  const currentJobHeader = currentJob && (
    <Column gap="xl">
      <CurrentJobCard job={currentJob} />
      {otherJobs.length > 0 && <GroupTitle>{t('jobs.upNext')}</GroupTitle>}
    </Column>
  );
  const emptyState = !currentJob && (
    <EmptyState
      icon="cube-outline"
      title={t(hasNoJobs ? 'jobs.empty.title' : `jobs.empty.segment.${segment}`)}
      message={t(`jobs.empty.driver.${segment}`, { transporterName })}
    />
  );

  return (
    <Screen header={titleBar}>
      <PagedList
        key={segment}
        list={{ ...list, items: otherJobs }}
        header={segment === 'completed' && completedCount > 0 ? <DriverMonthCard /> : currentJobHeader}
        renderItem={({ item, index }) =>
          segment === 'completed' ? (
            <CompletedJob job={item} newerJob={otherJobs[index - 1]} />
          ) : (
            <JobCard job={item} />
          )
        }
        skeleton={<JobListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
