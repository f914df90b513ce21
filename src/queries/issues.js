import { jobKeys } from './jobs';
import { getPagedQuery } from './pagination';

/**
 * The key extends `jobKeys.lists`, so that whatever refreshes jobs also refreshes issues.
 * @param {'unresolved' | 'resolved'} status
 */
export function getIssuesQuery(api, status) {
  return getPagedQuery([...jobKeys.lists, 'issues', status], (cursor) =>
    api.issues.listIssues({ status, cursor }),
  );
}
