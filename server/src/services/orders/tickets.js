import { ApiError } from '../../domain/errors.js';
import { assertValidPeriod } from '../../domain/reports.js';
import { assertRole } from '../../domain/roles.js';
import {
  listProofsByIds,
  listSiteTickets,
  lockProofJobs,
  selectTicketSites,
  updateProofs,
} from '../../repositories/orders/tickets.js';
import { publishJobAfterCommit } from '../jobs/modifyJob.js';
import { refreshProofSummary } from '../proofs/proofs.js';

// Twice the rows of the largest file.
const MAX_SITE_TICKET_COUNT = 40_000;

export async function listTicketSites({ db }, user) {
  assertRole(user, ['admin']);
  return { items: await selectTicketSites(db, user.orgId), nextCursor: null };
}

/** Returns the contract's `TicketReconciliation` as JSON text. */
export async function reconcileTickets({ longRunningDb, spreadsheetWorker }, user, input, uploadPath) {
  assertRole(user, ['admin']);
  assertValidPeriod(input);

  const [table, proofs] = await Promise.all([
    spreadsheetWorker.callFunction('readTicketFile', { filePath: uploadPath, choices: input }),
    listSiteTickets(longRunningDb, user, input, MAX_SITE_TICKET_COUNT + 1),
  ]);
  if (proofs.length > MAX_SITE_TICKET_COUNT) {
    throw new ApiError(
      422,
      'too_many_tickets',
      `The site has over ${MAX_SITE_TICKET_COUNT} tickets from startDate to endDate`,
    );
  }
  return spreadsheetWorker.callFunction('renderReconciliation', { table, proofs });
}

/** Accepts those of `expectedProofs` that are still pending with the weight and ticket number that were matched. */
export function acceptProofs(dependencies, user, { proofs: expectedProofs }) {
  assertRole(user, ['admin']);
  const expectedProofsById = new Map(expectedProofs.map((proof) => [proof.id.toLowerCase(), proof]));
  const proofIds = [...expectedProofsById.keys()];

  function isAcceptable({ id, review, isAfterStatement, weightT, ticketNo }) {
    const expected = expectedProofsById.get(id);
    return (
      review !== 'rejected' &&
      !isAfterStatement &&
      weightT === expected.weightT &&
      ticketNo === expected.ticketNo
    );
  }

  return dependencies.longRunningDb.transaction(async (transaction) => {
    const jobs = await lockProofJobs(transaction, user.orgId, proofIds);
    const proofs = (await listProofsByIds(transaction, user.orgId, proofIds)).filter(isAcceptable);
    const pendingProofs = proofs.filter(({ review }) => review === 'pending');

    const reviewedAt = dependencies.clock.getCurrentTime();
    await updateProofs(
      transaction,
      pendingProofs.map(({ id }) => id),
      { review: 'accepted', reviewedBy: user.id, reviewedAt },
    );
    for (const job of jobs.filter(({ id }) => pendingProofs.some(({ jobId }) => jobId === id))) {
      await refreshProofSummary(transaction, job, reviewedAt);
      publishJobAfterCommit(dependencies, transaction, job);
    }
    return { acceptedIds: proofs.map(({ id }) => id) };
  });
}
