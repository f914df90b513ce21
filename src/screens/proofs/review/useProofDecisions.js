import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRuntime } from '../../../hooks/useRuntime';
import { invalidateJob } from '../../../queries/jobs';
import { getProofDetailQuery, storeReviewedProof } from '../../../queries/proofs';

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
 * `decideProof(proof, { review, rejectReason })` resolves with whether the server stored the decision, and only
 * then confirms it, with Undo. `failures` maps a proof's ID to the `{ decision, error }` that was not stored.
 */
export function useProofDecisions({ onUndone } = {}) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const { mutateAsync: reviewProof, isPending } = useReviewProof();
  const [failures, setFailures] = useState({});

  function setFailure(proof, failure) {
    setFailures((currentFailures) => ({ ...currentFailures, [proof.id]: failure }));
  }

  async function undoDecision(reviewedProof, { review, rejectReason, isReplacementRequired }) {
    const restoredProof = await reviewProof({
      proof: reviewedProof,
      changes: { review, rejectReason, isReplacementRequired },
    });
    onUndone?.(restoredProof);
  }

  async function decideProof(proof, decision) {
    setFailure(proof, undefined);
    try {
      const reviewedProof = await reviewProof({ proof, changes: decision });
      showSuccess(t(`review.saved.${decision.review}`, { ref: proof.jobRef }), {
        label: t('review.undo'),
        onPress: () => undoDecision(reviewedProof, proof).catch(showError),
      });
      return true;
    } catch (error) {
      setFailure(proof, { decision, error });
      showError(error);
      return false;
    }
  }

  return { decideProof, failures, isPending };
}
