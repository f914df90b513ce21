import { countCompletedSteps } from '../../domain/jobs';
import { getRequiredProofType } from '../../domain/proofs';

/** True when `item` has no meaning without `earlierItem`: a later step of a job, or an issue's photo. */
export function isContinuationOf(item, earlierItem) {
  const isLaterStep =
    item.kind === 'status' &&
    earlierItem.kind === 'status' &&
    item.jobId === earlierItem.jobId &&
    countCompletedSteps(item.payload.to) > countCompletedSteps(earlierItem.payload.to);
  return isLaterStep || item.dependsOnId === earlierItem.id;
}

export function isStepGatedBy(item, proofItem) {
  return (
    item.kind === 'status' &&
    proofItem.kind === 'proof' &&
    item.jobId === proofItem.jobId &&
    getRequiredProofType(item.payload.to) === proofItem.payload.type
  );
}

// A refused proof is never going to arrive, and the job may have another one, so its step is sent for the server to validate.
function mustWaitFor(item, otherItem) {
  const isAwaitedProof =
    isStepGatedBy(item, otherItem) &&
    otherItem.sequenceNumber < item.sequenceNumber &&
    !otherItem.rejectionCode;
  return isAwaitedProof || isContinuationOf(item, otherItem);
}

/**
 * The item to send next, or undefined.
 * @param {object[]} items The whole queue, in order.
 * @param {Set<string>} skippedIds Items that have already failed in this pass.
 */
export function selectNextItem(items, skippedIds) {
  function isSendable(item) {
    return (
      !item.rejectionCode && !skippedIds.has(item.id) && !items.some((other) => mustWaitFor(item, other))
    );
  }
  return items.find((item) => item.isUrgent && isSendable(item)) ?? items.find(isSendable);
}
