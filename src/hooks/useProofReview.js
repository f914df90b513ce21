import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateJob } from '../offline/jobCache';
import { storeReviewedProof } from '../offline/reviewCache';
import { getPendingProofsQuery, getProofDetailQuery } from '../services/reviewQueries';
import { useFeedback } from './useFeedback';
import { useIssueSummary } from './useIssues';
import { useRuntime } from './useRuntime';
import { useCurrentUser } from './useSession';

export function useCanReviewProofs() {
  return useCurrentUser().role === 'admin';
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

/** The current state of `proof` with its warnings. Until that is loaded, it is `proof` itself. */
export function useProofDetail(proof) {
  return useQuery(getProofDetailQuery(useRuntime().api, proof)).data ?? proof;
}

/** `mutate({ proof, changes })` fails with `proof_already_reviewed` when `proof.review` is out of date. */
export function useReviewProof() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ proof: { id, review, rejectReason }, changes }) =>
      api.proofs.reviewProof(id, { expectedReview: review, review, rejectReason, ...changes }),
    onSuccess: (reviewedProof) => storeReviewedProof(queryClient, reviewedProof),
    onError: (error, { proof }) => invalidateJob(queryClient, proof.jobId),
  });
}

/**
 * `decideProof(proof, { review, rejectReason })` confirms at once with Undo, and resolves with whether the server
 * stored the decision. `failures` maps a proof's ID to the `{ decision, error }` that was not stored.
 */
export function useProofDecisions({ onUndone } = {}) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const { mutateAsync: reviewProof, isPending } = useReviewProof();
  const [failures, setFailures] = useState({});

  function setFailure(proof, failure) {
    setFailures((currentFailures) => ({ ...currentFailures, [proof.id]: failure }));
  }

  async function undoDecision(request, { review, rejectReason }) {
    const restoredProof = await reviewProof({ proof: await request, changes: { review, rejectReason } });
    onUndone?.(restoredProof);
  }

  async function decideProof(proof, decision) {
    const request = reviewProof({ proof, changes: decision });
    setFailure(proof, undefined);
    showSuccess(t(`review.saved.${decision.review}`, { ref: proof.jobRef }), {
      label: t('review.undo'),
      onPress: () => undoDecision(request, proof).catch(showError),
    });

    try {
      await request;
      return true;
    } catch (error) {
      setFailure(proof, { decision, error });
      showError(error);
      return false;
    }
  }

  return { decideProof, failures, isPending };
}
