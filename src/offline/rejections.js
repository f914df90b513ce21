import { isClientError } from '../utils/errors';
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
