import { isJobOpen, JOB_SEGMENTS, OPEN_SEGMENTS } from '../../domain/jobs';
import { invalidateAllAfterResponse } from '../../queries/invalidation';
import { getIssuesQuery } from '../../queries/issues';
import {
  getJobDetailQuery,
  getJobSegmentQuery,
  isJobSegmentKey,
  jobKeys,
  listCachedDetails,
  listCachedSegment,
  replaceListedJob,
} from '../../queries/jobs';
import { logUnexpectedError } from '../../utils/logging';
import { serializeRuns } from '../../utils/promises';
import { createListRefresher } from './listRefresher';

const MAX_OPEN_PAGE_COUNT = 10;

/** A session service that keeps cached jobs current, and downloads a driver's open jobs ahead. */
export function createJobSynchronizer({
  api,
  cachePersistence,
  documentSynchronizer,
  queryClient,
  sessionStore,
}) {
  // The unresolved issues feed the banner of a critical one.
  const listRefresher = createListRefresher(queryClient, [getIssuesQuery(api, 'unresolved').queryKey]);
  // A background task ends before the cache's own delayed write.
  const saveCache = serializeRuns(() => cachePersistence.saveCache().catch(logUnexpectedError));

  function isDriver() {
    return sessionStore.getState().user?.role === 'driver';
  }

  function listOpenRows() {
    return OPEN_SEGMENTS.flatMap((segment) => listCachedSegment(queryClient, segment));
  }

  function isListedAsOpen(jobId) {
    return listOpenRows().some((job) => job.id === jobId);
  }

  function hasCurrentDetail({ id, updatedAt }) {
    return Date.parse(queryClient.getQueryData(jobKeys.detail(id))?.updatedAt) >= Date.parse(updatedAt);
  }

  /** A completed job's detail is kept current once it is on the phone, or when the driver must retake a proof. */
  function listRetainedCompletedRows() {
    return listCachedSegment(queryClient, 'completed').filter(
      (row) => row.hasRejectedProof || queryClient.getQueryData(jobKeys.detail(row.id)),
    );
  }

  // The 404 for the detail of a job that has left the lists is what removes it from the phone.
  function listOutdatedJobIds() {
    const rows = [...listOpenRows(), ...listRetainedCompletedRows()];
    const listedIds = new Set(rows.map((job) => job.id));
    const unlistedJobs = listCachedDetails(queryClient).filter(
      (job) => isJobOpen(job) && !listedIds.has(job.id),
    );
    return [...rows.filter((row) => !hasCurrentDetail(row)), ...unlistedJobs].map((job) => job.id);
  }

  function prefetchSegment(segment) {
    const pages = OPEN_SEGMENTS.includes(segment) ? MAX_OPEN_PAGE_COUNT : undefined;
    return queryClient.prefetchInfiniteQuery({ ...getJobSegmentQuery(api, segment), pages, retry: false });
  }

  function prefetchJob(jobId) {
    return queryClient.prefetchQuery({ ...getJobDetailQuery(api, jobId), retry: false });
  }

  const prefetchOpenJobs = serializeRuns(async () => {
    if (!isDriver()) return;
    await Promise.all(JOB_SEGMENTS.map(prefetchSegment));
    await Promise.all(listOutdatedJobIds().map(prefetchJob));
    await saveCache();
  });

  /** Copies the job's detail into the lists. Without one, as after a reassignment, it refetches the lists. */
  async function refreshDriverLists(jobId) {
    await prefetchJob(jobId);
    const { data: job, status } = queryClient.getQueryState(jobKeys.detail(jobId)) ?? {};
    if (!job || status !== 'success') {
      await invalidateAllAfterResponse(queryClient, { queryKey: jobKeys.lists });
      await prefetchOpenJobs();
      return;
    }

    replaceListedJob(queryClient, jobId, job);
    invalidateAllAfterResponse(queryClient, {
      queryKey: jobKeys.lists,
      // A segment now has the change, unless a response in flight predates it.
      predicate: ({ queryKey, state }) => !isJobSegmentKey(queryKey) || state.fetchStatus === 'fetching',
    });
    await saveCache();
  }

  async function handleJobUpdate({ jobId }) {
    if (!isDriver()) listRefresher.refreshLists(jobId);
    const wasOpen = isListedAsOpen(jobId);
    await invalidateAllAfterResponse(queryClient, { queryKey: jobKeys.job(jobId) });
    if (!isDriver()) return;

    await refreshDriverLists(jobId);
    // A driver gains and loses a job's documents together with the job.
    if (!wasOpen || !isListedAsOpen(jobId)) await documentSynchronizer.prefetchOfflineDocuments();
  }

  return { handleJobUpdate, synchronize: prefetchOpenJobs, stop: listRefresher.cancelRefreshes };
}
