import { useMutation } from '@tanstack/react-query';
import { useLiveTotals } from '../../../hooks/useLiveTotals';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRequestId } from '../../../hooks/useRequestId';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScreenQuery } from '../../../hooks/useScreenQuery';
import { invalidateOrders } from '../../../queries/orders';
import {
  getDraftQuery,
  getDraftsQuery,
  getExcludedJobsQuery,
  getStatementLinesQuery,
  getStatementQuery,
  getStatementsQuery,
  statementKeys,
} from '../../../queries/statements';

export function useDrafts() {
  return usePagedQuery(useLiveTotals(getDraftsQuery(useRuntime().api)));
}

export function useStatements() {
  return usePagedQuery(getStatementsQuery(useRuntime().api));
}

/** @param {{ transporterId: string, endDate: string }} draft */
export function useDraft(draft) {
  return useScreenQuery(useLiveTotals(getDraftQuery(useRuntime().api, draft)));
}

export function useExcludedJobs(criteria) {
  return usePagedQuery(useLiveTotals(getExcludedJobsQuery(useRuntime().api, criteria)));
}

export function useStatement(statementId) {
  return useScreenQuery(getStatementQuery(useRuntime().api, statementId));
}

export function useStatementLines(criteria) {
  return usePagedQuery(useLiveTotals(getStatementLinesQuery(useRuntime().api, criteria)));
}

/** `sendRequest(statementsApi, variables)` resolves with the changed statement. */
function useStatementMutation(sendRequest) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendRequest(api.statements, variables),
    onSuccess: (statement) => queryClient.setQueryData(statementKeys.detail(statement.id), statement),
    onSettled() {
      invalidateOrders(queryClient);
    },
  });
}

/** `mutate(draft)` closes the draft only if its total is still the one shown. */
export function useCloseStatement() {
  const getRequestId = useRequestId();
  return useStatementMutation((api, { transporterId, endDate, totalAmount }) => {
    const input = { transporterId, endDate, expectedTotalAmount: totalAmount };
    return api.closeStatement({ id: getRequestId(input), ...input });
  });
}

export function useVoidStatement(statementId) {
  return useStatementMutation((api, reason) => api.voidStatement(statementId, reason));
}

/** It stays pending until the lines on screen have been refetched. */
export function useStandingWaiver(jobId) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (waiver) => api.statements.setStandingWaiver(jobId, waiver),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: statementKeys.all }),
  });
}
