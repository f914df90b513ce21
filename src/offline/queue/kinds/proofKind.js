import { isProofValid } from '../../../domain/proofs';
import { updateCachedJob } from '../../../queries/jobs';
import { assertAcknowledged, uploadQueuedFile } from './transport';

const WEIGHT_FIELD_BY_TYPE = { weighbridge_bill: 'loadedWeightT', offloading_receipt: 'deliveredWeightT' };

/** A new proof replaces one rejected proof of its type: the one that it names, otherwise the oldest. */
function markReplacedProof(proofs, { type, replacesProofId }) {
  const candidates = proofs.filter((proof) => proof.type === type && proof.isAwaitingReplacement);
  const replacedProof = candidates.find(({ id }) => id === replacesProofId) ?? candidates[0];
  if (!replacedProof) return proofs;
  return proofs.map((proof) =>
    proof === replacedProof ? { ...proof, isAwaitingReplacement: false } : proof,
  );
}

/** A new proof is pending, so it never displaces an accepted weight. */
function canSetWeight({ type, weightT }, proofs) {
  return (
    Boolean(weightT) &&
    !proofs.some((proof) => proof.type === type && proof.review === 'accepted' && proof.weightT)
  );
}

function setCountedProof(job, { id, type, weightT }) {
  const proofs = job.proofs.map((proof) =>
    proof.type === type ? { ...proof, isCounted: proof.id === id } : proof,
  );
  return { ...job, proofs, [WEIGHT_FIELD_BY_TYPE[type]]: weightT };
}

function addProofToJob(job, proof) {
  if (job.proofs.some(({ id }) => id === proof.id)) return job;

  if (!isProofValid(proof)) return { ...job, proofs: [...job.proofs, proof] };

  const proofs = markReplacedProof(job.proofs, proof);
  const updatedJob = { ...job, hasPendingProof: true, proofs: [...proofs, proof] };
  if (proofs !== job.proofs) {
    updatedJob.hasRejectedProof = proofs.some((other) => other.isAwaitingReplacement);
  }
  return canSetWeight(proof, proofs) ? setCountedProof(updatedJob, proof) : updatedJob;
}

/** Payload: `{ type, weightT, ticketNo, receivedBy, replacesProofId, note, lat, lng }`, with a file. */
export const proofKind = {
  async sendItem(dependencies, { id, jobId, transporterId, at, payload, file }, options) {
    const proof = await uploadQueuedFile(dependencies, file, (filePart) =>
      dependencies.api.proofs.addProof({ id, jobId, transporterId, at, ...payload, file: filePart }, options),
    );
    assertAcknowledged(proof.id, id);
    await updateCachedJob(dependencies.queryClient, jobId, (job) =>
      addProofToJob(job, { ...payload, ...proof }),
    );
    return { isHandedIn: proof.isHandedIn };
  },

  applyToJob(job, item) {
    const { id, jobId, at, payload, file } = item;
    return addProofToJob(job, {
      id,
      jobId,
      ...payload,
      ...file,
      createdAt: at,
      review: 'pending',
      queueItem: item,
    });
  },
};
