import { assertJobNotFrozen } from '../../domain/orders/statements.js';
import {
  assertExpectedReview,
  getDecisionChanges,
  getRejectReason,
  getReplacementChanges,
  getTicketChanges,
  getWeightChanges,
} from '../../domain/proofs/review.js';
import { getProofWarnings } from '../../domain/proofs/warnings.js';
import { assertRole, isStaff } from '../../domain/roles.js';
import { belongsToJobTransporter } from '../../domain/visibility.js';
import {
  countPendingProofs,
  getVisibleProofDetail,
  selectPendingProofPage,
} from '../../repositories/proofs/details.js';
import { getLastSequenceNumber, getVisibleProof, updateProof } from '../../repositories/proofs/proofs.js';
import { modifyJob } from '../jobs/modifyJob.js';
import { withdrawProofNotifications } from '../notifications/clearing.js';
import { notifyDriver } from '../notifications/notifications.js';
import { publishDuplicateTicketJobs, refreshProofSummary } from './proofs.js';

/** The contract's `ProofDetail`. */
function toProofDetail({ loading, offloading, ...proof }, user) {
  if (!isStaff(user)) return proof;
  return { ...proof, ...getProofWarnings(proof, { loading, offloading }) };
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

/** Withdraws the notification of an earlier rejection, and sends a new one if `proof` is rejected. */
async function replaceRejectionNotification(dependencies, transaction, job, proof) {
  await withdrawProofNotifications(dependencies, transaction, proof.id);
  if (proof.review !== 'rejected' || !belongsToJobTransporter(proof, job)) return;
  await notifyDriver(dependencies, transaction, job, {
    kind: 'proof_rejected',
    template: proof.isReplacementRequired ? `proofRejected.${proof.type}` : 'proofDismissed',
    parameters: { reason: proof.rejectReason },
    proofId: proof.id,
  });
}

export async function reviewProof(dependencies, user, proofId, input) {
  const { db, clock } = dependencies;
  const { jobId } = await getVisibleProof(db, user, proofId);
  assertRole(user, ['admin']);
  const rejectReason = getRejectReason(input);

  await modifyJob(dependencies, user, jobId, async (transaction, job) => {
    const currentTime = clock.getCurrentTime();
    const proof = await getVisibleProof(transaction, user, proofId);
    // The proof of a previous transporter has no effect on the load, and must still be able to leave the queue.
    if (belongsToJobTransporter(proof, job)) assertJobNotFrozen(job);
    assertExpectedReview(proof, user, input);
    const changes = {
      ...getDecisionChanges(proof, user, { review: input.review, rejectReason }, currentTime),
      ...getWeightChanges(proof, user, input.weightT),
      ...getReplacementChanges(proof, input, await getLastSequenceNumber(transaction, jobId)),
      ...getTicketChanges(proof, input, currentTime),
    };

    // The review can remove the flag from some jobs and add it to others.
    await publishDuplicateTicketJobs(dependencies, transaction, proofId);
    await updateProof(transaction, proofId, changes);
    await publishDuplicateTicketJobs(dependencies, transaction, proofId);
    if (
      rejectReason !== proof.rejectReason ||
      changes.isReplacementRequired !== proof.isReplacementRequired
    ) {
      await replaceRejectionNotification(dependencies, transaction, job, { ...proof, ...changes });
    }
    return refreshProofSummary(transaction, job, currentTime);
  });
  return getProofDetail(dependencies, user, proofId);
}
