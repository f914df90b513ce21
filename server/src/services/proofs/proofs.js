import { randomUUID } from 'node:crypto';
import { resolveDeviceTime } from '../../domain/deviceTime.js';
import { getOptionalLocation } from '../../domain/geography/geometry.js';
import { IMAGE_AND_PDF_TYPES } from '../../domain/media.js';
import { assertProofWeight, summarizeProofs } from '../../domain/proofs/proofs.js';
import { hasWeightShortfall, hasWeightVariance } from '../../domain/proofs/weights.js';
import { normalizeOptionalText } from '../../domain/text.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { getVisibleProof, hasProof, insertProof, listProofRows } from '../../repositories/proofs/proofs.js';
import { modifyJob } from '../jobs/modifyJob.js';
import { confirmUpload, prepareUpload, storeUpload } from '../media/media.js';

/** Recomputes the fields of a locked job that derive from its proofs. */
export async function refreshProofSummary(transaction, job, updatedAt) {
  const summary = summarizeProofs(await listProofRows(transaction, job.id));
  return updateJob(transaction, job.id, {
    ...summary,
    hasWeightWarning: hasWeightVariance({ ...job, ...summary }),
    hasWeightShortfall: hasWeightShortfall(summary),
    updatedAt,
  });
}

export async function addProof(dependencies, user, input, uploadPath) {
  const { db, clock } = dependencies;
  const { id = randomUUID(), jobId, type, weightT = null } = input;
  assertProofWeight({ type, weightT });
  const upload = await prepareUpload(dependencies, uploadPath, IMAGE_AND_PDF_TYPES);
  const receivedAt = clock.getCurrentTime();

  await modifyJob(dependencies, user, jobId, async (transaction, currentJob) => {
    if (await hasProof(transaction, jobId, id)) return currentJob;

    await insertProof(transaction, {
      id,
      jobId,
      type,
      weightT,
      orgId: currentJob.orgId,
      objectKey: upload.objectKey,
      fileSha256: upload.sha256,
      note: normalizeOptionalText(input.note),
      uploadedBy: user.id,
      createdAt: resolveDeviceTime(input.at, receivedAt),
      receivedAt,
      ...getOptionalLocation(input),
    });
    const updatedJob = await refreshProofSummary(transaction, currentJob, receivedAt);
    await storeUpload(dependencies, transaction, upload, { jobId, uploadedBy: user.id });
    return updatedJob;
  });
  const proof = await getVisibleProof(db, user, id);
  await confirmUpload(dependencies, proof.objectKey);
  return proof;
}
