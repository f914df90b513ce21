import {
  assertExpectedReview,
  getDecisionChanges,
  getRejectReason,
  getWeightChanges,
} from '../../domain/proofs/review.js';
import { getProofWarnings } from '../../domain/proofs/warnings.js';
import { assertRole, isStaff } from '../../domain/roles.js';
import { deleteProofNotifications } from '../../repositories/notifications/notifications.js';
import {
  countPendingProofs,
  getVisibleProofDetail,
  selectPendingProofPage,
} from '../../repositories/proofs/details.js';
import { getVisibleProof, updateProof } from '../../repositories/proofs/proofs.js';
import { modifyJob } from '../jobs/modifyJob.js';
import { notifyDriver } from '../notifications/notifications.js';
import { refreshProofSummary } from './proofs.js';

/** The contract's `ProofDetail`. */
function toProofDetail({ loading, offloading, hasDuplicateFile, duplicateJobRef, ...proof }, user) {
  if (!isStaff(user)) return proof;
  return { ...proof, hasDuplicateFile, duplicateJobRef, ...getProofWarnings(proof, { loading, offloading }) };
}

export async function getProofDetail({ db }, user, proofId) {
  return toProofDetail(await getVisibleProofDetail(db, user, proofId), user);
}

export async function listPendingProofs({ db }, user, page) {
  assertRole(user, ['admin']);
  const [{ items, nextCursor }, pendingCount] = await Promise.all([
    selectPendingProofPage(db, user, page),
    countPendingProofs(db, user.orgId),
  ]);
  return { items: items.map((row) => toProofDetail(row, user)), nextCursor, pendingCount };
}

/** Withdraws the notification of an earlier rejection, and sends a new one unless `rejectReason` is null. */
async function replaceRejectionNotification(dependencies, transaction, job, proof, rejectReason) {
  await deleteProofNotifications(transaction, proof.id);
  if (rejectReason === null) return;
  await notifyDriver(dependencies, transaction, job, {
    kind: 'proof_rejected',
    template: `proofRejected.${proof.type}`,
    parameters: { reason: rejectReason },
    proofId: proof.id,
  });
}

export async function reviewProof(dependencies, user, proofId, input) {
  const { db, clock } = dependencies;
  const { jobId } = await getVisibleProof(db, user, proofId);
  assertRole(user, ['admin']);
  const rejectReason = getRejectReason(input);
  const currentTime = clock.getCurrentTime();

  await modifyJob(dependencies, user, jobId, async (transaction, currentJob) => {
    const proof = await getVisibleProof(transaction, user, proofId);
    assertExpectedReview(proof, user, input);

    await updateProof(transaction, proofId, {
      ...getDecisionChanges(proof, user, { review: input.review, rejectReason }, currentTime),
      ...getWeightChanges(proof, user, input.weightT),
    });
    if (rejectReason !== proof.rejectReason) {
      await replaceRejectionNotification(dependencies, transaction, currentJob, proof, rejectReason);
    }
    return refreshProofSummary(transaction, currentJob, currentTime);
  });
  return getProofDetail(dependencies, user, proofId);
}
