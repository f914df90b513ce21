import { replaceEqualDeep } from '@tanstack/query-core';
import { JOB_SEGMENTS } from '../constants/jobs';
import { jobKeys } from '../services/jobQueries';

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

/** Restarting the request instead would keep a busy fleet's list from ever loading. */
async function refetchAfterResponse(queryClient, { queryKey }) {
  // The first call only joins the request in flight.
  await queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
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
    if (fetchStatus === 'fetching') refetchAfterResponse(queryClient, query);
  }
}
