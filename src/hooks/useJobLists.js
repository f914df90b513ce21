import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { applyPendingWrites, mergeChangedJobs } from '../offline/queue/pendingWrites';
import { findListedJob, getJobCountsQuery, getJobSegmentQuery, getMatchingJobsQuery } from '../queries/jobs';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery } from './usePagedQuery';
import { useQueueItems } from './useQueue';
import { useRuntime } from './useRuntime';

// A job becomes late, or loses its signal, without any event from the server.
const STAFF_REFETCH_INTERVAL_MS = 60_000;

/** One segment's jobs. A job with queued steps is in the segment that those steps lead to. */
export function useJobSegment(segment) {
  const { api, queryClient } = useRuntime();
  const list = usePagedQuery(getJobSegmentQuery(api, segment));
  const queueItems = useQueueItems();

  const items = useMemo(() => {
    if (!list.items) return undefined;
    const changedJobs = [...new Set(queueItems.map((item) => item.jobId))]
      .map((jobId) => findListedJob(queryClient, jobId))
      .filter(Boolean)
      .map((job) => applyPendingWrites(job, queueItems));
    return mergeChangedJobs(list.items, changedJobs, segment);
  }, [list.items, queueItems, queryClient, segment]);

  return { ...list, items };
}

/** Query options that poll while the screen is focused, and send no request while it is not. */
function usePollingOptions() {
  return { enabled: useIsFocused(), refetchInterval: STAFF_REFETCH_INTERVAL_MS };
}

/** One segment's jobs, narrowed by `filter` (one of JOB_FILTERS) when it is given. */
export function useStaffJobs(segment, filter) {
  const { api } = useRuntime();
  const query = filter ? getMatchingJobsQuery(api, { segment, filter }) : getJobSegmentQuery(api, segment);
  return usePagedQuery({ ...query, ...usePollingOptions() });
}

/** The jobs of all segments that match `searchText`, most recently changed first. */
export function useJobSearch(searchText, filterParams) {
  const { api } = useRuntime();
  const query = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    ...getMatchingJobsQuery(api, { ...filterParams, query }),
    placeholderData: keepPreviousData,
  });
}

function omitFilterCounts(counts) {
  return counts && { ...counts, filterCounts: {} };
}

/** Undefined until loaded. `filterCounts` is within `segment` when it is given; the other counts are not. */
export function useJobCounts(segment) {
  const { api } = useRuntime();
  return useQuery({
    ...getJobCountsQuery(api, segment),
    placeholderData: omitFilterCounts,
    ...usePollingOptions(),
  }).data;
}
