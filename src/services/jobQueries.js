import { getPagedQuery } from './pagedQueries';

/** Everything about one job has a key under `job(jobId)`, so that it is refreshed and removed together. */
export const jobKeys = {
  lists: ['jobs'],
  segment: (segment) => ['jobs', 'segment', segment],
  counts: ['jobs', 'counts'],
  job: (jobId) => ['job', jobId],
  detail: (jobId) => ['job', jobId, 'detail'],
};

export function getJobSegmentQuery(api, segment) {
  return getPagedQuery(jobKeys.segment(segment), (cursor) => api.jobs.listJobs({ segment, cursor }));
}

export function getJobDetailQuery(api, jobId) {
  return { queryKey: jobKeys.detail(jobId), queryFn: () => api.jobs.getJob(jobId) };
}

export function isJobDetailKey([scope, , resource]) {
  return scope === 'job' && resource === 'detail';
}
