import { useEffect, useReducer } from 'react';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { usePendingProofCount } from '../../../hooks/useProofReview';
import { useRuntime } from '../../../hooks/useRuntime';
import { getPendingProofsQuery, removePendingProof } from '../../../queries/proofs';
import { INITIAL_QUEUE_STATE, orderProofs, reduceProofQueue } from './queueState';
import { useProofDecisions } from './useProofDecisions';

const MIN_LOADED_PROOF_COUNT = 3;

/**
 * The pending proofs, one at a time. While `isVisible`, a refetch never replaces `proof`: the reviewer could
 * otherwise decide on a proof that they have not seen.
 */
export function useProofQueue({ isVisible }) {
  const { api, queryClient } = useRuntime();
  const { items, error, staleSince, refetch, loadNextPage } = usePagedQuery(getPendingProofsQuery(api));
  const pendingCount = usePendingProofCount();
  const [state, dispatch] = useReducer(reduceProofQueue, INITIAL_QUEUE_STATE);
  const decisions = useProofDecisions({ onUndone: (proof) => dispatch({ type: 'restored', proof }) });

  const proofs = orderProofs(items ?? [], state);
  const shownProof = state.pinnedProof ?? proofs[0] ?? null;
  const pinnedProof = isVisible ? shownProof : null;
  if (pinnedProof !== state.pinnedProof) dispatch({ type: 'pinned', proof: pinnedProof });

  const unskippedCount = proofs.filter(({ id }) => !state.skippedIds.includes(id)).length;
  const shouldLoadNextPage = unskippedCount < MIN_LOADED_PROOF_COUNT && !error;
  useEffect(() => {
    if (shouldLoadNextPage) loadNextPage();
  }, [shouldLoadNextPage, loadNextPage]);

  async function decideProof(proof, decision) {
    dispatch({ type: 'decided', proof });
    const isStored = await decisions.decideProof(proof, decision);
    dispatch({ type: isStored ? 'stored' : 'restored', proof });
  }

  function dismissProof() {
    removePendingProof(queryClient, shownProof.id);
    dispatch({ type: 'pinned', proof: null });
  }

  return {
    isLoaded: items !== undefined,
    error,
    staleSince,
    refetch,
    proof: shownProof,
    nextProof: proofs.find(({ id }) => id !== shownProof.id),
    failure: decisions.failures[shownProof?.id],
    decidedCount: state.decidedIds.length,
    savingCount: state.inFlightIds.length,
    remainingCount: pendingCount - ((items?.length ?? 0) - proofs.length),
    decideProof,
    skipProof: () => dispatch({ type: 'skipped', proof: shownProof }),
    dismissProof,
  };
}
