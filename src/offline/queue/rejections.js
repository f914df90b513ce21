import { getNextStep, hasReachedStatus } from '../../domain/jobs';
import { isStepProofMissing } from '../../domain/proofs';
import { invalidateJob, removeCachedJob, updateCachedJob } from '../../queries/jobs';
import { isClientError } from '../../utils/errors';
import { isContinuationOf, isProgressItem, isStepGatedBy } from './sendOrder';

// These kinds can also get a 404 for their issue or photo.
const RECORD_REFERRING_KINDS = ['issuePhoto', 'message'];
const NOTICE_BY_REJECTION_CODE = {
  job_cancelled: 'cancellations',
  job_manually_delivered: 'manualDeliveries',
};
const STEP_REJECTION_CODES = ['proof_required', 'invalid_transition'];
// A 401 ends the session, and the item is sent when its user signs in again. A 429 can answer the read that
// resolves a step's conflict.
const RETRYABLE_CLIENT_ERROR_STATUSES = [401, 429];

export function isFinalRejection(error) {
  if (error.code === 'file_missing') return true;
  return isClientError(error) && !RETRYABLE_CLIENT_ERROR_STATUSES.includes(error.status);
}

/** Returns `handleRejection(item, rejectionCode)`, which updates the queue and the cache after a final rejection. */
export function createRejectionHandler({ cachePersistence, queryClient, queueStore, toastStore }) {
  // Persist the status and the notice before removing the steps, because a background task can end at any point.
  async function dropCancelledSteps({ jobId, jobRef }, noticeName) {
    const { addNotice, removeItems } = queueStore.getState();
    // A toast may still be confirming the dropped step.
    toastStore.setState({ toast: null });
    await updateCachedJob(queryClient, jobId, (job) => ({ ...job, status: 'cancelled' }));
    await cachePersistence.saveCache();
    await addNotice(noticeName, jobRef);
    await removeItems((item) => item.jobId === jobId && isProgressItem(item));
  }

  return async function handleRejection(item, rejectionCode) {
    const { updateItems, removeItems } = queueStore.getState();
    const noticeName = NOTICE_BY_REJECTION_CODE[rejectionCode];
    if (noticeName && isProgressItem(item)) {
      await dropCancelledSteps(item, noticeName);
      return;
    }

    await updateItems(({ id }) => id === item.id, { rejectionCode });
    // The driver has lost the job. The server still takes their proofs, issues and earlier messages.
    if (rejectionCode === 'not_found' && !RECORD_REFERRING_KINDS.includes(item.kind)) {
      await updateItems(({ jobId, kind }) => jobId === item.jobId && kind === 'status', { rejectionCode });
      await removeItems(({ jobId, kind }) => jobId === item.jobId && kind === 'response');
      removeCachedJob(queryClient, item.jobId);
    }
    invalidateJob(queryClient, item.jobId);
  };
}

/** True when `item` was refused for lack of the proof or the earlier step that `acknowledgedItem` supplies. */
export function isReleasedBy(item, acknowledgedItem) {
  if (item.rejectionCode === 'proof_required') return isStepGatedBy(item, acknowledgedItem);
  return item.rejectionCode === 'invalid_transition' && isContinuationOf(item, acknowledgedItem);
}

/** True when the fetched `job` shows that the API would no longer refuse `item` for the same reason. */
export function isRejectionOutdated({ jobId, kind, payload, rejectionCode }, job) {
  if (jobId !== job.id) return false;
  // The job has been assigned back to this driver.
  if (rejectionCode === 'not_found') return !RECORD_REFERRING_KINDS.includes(kind);
  if (!STEP_REJECTION_CODES.includes(rejectionCode)) return false;
  if (job.status === 'cancelled' || hasReachedStatus(job, payload.to)) return true;

  const nextStep = getNextStep(job);
  return nextStep.status === payload.to && !isStepProofMissing(job, nextStep);
}
