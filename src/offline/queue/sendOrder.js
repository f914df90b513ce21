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

/** True for the writes that only the current driver of an open job can make. */
export function isProgressItem({ kind }) {
  return kind === 'status' || kind === 'response';
}

/** A job's messages keep their order, and so do its assignment responses and the steps after them. */
function isOrderedAfter(item, earlierItem) {
  if (item.jobId !== earlierItem.jobId) return false;
  if (earlierItem.kind === 'response') return isProgressItem(item);
  return earlierItem.kind === 'message' ? item.kind === 'message' : isStepGatedBy(item, earlierItem);
}

// An item that the server has refused is never going to arrive, so it blocks only its continuations.
function mustWaitFor(item, otherItem) {
  const isEarlierAndPending = otherItem.sequenceNumber < item.sequenceNumber && !otherItem.rejectionCode;
  return (isEarlierAndPending && isOrderedAfter(item, otherItem)) || isContinuationOf(item, otherItem);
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
