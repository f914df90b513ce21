import { JOB_STEPS } from '../domain/jobs';

export const PROOF_ICONS = {
  weighbridge_bill: 'scale-outline',
  offloading_receipt: 'receipt-outline',
  delivery_note: 'document-text-outline',
  seal_photo: 'lock-closed-outline',
  other: 'attach-outline',
};

export const PROOF_TYPES = Object.keys(PROOF_ICONS);

export const WEIGHED_PROOF_TYPES = ['weighbridge_bill', 'offloading_receipt'];

export function getRequiredProofType(status) {
  return JOB_STEPS.find((step) => step.status === status)?.requiredProofType;
}

/** False for a proof that an admin rejected, or a queued one that the server refused. */
export function isProofValid(proof) {
  return proof.review !== 'rejected' && !proof.queueItem?.rejectionCode;
}

/** The newest valid proof of `type`. `proofs` is ordered oldest first. */
export function findValidProof(proofs, type) {
  return proofs.findLast((proof) => proof.type === type && isProofValid(proof));
}

export function isStepProofMissing(job, { requiredProofType }) {
  return Boolean(requiredProofType) && !findValidProof(job.proofs, requiredProofType);
}
