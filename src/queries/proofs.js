import { invalidateJob, jobKeys } from './jobs';
import { flattenPages, getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

/** These keys extend `jobKeys`, so that whatever refreshes jobs also refreshes their proofs. */
const proofKeys = {
  pending: [...jobKeys.lists, 'pendingProofs'],
  detail: ({ id, jobId }) => [...jobKeys.job(jobId), 'proof', id],
};

export function getPendingProofsQuery(api) {
  return getPagedQuery(proofKeys.pending, (cursor) => api.proofs.listPendingProofs({ cursor }));
}

export function getProofDetailQuery(api, proof) {
  return {
    queryKey: proofKeys.detail(proof),
    queryFn: () => api.proofs.getProof(proof.id),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

export function removePendingProof(queryClient, proofId) {
  queryClient.setQueryData(proofKeys.pending, (data) => {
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
  await queryClient.cancelQueries({ queryKey: proofKeys.pending });
  await queryClient.cancelQueries({ queryKey: proofKeys.detail(proof) });
  queryClient.setQueryData(proofKeys.detail(proof), proof);
  if (proof.review !== 'pending') removePendingProof(queryClient, proof.id);
  invalidateJob(queryClient, proof.jobId);
}

export function listCachedProofDetails(queryClient) {
  return queryClient
    .getQueriesData({ predicate: ({ queryKey }) => queryKey[2] === 'proof' })
    .flatMap(([, proof]) => proof ?? []);
}
