import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagedQueries';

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

export function isJobDetailKey([scope, , resource]) {
  return scope === 'job' && resource === 'detail';
}
