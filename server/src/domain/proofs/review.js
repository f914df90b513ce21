import { ConflictError, ValidationError } from '../errors.js';
import { normalizeOptionalText } from '../text.js';
import { assertProofWeight } from './proofs.js';
import { getTicketFields, toTicketKey } from './tickets.js';

export function getRejectReason({ review, rejectReason }) {
  if (review !== 'rejected') return null;
  const reason = normalizeOptionalText(rejectReason);
  if (!reason) {
    throw new ValidationError({ path: 'rejectReason', message: 'is required for review "rejected"' });
  }
  return reason;
}

/** A reviewer who repeats their own request, after a lost response, gets no conflict. */
export function assertExpectedReview(proof, user, { review, expectedReview = proof.review }) {
  const isRepeat = proof.review === review && (review === 'pending' || proof.reviewedBy === user.id);
  if (proof.review !== expectedReview && !isRepeat) {
    throw new ConflictError(
      'proof_already_reviewed',
      `expectedReview is "${expectedReview}", but the proof's review is "${proof.review}"`,
    );
  }
}

/** An unchanged decision, as in a weight correction, keeps its reviewer and time. */
export function getDecisionChanges(proof, user, { review, rejectReason }, currentTime) {
  if (review === proof.review && rejectReason === proof.rejectReason) return { review };
  if (review === 'pending') return { review, rejectReason, reviewedBy: null, reviewedAt: null };
  return { review, rejectReason, reviewedBy: user.id, reviewedAt: currentTime };
}

/** The uploader's weight survives every correction, and restoring it removes the correction. */
export function getWeightChanges(proof, user, weightT = proof.weightT) {
  if (weightT === proof.weightT) return {};
  assertProofWeight({ type: proof.type, weightT });

  const originalWeightT = proof.weightEditedBy ? proof.originalWeightT : proof.weightT;
  if (weightT === originalWeightT) return { weightT, originalWeightT: null, weightEditedBy: null };
  return { weightT, originalWeightT, weightEditedBy: user.id };
}

/**
 * A proof that is already rejected keeps its position in the order of arrival, and by default its requirement.
 * @param {number} lastSequenceNumber That of the job's newest proof. Only a later proof is a replacement.
 */
export function getReplacementChanges(proof, { review, isReplacementRequired }, lastSequenceNumber) {
  if (review !== 'rejected') return { isReplacementRequired: true, rejectedAfterNumber: null };
  if (proof.review === 'rejected') {
    return { isReplacementRequired: isReplacementRequired ?? proof.isReplacementRequired };
  }
  return { isReplacementRequired: isReplacementRequired ?? true, rejectedAfterNumber: lastSequenceNumber };
}

export function getTicketChanges(proof, { ticketNo, isDuplicateTicketCleared }, currentTime) {
  return {
    ...(ticketNo !== undefined && getTicketFields(ticketNo, currentTime, toTicketKey(proof.ticketNo ?? ''))),
    ...(isDuplicateTicketCleared && { duplicateClearedAt: currentTime }),
  };
}
