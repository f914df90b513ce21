import { getNextStep, hasReachedStatus } from '../../domain/jobs';
import { isStepProofMissing } from '../../domain/proofs';
import { invalidateJob, removeCachedJob, updateCachedJob } from '../../queries/jobs';
import { isClientError } from '../../utils/errors';
import { isContinuationOf, isStepGatedBy } from './sendOrder';

// The other kinds can also get a 404 for their issue or photo.
const JOB_ONLY_KINDS = ['status', 'proof', 'issue'];
const STEP_REJECTION_CODES = ['proof_required', 'invalid_transition'];

/** A 401 is not final: it ends the session, and the item is sent when its user signs in again. */
export function isFinalRejection(error) {
  return error.code === 'file_missing' || (isClientError(error) && error.status !== 401);
}

/** Returns `handleRejection(item, rejectionCode)`, which updates the queue and the cache after a final rejection. */
export function createRejectionHandler({ cachePersistence, queryClient, queueStore, toastStore }) {
  // Persist the status and the notice before removing the steps, because a background task can end at any point.
  async function dropCancelledSteps({ jobId, jobRef }) {
    const { cancelledJobRefs, setCancelledJobRefs, removeItems } = queueStore.getState();
    // A toast may still be confirming the dropped step.
    toastStore.setState({ toast: null });
    await updateCachedJob(queryClient, jobId, (job) => ({ ...job, status: 'cancelled' }));
    await cachePersistence.saveCache();
    await setCancelledJobRefs([...new Set([...cancelledJobRefs, jobRef])]);
    await removeItems((item) => item.jobId === jobId && item.kind === 'status');
  }

  return async function handleRejection(item, rejectionCode) {
    const { updateItems } = queueStore.getState();

    if (rejectionCode === 'job_cancelled' && item.kind === 'status') {
      await dropCancelledSteps(item);
      return;
    }

    if (rejectionCode === 'not_found') {
      await updateItems(({ jobId }) => jobId === item.jobId, { rejectionCode });
      removeCachedJob(queryClient, item.jobId);
    } else {
      await updateItems(({ id }) => id === item.id, { rejectionCode });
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
  if (rejectionCode === 'not_found') return JOB_ONLY_KINDS.includes(kind);
  if (!STEP_REJECTION_CODES.includes(rejectionCode)) return false;
  if (job.status === 'cancelled' || hasReachedStatus(job, payload.to)) return true;

  const nextStep = getNextStep(job);
  return nextStep.status === payload.to && !isStepProofMissing(job, nextStep);
}
