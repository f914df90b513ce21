import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { findListedJob } from '../offline/jobCache';
import { applyPendingWrites, mergeChangedJobs } from '../offline/pendingWrites';
import { getJobSegmentQuery, jobKeys } from '../services/jobQueries';
import { usePagedQuery } from './usePagedQuery';
import { useQueueItems } from './useQueue';
import { useRuntime } from './useRuntime';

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

/** Undefined until loaded. */
export function useJobCounts() {
  const { api } = useRuntime();
  return useQuery({ queryKey: jobKeys.counts, queryFn: () => api.jobs.getJobCounts() }).data;
}
