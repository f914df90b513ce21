import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import JobCard from '../../../components/jobs/JobCard';
import JobListSkeleton from '../../../components/jobs/JobListSkeleton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import TitleBar from '../../../components/TitleBar';
import { Button, IconButton } from '../../../components/ui';
import { useJobCounts, useStaffJobs } from '../../../hooks/useJobLists';
import JobFilterRow, { listOfferedFilters } from './JobFilterRow';
import JobSegmentTabs from './JobSegmentTabs';
import StaffEmptyState from './StaffEmptyState';

/** The opening segment is decided once, so that the list does not switch when a driver accepts a job. */
function useSegmentCounts(chosenSegment) {
  const [openingSegment, setOpeningSegment] = useState(null);
  const segment = chosenSegment ?? openingSegment ?? 'in_progress';
  const counts = useJobCounts(segment);
  if (counts && !openingSegment) setOpeningSegment(counts.inProgressCount > 0 ? 'in_progress' : 'assigned');
  return { segment, counts };
}

/** Optional params: `segment` and `filter`. */
export default function StaffJobsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { segment, counts } = useSegmentCounts(route.params?.segment);
  const filter = route.params?.filter;
  const list = useStaffJobs(segment, filter);
  const offeredFilters = listOfferedFilters(counts?.filterCounts, filter);

  function changeFilter(newFilter) {
    navigation.setParams({ filter: newFilter });
  }

  const actions = (
    <>
      <IconButton
        icon="search"
        tone="plain"
        label={t('dispatch.search.title')}
        onPress={() => navigation.navigate('JobSearch')}
      />
      <Button
        size="pill"
        icon="add"
        label={t('dispatch.newJob')}
        onPress={() => navigation.navigate('JobForm')}
      />
    </>
  );
  const titleBar = (
    <TitleBar title={t('tabs.Jobs')} actions={actions}>
      <JobSegmentTabs
        segment={segment}
        {...counts}
        onChange={(newSegment) => navigation.setParams({ segment: newSegment, filter: undefined })}
      />
    </TitleBar>
  );

  return (
    <Screen header={titleBar}>
      {offeredFilters.length > 0 && (
        <JobFilterRow filters={offeredFilters} value={filter} onChange={changeFilter} />
      )}
      <PagedList
        key={`${segment}/${filter}`}
        list={list}
        renderItem={({ item }) => <JobCard job={item} />}
        skeleton={<JobListSkeleton />}
        emptyState={
          <StaffEmptyState segment={segment} filter={filter} onClearFilter={() => changeFilter(undefined)} />
        }
      />
    </Screen>
  );
}
