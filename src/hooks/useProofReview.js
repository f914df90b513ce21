import { useInfiniteQuery } from '@tanstack/react-query';
import { getPendingProofsQuery } from '../queries/proofs';
import { useIssueSummary } from './useIssues';
import { useRuntime } from './useRuntime';
import { useIsAdmin } from './useSession';

export function useCanReviewProofs() {
  return useIsAdmin();
}

/** Zero until loaded, and for a user who does not review proof. */
export function usePendingProofCount() {
  const { data } = useInfiniteQuery({
    ...getPendingProofsQuery(useRuntime().api),
    select: ({ pages }) => pages[0].pendingCount,
    enabled: useCanReviewProofs(),
  });
  return data ?? 0;
}

/** The count on the Review tab. */
export function useReviewCount() {
  return usePendingProofCount() + useIssueSummary().unresolvedCount;
}
