import { replaceEqualDeep } from '@tanstack/query-core';
import { getJobSegment, JOB_SEGMENTS } from '../domain/jobs';
import { invalidateAfterResponse } from './invalidation';
import { fetchAllItems, flattenPages, getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

/** Everything about one job has a key under `job(jobId)`, so that it is refreshed and removed together. */
export const jobKeys = {
  lists: ['jobs'],
  segment: (segment) => ['jobs', 'segment', segment],
  matches: (criteria) => ['jobs', 'matches', criteria],
  counts: (segment) => ['jobs', 'counts', { segment }],
  job: (jobId) => ['job', jobId],
  detail: (jobId) => ['job', jobId, 'detail'],
};

export function getJobSegmentQuery(api, segment) {
  return getPagedQuery(jobKeys.segment(segment), (cursor) => api.jobs.listJobs({ segment, cursor }));
}

/** @param {{ segment?: string, filter?: string, query?: string, driverId?: string }} criteria */
export function getMatchingJobsQuery(api, criteria) {
  return {
    ...getPagedQuery(jobKeys.matches(criteria), (cursor) => api.jobs.listJobs({ ...criteria, cursor })),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

export function getJobDetailQuery(api, jobId) {
  return { queryKey: jobKeys.detail(jobId), queryFn: () => api.jobs.getJob(jobId) };
}

/** A driver's open jobs, those in progress first. Its key is a job list's, so that job changes refresh it. */
export function getDriverJobsQuery(api, driverId) {
  const fetchSegment = (segment) =>
    fetchAllItems((page) => api.jobs.listJobs({ segment, driverId, ...page }));
  return {
    queryKey: [...jobKeys.lists, 'openByDriver', driverId],
    queryFn: async () => (await Promise.all([fetchSegment('in_progress'), fetchSegment('assigned')])).flat(),
  };
}

export function getJobCountsQuery(api, segment) {
  return { queryKey: jobKeys.counts(segment), queryFn: () => api.jobs.getJobCounts({ segment }) };
}

export function isJobDetailKey([scope, , resource]) {
  return scope === 'job' && resource === 'detail';
}

export function isJobSegmentKey([scope, resource]) {
  return scope === 'jobs' && resource === 'segment';
}

export function listCachedSegment(queryClient, segment) {
  return flattenPages(queryClient.getQueryData(jobKeys.segment(segment))) ?? [];
}

export function listCachedDetails(queryClient) {
  return queryClient
    .getQueriesData({ predicate: ({ queryKey }) => isJobDetailKey(queryKey) })
    .map(([, job]) => job)
    .filter(Boolean);
}

/** A job's list row in the shape of a detail, with `isHistoryMissing`. Undefined when no cached list has it. */
export function findListedJob(queryClient, jobId) {
  const listedJobs = JOB_SEGMENTS.flatMap((segment) => listCachedSegment(queryClient, segment));
  const job = listedJobs.find(({ id }) => id === jobId);
  return job && { events: [], proofs: [], issues: [], isHistoryMissing: !job.events, ...job };
}

/** Removes a job from every cached segment, then adds `replacement`, if any, to the segment of its status. */
export function replaceListedJob(queryClient, jobId, replacement) {
  for (const segment of JOB_SEGMENTS) {
    queryClient.setQueryData(jobKeys.segment(segment), (data) => {
      if (!data) return undefined;
      const pages = data.pages.map((page) => ({
        ...page,
        items: page.items.filter(({ id }) => id !== jobId),
      }));
      if (replacement && getJobSegment(replacement) === segment) pages[0].items.push(replacement);
      return { ...data, pages };
    });
  }
}

export function invalidateJob(queryClient, jobId) {
  queryClient.invalidateQueries({ queryKey: jobKeys.job(jobId) });
  queryClient.invalidateQueries({ queryKey: jobKeys.lists });
}

/** Stores the server's response to a write. */
export async function storeJob(queryClient, job) {
  // A read that started before the write would overwrite it with older data.
  await queryClient.cancelQueries({ queryKey: jobKeys.detail(job.id) });
  await queryClient.cancelQueries({ queryKey: jobKeys.lists });
  queryClient.setQueryData(jobKeys.detail(job.id), job);
  replaceListedJob(queryClient, job.id, job);
  invalidateJob(queryClient, job.id);
}

/** Applies `updateJob` to the cached job, after a write whose response is not the whole job. */
export async function updateCachedJob(queryClient, jobId, updateJob) {
  const job = queryClient.getQueryData(jobKeys.detail(jobId)) ?? findListedJob(queryClient, jobId);
  if (job) await storeJob(queryClient, updateJob(job));
}

/** Removes from the cache a job that the user may no longer see. */
export function removeCachedJob(queryClient, jobId) {
  replaceListedJob(queryClient, jobId, null);
  // `removeQueries` would leave the data on a mounted screen.
  for (const query of queryClient.getQueryCache().findAll({ queryKey: jobKeys.job(jobId) })) {
    query.setState({ data: undefined });
  }
}

function listJobQueries(queryClient, jobId) {
  // Empty criteria match every search and filter.
  const queryKeys = [jobKeys.detail(jobId), jobKeys.matches({}), ...JOB_SEGMENTS.map(jobKeys.segment)];
  return queryKeys.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));
}

/** `data` is a job, or pages of jobs. */
function mapJobs(data, updateJob) {
  if (!data.pages) return updateJob(data);
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateJob) })) };
}

/** Sets the job's `unreadMessageCount` to `getCount(currentCount)` wherever the job is cached. */
export function updateUnreadCount(queryClient, jobId, getCount) {
  const updateJob = (job) =>
    job.id === jobId ? { ...job, unreadMessageCount: getCount(job.unreadMessageCount) } : job;

  for (const query of listJobQueries(queryClient, jobId)) {
    const { data, fetchStatus } = query.state;
    // `setQueryData` would mark a stale query as fresh.
    if (data) query.setState({ data: replaceEqualDeep(data, mapJobs(data, updateJob)) });
    // A response in flight may predate the change.
    if (fetchStatus === 'fetching') invalidateAfterResponse(queryClient, query.queryKey);
  }
}
