import { hasWeightShortfall, hasWeightSurplus, hasWeightVariance } from './weights.js';

/** A proof that a previous driver handed in has no effect until an admin accepts it. */
function isEligible(proof) {
  return !proof.isHandedIn || proof.review === 'accepted';
}

/** The proofs that satisfy the gate of `type`. */
export function listValidProofs(proofs, type) {
  return proofs.filter((proof) => proof.type === type && proof.review !== 'rejected' && isEligible(proof));
}

/** The newest accepted proof with a weight, otherwise the newest pending one. With no weight at all, likewise. */
function findCountedProof(proofs, type) {
  const validProofs = listValidProofs(proofs, type);
  const weighedProofs = validProofs.filter((proof) => proof.weightT !== null);
  const candidates = weighedProofs.length > 0 ? weighedProofs : validProofs;
  return candidates.findLast((proof) => proof.review === 'accepted') ?? candidates.at(-1);
}

/** Each proof replaces one rejection that preceded its arrival: the one that it names, otherwise the oldest. */
export function listIdsAwaitingReplacement(proofs) {
  let rejections = proofs
    .filter((proof) => proof.review === 'rejected' && proof.isReplacementRequired)
    .sort((first, second) => first.rejectedAfterNumber - second.rejectedAfterNumber);

  for (const proof of proofs.filter(isEligible)) {
    const candidates = rejections.filter(
      (rejection) => rejection.type === proof.type && rejection.rejectedAfterNumber < proof.sequenceNumber,
    );
    const replacedProof = candidates.find(({ id }) => id === proof.replacesProofId) ?? candidates[0];
    rejections = rejections.filter((rejection) => rejection !== replacedProof);
  }
  return rejections.map(({ id }) => id);
}

/** The job fields that derive from `proofs`: those of the job's transporter, in order of arrival. */
export function summarizeProofs({ plannedWeightT }, proofs) {
  const bill = findCountedProof(proofs, 'weighbridge_bill');
  const receipt = findCountedProof(proofs, 'offloading_receipt');
  const weights = { loadedWeightT: bill?.weightT ?? null, deliveredWeightT: receipt?.weightT ?? null };
  const newestReceipt = proofs.findLast(
    ({ type, review }) => type === 'offloading_receipt' && review !== 'rejected',
  );

  return {
    ...weights,
    loadingProofId: bill?.id ?? null,
    offloadingProofId: receipt?.id ?? null,
    receiptReceivedAt: newestReceipt?.receivedAt ?? null,
    hasPendingProof: proofs.some((proof) => proof.review === 'pending'),
    hasRejectedProof: listIdsAwaitingReplacement(proofs).length > 0,
    hasWeightWarning: hasWeightVariance({ plannedWeightT, ...weights }),
    hasWeightShortfall: hasWeightShortfall(weights),
    hasWeightSurplus: hasWeightSurplus(weights),
  };
}
