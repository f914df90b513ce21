import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { applyPendingWrites } from '../offline/queue/pendingWrites';
import { findListedJob, getJobDetailQuery, invalidateJob, storeJob } from '../queries/jobs';
import { useQueueItems } from './useQueue';
import { useRuntime } from './useRuntime';
import { getStaleSince } from './useScreenQuery';
import { useIsDriver } from './useSession';

/** A job's detail with the pending writes applied. `job` is undefined until loaded. */
export function useJob(jobId) {
  const { api, queryClient } = useRuntime();
  const query = useQuery(getJobDetailQuery(api, jobId));
  const { data, error, refetch } = query;
  const queueItems = useQueueItems();
  const isDriver = useIsDriver();

  const job = useMemo(() => {
    // A driver who went offline between the list and the detail can still work from the list's row.
    const canUseListedJob = isDriver && error?.code !== 'not_found';
    const serverJob = data ?? (canUseListedJob ? findListedJob(queryClient, jobId) : undefined);
    return serverJob && applyPendingWrites(serverJob, queueItems);
  }, [data, error, isDriver, jobId, queryClient, queueItems]);

  return { job, error, staleSince: getStaleSince(query), refetch };
}

/** Refetches the job on mount. `isRefetched` is true once that request has settled. */
export function useJobRefetch(jobId) {
  const { isFetchedAfterMount, error, refetch } = useQuery(getJobDetailQuery(useRuntime().api, jobId));

  useEffect(() => {
    refetch();
  }, [refetch]);

  return { isRefetched: isFetchedAfterMount, error, refetch };
}

/** A staff write, which needs a connection. `sendRequest(api, variables)` resolves with the changed job. */
export function useJobMutation(jobId, sendRequest) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (job) => storeJob(queryClient, job),
    // After a conflict or a lost response, the cached job is out of date.
    onError: () => invalidateJob(queryClient, jobId),
  });
}

export function useCancelJob(jobId) {
  return useJobMutation(jobId, (api, note) => api.jobs.changeJobStatus(jobId, { to: 'cancelled', note }));
}
