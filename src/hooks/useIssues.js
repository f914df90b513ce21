import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { getIssueQuery, getIssuesQuery, storeIssue } from '../queries/issues';
import { usePagedQuery } from './usePagedQuery';
import { useRuntime } from './useRuntime';
import { useScreenQuery } from './useScreenQuery';
import { useIsDriver } from './useSession';

/** @param {'unresolved' | 'resolved'} status */
export function useIssueList(status) {
  return usePagedQuery(getIssuesQuery(useRuntime().api, status));
}

/** For an issue whose job has moved to another transporter. Any other is part of its job. */
export function useIssue(issueId) {
  return useScreenQuery(getIssueQuery(useRuntime().api, issueId));
}

function summarizeIssues({ pages: [{ items, unresolvedCount, unacknowledgedCriticalCount }] }) {
  return { mostUrgentIssue: items[0], unresolvedCount, unacknowledgedCriticalCount };
}

/** The counts are zero for a driver, and until loaded. */
export function useIssueSummary() {
  const { api } = useRuntime();
  const { data } = useInfiniteQuery({
    ...getIssuesQuery(api, 'unresolved'),
    select: summarizeIssues,
    enabled: !useIsDriver(),
  });
  return data ?? { unresolvedCount: 0, unacknowledgedCriticalCount: 0 };
}

// `onSaved` is not an option of `mutate`, which drops its callbacks when the change unmounts the caller.
function useIssueMutation(sendRequest, onSaved) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    async onSuccess(changedIssue, variables) {
      await storeIssue(queryClient, changedIssue);
      onSaved(changedIssue, variables);
    },
  });
}

export function useAcknowledgeIssue(issueId, onSaved) {
  return useIssueMutation((api) => api.issues.acknowledgeIssue(issueId), onSaved);
}

export function useResolveIssue(issueId, onSaved) {
  return useIssueMutation((api, note) => api.issues.resolveIssue(issueId, { note }), onSaved);
}
