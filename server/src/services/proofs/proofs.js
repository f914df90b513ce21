import { randomUUID } from 'node:crypto';
import { getOptionalLocation } from '../../domain/geography/geometry.js';
import { IMAGE_AND_PDF_TYPES } from '../../domain/media.js';
import { assertProofWeight } from '../../domain/proofs/proofs.js';
import { listIdsAwaitingReplacement, summarizeProofs } from '../../domain/proofs/summary.js';
import { getTicketFields } from '../../domain/proofs/tickets.js';
import { normalizeLine, normalizeOptionalText } from '../../domain/text.js';
import { belongsToJobTransporter } from '../../domain/visibility.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { listDuplicateTicketJobs } from '../../repositories/proofs/details.js';
import {
  getOwnProof,
  hasProof,
  insertProof,
  listProofRows,
  setProofsAwaitingReplacement,
} from '../../repositories/proofs/proofs.js';
import { publishJobAfterCommit } from '../jobs/modifyJob.js';
import { addJobRecord } from '../jobs/records.js';
import { confirmUpload, prepareUpload, storeUpload } from '../media/media.js';
import { notifyResponsibleStaff } from '../notifications/notifications.js';

/** Recomputes the fields of a locked job, and of its proofs, that derive from those proofs. */
export async function refreshProofSummary(transaction, job, updatedAt) {
  const proofs = await listProofRows(transaction, job);
  await setProofsAwaitingReplacement(transaction, job.id, listIdsAwaitingReplacement(proofs));
  return updateJob(transaction, job.id, { ...summarizeProofs(job, proofs), updatedAt });
}

/** The flag of a duplicate ticket is computed on each read, so the other job changes without a write. */
export async function publishDuplicateTicketJobs(dependencies, transaction, proofId) {
  for (const job of await listDuplicateTicketJobs(transaction, proofId)) {
    publishJobAfterCommit(dependencies, transaction, job);
  }
}

/** The template for a proof that staff would not otherwise expect, or null. */
function getArrivalTemplate(job, { type, isHandedIn, isAfterStatement }) {
  if (isAfterStatement) return null;
  if (isHandedIn) return `proofHandedIn.${type}`;
  const isUncounted = job.status === 'cancelled' && !job.deliveredAt;
  return isUncounted && type === 'offloading_receipt' ? 'receiptForCancelledJob' : null;
}

async function notifyOfArrival(dependencies, transaction, user, job, proof) {
  const template = getArrivalTemplate(job, proof);
  if (!template) return;
  await notifyResponsibleStaff(
    dependencies,
    transaction,
    { job, record: proof, actor: user },
    {
      kind: 'job_changed',
      template,
      parameters: { uploaderName: user.name },
      subjectUserId: user.id,
    },
  );
}

export async function addProof(dependencies, user, input, uploadPath) {
  const { id = randomUUID(), jobId, type, weightT = null } = input;
  assertProofWeight({ type, weightT });
  const upload = await prepareUpload(dependencies, uploadPath, IMAGE_AND_PDF_TYPES);

  await addJobRecord(dependencies, user, input, async (transaction, owner) => {
    const { job, assignment, handedOverAt, capturedAt, receivedAt } = owner;
    if (await hasProof(transaction, { id, jobId, uploadedBy: user.id })) return;

    const ownerFields = { jobId, transporterId: assignment.transporterId, uploadedBy: user.id };
    const proof = {
      ...ownerFields,
      ...getOptionalLocation(input),
      ...getTicketFields(input.ticketNo, receivedAt),
      id,
      type,
      weightT,
      orgId: job.orgId,
      assignmentId: assignment.id,
      isHandedIn: handedOverAt !== null,
      isAfterStatement: job.statementId !== null && belongsToJobTransporter(assignment, job),
      objectKey: upload.objectKey,
      fileSha256: upload.sha256,
      note: normalizeOptionalText(input.note),
      receivedBy: normalizeLine(input.receivedBy ?? '') || null,
      replacesProofId: input.replacesProofId,
      createdAt: capturedAt,
      receivedAt,
    };
    await insertProof(transaction, proof);
    if (belongsToJobTransporter(proof, job)) await refreshProofSummary(transaction, job, receivedAt);
    if (proof.ticketKey) await publishDuplicateTicketJobs(dependencies, transaction, id);
    await notifyOfArrival(dependencies, transaction, user, job, proof);
    await storeUpload(dependencies, transaction, upload, ownerFields);
  });

  const proof = await getOwnProof(dependencies.db, user, id);
  await confirmUpload(dependencies, proof.objectKey);
  return proof;
}
