import { JOB_SEGMENTS } from '../constants/jobs';
import { isJobDetailKey, jobKeys } from '../services/jobQueries';
import { flattenPages } from '../services/pagedQueries';
import { getJobSegment } from '../utils/jobStatus';

export function listCachedSegment(queryClient, segment) {
  return flattenPages(queryClient.getQueryData(jobKeys.segment(segment))) ?? [];
}

export function listCachedDetails(queryClient) {
  return queryClient
    .getQueriesData({ predicate: ({ queryKey }) => isJobDetailKey(queryKey) })
    .map(([, job]) => job)
    .filter(Boolean);
}

/** A job's list row in the shape of a detail, with no history yet. Undefined when no cached list has it. */
export function findListedJob(queryClient, jobId) {
  const listedJobs = JOB_SEGMENTS.flatMap((segment) => listCachedSegment(queryClient, segment));
  const job = listedJobs.find(({ id }) => id === jobId);
  return job && { events: [], proofs: [], issues: [], ...job };
}

/** Removes a job from every cached segment, then adds `replacement`, if any, to the segment of its status. */
function replaceListedJob(queryClient, jobId, replacement) {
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

/** Forgets a job that the user may no longer see. */
export function removeCachedJob(queryClient, jobId) {
  replaceListedJob(queryClient, jobId, null);
  // `removeQueries` would leave the data on a mounted screen.
  for (const query of queryClient.getQueryCache().findAll({ queryKey: jobKeys.job(jobId) })) {
    query.setState({ data: undefined });
  }
}
