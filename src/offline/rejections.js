import { isClientError } from '../utils/errors';
import { findValidProof, getRequiredProofType } from '../utils/proofs';
import { invalidateJob, removeCachedJob, updateCachedJob } from './jobCache';

/** A 401 is not final: it ends the session, and the item is sent when its user signs in again. */
export function isFinalRejection(error) {
  return error.code === 'file_missing' || (isClientError(error) && error.status !== 401);
}

/** Updates the queue and the cache after the API has refused `item`. */
export async function handleRejection({ queueStore, queryClient }, item, rejectionCode) {
  const { updateItems, removeItems } = queueStore.getState();
  const isSameJob = ({ jobId }) => jobId === item.jobId;

  if (rejectionCode === 'job_cancelled' && item.kind === 'status') {
    await updateCachedJob(queryClient, item.jobId, (job) => ({ ...job, status: 'cancelled' }));
    await removeItems((other) => isSameJob(other) && other.kind === 'status');
    queueStore.setState((state) => ({ cancelledJobRefs: [...state.cancelledJobRefs, item.jobRef] }));
    return;
  }

  if (rejectionCode === 'not_found') {
    await updateItems(isSameJob, { rejectionCode });
    removeCachedJob(queryClient, item.jobId);
  } else {
    await updateItems(({ id }) => id === item.id, { rejectionCode });
  }
  invalidateJob(queryClient, item.jobId);
}

/** True when a step was refused for a missing proof, and `job` has since gained that proof or been cancelled. */
export function isRejectionOutdated(item, job) {
  if (item.jobId !== job.id || item.rejectionCode !== 'proof_required') return false;
  return (
    job.status === 'cancelled' || Boolean(findValidProof(job.proofs, getRequiredProofType(item.payload.to)))
  );
}
