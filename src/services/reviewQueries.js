import { jobKeys } from './jobQueries';
import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagedQueries';

/** These keys extend `jobKeys`, so that whatever refreshes jobs also refreshes their issues and proofs. */
export const reviewKeys = {
  issues: (status) => [...jobKeys.lists, 'issues', status],
  pendingProofs: [...jobKeys.lists, 'pendingProofs'],
  proof: ({ id, jobId }) => [...jobKeys.job(jobId), 'proof', id],
};

/** @param {'unresolved' | 'resolved'} status */
export function getIssuesQuery(api, status) {
  return getPagedQuery(reviewKeys.issues(status), (cursor) => api.issues.listIssues({ status, cursor }));
}

export function getPendingProofsQuery(api) {
  return getPagedQuery(reviewKeys.pendingProofs, (cursor) => api.proofs.listPendingProofs({ cursor }));
}

export function getProofDetailQuery(api, proof) {
  return {
    queryKey: reviewKeys.proof(proof),
    queryFn: () => api.proofs.getProof(proof.id),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}
