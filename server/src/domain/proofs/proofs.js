import { ApiError, ValidationError } from '../errors.js';

export const MAX_WEIGHT_T = 200;
export const REQUIRED_PROOF_BY_STATUS = { loaded: 'weighbridge_bill', delivered: 'offloading_receipt' };

function listValidProofs(proofs, type) {
  return proofs.filter((proof) => proof.type === type && proof.review !== 'rejected');
}

export function assertProofPresent(proofs, targetStatus) {
  const requiredType = REQUIRED_PROOF_BY_STATUS[targetStatus];
  if (requiredType && listValidProofs(proofs, requiredType).length === 0) {
    throw new ApiError(
      422,
      'proof_required',
      `Status "${targetStatus}" requires a proof of type "${requiredType}" that is not rejected`,
    );
  }
}

export function assertProofWeight({ type, weightT }) {
  if (weightT === null && type === 'weighbridge_bill') {
    throw new ValidationError({ path: 'weightT', message: 'is required for type "weighbridge_bill"' });
  }
  if (weightT !== null && (weightT <= 0 || weightT > MAX_WEIGHT_T)) {
    throw new ValidationError({
      path: 'weightT',
      message: `must be above 0 and at most ${MAX_WEIGHT_T} tonnes, received ${weightT}`,
    });
  }
}

function getLatestWeight(proofs, type) {
  return listValidProofs(proofs, type).findLast((proof) => proof.weightT !== null)?.weightT ?? null;
}

function isAwaitingReplacement(proof, index, proofs) {
  return proof.review === 'rejected' && listValidProofs(proofs.slice(index + 1), proof.type).length === 0;
}

/** The job fields that derive from its proofs. `proofs` is ordered oldest first. */
export function summarizeProofs(proofs) {
  return {
    loadedWeightT: getLatestWeight(proofs, 'weighbridge_bill'),
    deliveredWeightT: getLatestWeight(proofs, 'offloading_receipt'),
    hasPendingProof: proofs.some((proof) => proof.review === 'pending'),
    hasRejectedProof: proofs.some(isAwaitingReplacement),
  };
}
