import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import TitleBar from '../../../components/TitleBar';
import { EmptyState } from '../../../components/ui';
import { useJobCounts, useJobSegment } from '../../../hooks/useJobLists';
import JobCard from './JobCard';
import JobListSkeleton from './JobListSkeleton';
import JobSegmentTabs from './JobSegmentTabs';

export default function StaffJobsScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('assigned');
  const counts = useJobCounts();
  const list = useJobSegment(segment);

  const titleBar = (
    <TitleBar title={t('tabs.Jobs')}>
      <JobSegmentTabs segment={segment} {...counts} onChange={setSegment} />
    </TitleBar>
  );

  return (
    <Screen header={titleBar}>
      <PagedList
        key={segment}
        list={list}
        renderItem={({ item }) => <JobCard job={item} />}
        skeleton={<JobListSkeleton />}
        emptyState={
          <EmptyState
            icon="cube-outline"
            title={t('jobs.empty.title')}
            message={t(`jobs.empty.staff.${segment}`)}
          />
        }
      />
    </Screen>
  );
}
