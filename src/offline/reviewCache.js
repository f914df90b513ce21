import { flattenPages } from '../services/pagedQueries';
import { reviewKeys } from '../services/reviewQueries';
import { invalidateJob } from './jobCache';

export function removePendingProof(queryClient, proofId) {
  queryClient.setQueryData(reviewKeys.pendingProofs, (data) => {
    if (!flattenPages(data)?.some(({ id }) => id === proofId)) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== proofId),
      pendingCount: page.pendingCount - 1,
    }));
    return { ...data, pages };
  });
}

/** Stores the server's response to a review. */
export async function storeReviewedProof(queryClient, proof) {
  // A read that started before the review would list the proof as pending again.
  await queryClient.cancelQueries({ queryKey: reviewKeys.pendingProofs });
  await queryClient.cancelQueries({ queryKey: reviewKeys.proof(proof) });
  queryClient.setQueryData(reviewKeys.proof(proof), proof);
  if (proof.review !== 'pending') removePendingProof(queryClient, proof.id);
  invalidateJob(queryClient, proof.jobId);
}
