import { isJobOpen, JOB_SEGMENTS, OPEN_SEGMENTS } from '../../domain/jobs';
import {
  getJobDetailQuery,
  getJobSegmentQuery,
  jobKeys,
  listCachedDetails,
  listCachedSegment,
} from '../../queries/jobs';
import { serializeRuns } from '../../utils/promises';

const MAX_OPEN_PAGE_COUNT = 10;
// An admin of a large fleet receives several events a second.
const LIST_REFRESH_INTERVAL_MS = 1000;

/** A session service that keeps cached jobs current, and downloads a driver's open jobs ahead. */
export function createJobSynchronizer({ api, cachePersistence, queryClient, sessionStore }) {
  let listRefreshTimeoutId = null;

  // Cached details count too: the 404 for a job that left the lists is what removes it from the phone.
  function listOpenJobIds() {
    const listedJobs = OPEN_SEGMENTS.flatMap((segment) => listCachedSegment(queryClient, segment));
    const detailedJobs = listCachedDetails(queryClient).filter(isJobOpen);
    return [...new Set([...listedJobs, ...detailedJobs].map((job) => job.id))];
  }

  function prefetchSegment(segment) {
    const pages = OPEN_SEGMENTS.includes(segment) ? MAX_OPEN_PAGE_COUNT : undefined;
    return queryClient.prefetchInfiniteQuery({ ...getJobSegmentQuery(api, segment), pages, retry: false });
  }

  function prefetchJob(jobId) {
    return queryClient.prefetchQuery({ ...getJobDetailQuery(api, jobId), retry: false });
  }

  const prefetchOpenJobs = serializeRuns(async () => {
    if (sessionStore.getState().user?.role !== 'driver') return;
    await Promise.all(JOB_SEGMENTS.map(prefetchSegment));
    await Promise.all(listOpenJobIds().map(prefetchJob));
    // A background task ends before the cache's own delayed write.
    await cachePersistence.saveCache();
  });

  function refreshLists() {
    listRefreshTimeoutId = null;
    queryClient.invalidateQueries({ queryKey: jobKeys.lists });
    prefetchOpenJobs();
  }

  function handleJobUpdate({ jobId }) {
    queryClient.invalidateQueries({ queryKey: jobKeys.job(jobId) });
    if (sessionStore.getState().user?.role === 'driver') refreshLists();
    else listRefreshTimeoutId ??= setTimeout(refreshLists, LIST_REFRESH_INTERVAL_MS);
  }

  function cancelListRefresh() {
    clearTimeout(listRefreshTimeoutId);
    listRefreshTimeoutId = null;
  }

  return { handleJobUpdate, synchronize: prefetchOpenJobs, stop: cancelListRefresh };
}
