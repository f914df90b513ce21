import { isProofValid } from '../../utils/proofs';
import { updateCachedJob } from '../jobCache';
import { assertAcknowledged } from './acknowledgement';
import { uploadQueuedFile } from './uploadQueuedFile';

const WEIGHT_FIELD_BY_TYPE = { weighbridge_bill: 'loadedWeightT', offloading_receipt: 'deliveredWeightT' };

function addProofToJob(job, proof) {
  if (job.proofs.some(({ id }) => id === proof.id)) return job;

  const updatedJob = { ...job, proofs: [...job.proofs, proof] };
  if (proof.weightT && isProofValid(proof)) updatedJob[WEIGHT_FIELD_BY_TYPE[proof.type]] = proof.weightT;
  return updatedJob;
}

/** Payload: `{ type, weightT, note, lat, lng }`, with a file. */
export const proofKind = {
  async sendItem(context, { id, jobId, at, payload, file }, options) {
    const proof = await uploadQueuedFile(context, file, (filePart) =>
      context.api.proofs.addProof({ id, jobId, at, ...payload, file: filePart }, options),
    );
    assertAcknowledged(proof.id, id);
    await updateCachedJob(context.queryClient, jobId, (job) => addProofToJob(job, proof));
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
