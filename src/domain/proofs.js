import { JOB_STEPS } from './jobs';

export const PROOF_ICONS = {
  weighbridge_bill: 'scale-outline',
  offloading_receipt: 'receipt-outline',
  delivery_note: 'document-text-outline',
  seal_photo: 'lock-closed-outline',
  other: 'attach-outline',
};

export const PROOF_TYPES = Object.keys(PROOF_ICONS);

export const WEIGHED_PROOF_TYPES = ['weighbridge_bill', 'offloading_receipt'];

export const MAX_TICKET_LENGTH = 40;

export function getRequiredProofType(status) {
  return JOB_STEPS.find((step) => step.status === status)?.requiredProofType;
}

/** False for a rejected proof, a handed-in one that is not accepted yet, and a queued one that the server refused. */
export function isProofValid({ review, isHandedIn, queueItem }) {
  if (isHandedIn) return review === 'accepted';
  return review !== 'rejected' && !queueItem?.rejectionCode;
}

/** The valid proof of `type` whose weight counts, otherwise the newest. `proofs` is ordered oldest first. */
export function findValidProof(proofs, type) {
  const validProofs = proofs.filter((proof) => proof.type === type && isProofValid(proof));
  return validProofs.find((proof) => proof.isCounted) ?? validProofs.at(-1);
}

/** An admin also sees the proofs of a job's earlier transporters, which satisfy no gate. */
export function isProofMissing(job, type) {
  const ownProofs = job.proofs.filter(
    ({ transporterId = job.transporterId }) => transporterId === job.transporterId,
  );
  return !findValidProof(ownProofs, type);
}

export function isStepProofMissing(job, { requiredProofType }) {
  return Boolean(requiredProofType) && isProofMissing(job, requiredProofType);
}
