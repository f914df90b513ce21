import { invalidateJob, jobKeys, updateCachedJob } from './jobs';
import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

/**
 * The key extends `jobKeys.lists`, so that whatever refreshes jobs also refreshes issues.
 * @param {'unresolved' | 'resolved'} status
 */
export function getIssuesQuery(api, status) {
  return getPagedQuery([...jobKeys.lists, 'issues', status], (cursor) =>
    api.issues.listIssues({ status, cursor }),
  );
}

function getIssueKey(issueId) {
  return [...jobKeys.lists, 'issue', issueId];
}

export function getIssueQuery(api, issueId) {
  return {
    queryKey: getIssueKey(issueId),
    queryFn: () => api.issues.getIssue(issueId),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

/** Stores the server's response to a change of status. */
export async function storeIssue(queryClient, changedIssue) {
  queryClient.setQueryData(getIssueKey(changedIssue.id), (issue) => issue && changedIssue);
  await updateCachedJob(queryClient, changedIssue.jobId, (job) => ({
    ...job,
    issues: job.issues.map((issue) => (issue.id === changedIssue.id ? changedIssue : issue)),
  }));
  invalidateJob(queryClient, changedIssue.jobId);
}
