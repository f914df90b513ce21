import { isProofValid } from '../../../domain/proofs';
import { updateCachedJob } from '../../../queries/jobs';
import { assertAcknowledged, uploadQueuedFile } from './transport';

const WEIGHT_FIELD_BY_TYPE = { weighbridge_bill: 'loadedWeightT', offloading_receipt: 'deliveredWeightT' };

function addProofToJob(job, proof) {
  if (job.proofs.some(({ id }) => id === proof.id)) return job;

  const updatedJob = { ...job, proofs: [...job.proofs, proof] };
  if (proof.weightT && isProofValid(proof)) updatedJob[WEIGHT_FIELD_BY_TYPE[proof.type]] = proof.weightT;
  return updatedJob;
}

/** Payload: `{ type, weightT, note, lat, lng }`, with a file. */
export const proofKind = {
  async sendItem(dependencies, { id, jobId, at, payload, file }, options) {
    const proof = await uploadQueuedFile(dependencies, file, (filePart) =>
      dependencies.api.proofs.addProof({ id, jobId, at, ...payload, file: filePart }, options),
    );
    assertAcknowledged(proof.id, id);
    await updateCachedJob(dependencies.queryClient, jobId, (job) => addProofToJob(job, proof));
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
