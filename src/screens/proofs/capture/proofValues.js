import { hasReachedStatus, isJobOpen } from '../../../domain/jobs';
import { isProofMissing, WEIGHED_PROOF_TYPES } from '../../../domain/proofs';
import { getReferenceWeight, parseWeight } from '../../../domain/weights';

// The driver is asked about a weight that differs from its reference by more than this share.
const MAX_USUAL_WEIGHT_DIFFERENCE = 0.25;

const EMPTY_VALUES = { isTypeFixed: false, file: null, weight: '', ticketNo: '', receivedBy: '', note: '' };

/** A driver is offered a receipt only from the offloading site on. Staff add whatever is missing from paper. */
function getDefaultType(job, isDriver) {
  if (isProofMissing(job, 'weighbridge_bill')) return 'weighbridge_bill';
  const isReceiptDue = !isJobOpen(job) || hasReachedStatus(job, isDriver ? 'at_offloading' : 'loaded');
  if (isReceiptDue && isProofMissing(job, 'offloading_receipt')) return 'offloading_receipt';
  return hasReachedStatus(job, 'en_route_to_offload') ? 'delivery_note' : 'seal_photo';
}

export function getDefaultProofValues(job, draft, isDriver) {
  return { ...EMPTY_VALUES, type: getDefaultType(job, isDriver), ...draft };
}

function getEnteredValues({ type, weightT, ticketNo, receivedBy }) {
  return { type, weight: String(weightT ?? ''), ticketNo: ticketNo ?? '', receivedBy: receivedBy ?? '' };
}

export function getRetakeDraft(rejectedProof) {
  return { ...getEnteredValues(rejectedProof), isTypeFixed: true, replacesProofId: rejectedProof.id };
}

/** The draft of a proof that a step needs. It is a retake when a proof of `type` awaits a replacement. */
export function getDraftForType(job, type) {
  const rejectedProof = job.proofs.findLast((proof) => proof.type === type && proof.isAwaitingReplacement);
  return rejectedProof ? getRetakeDraft(rejectedProof) : { type, isTypeFixed: true };
}

/** The draft that corrects a proof which is still in the queue. `uri` is that of its file. */
export function getCorrectionDraft(proof, uri) {
  const { id, mime, note, replacesProofId } = proof;
  return {
    ...getEnteredValues(proof),
    file: { uri, mime },
    note: note ?? '',
    replacesProofId,
    correctedItemId: id,
  };
}

export function buildProofPayload({ type, weight, ticketNo, receivedBy, note, replacesProofId }) {
  const isWeighed = WEIGHED_PROOF_TYPES.includes(type);
  return {
    type,
    weightT: (isWeighed && parseWeight(weight).weightT) || null,
    ticketNo: (isWeighed && ticketNo.trim()) || null,
    receivedBy: (type === 'offloading_receipt' && receivedBy.trim()) || null,
    note: note.trim() || null,
    replacesProofId,
  };
}

export function isWeightUnusual(job, { type, weightT }) {
  const referenceWeightT = getReferenceWeight({ ...job, type }).weightT;
  return (
    weightT !== null && Math.abs(weightT - referenceWeightT) > referenceWeightT * MAX_USUAL_WEIGHT_DIFFERENCE
  );
}
