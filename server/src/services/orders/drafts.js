import { NotFoundError } from '../../domain/errors.js';
import { describeCurrency } from '../../domain/orders/money.js';
import {
  assertJobNotFrozen,
  summarizeExclusions,
  summarizeRateTotals,
} from '../../domain/orders/statements.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { findVisibleTransporter } from '../../repositories/accounts/transporters.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import {
  getUnlinkedLoadTotals,
  selectDraftLinePage,
  selectDraftSummaries,
  selectDraftTotals,
  selectExcludedJobPage,
} from '../../repositories/orders/drafts.js';
import { getOrganisationCurrency } from '../../repositories/orders/organisations.js';
import { modifyJob } from '../jobs/modifyJob.js';

/** Throws unless `user` is staff who may see the transporter's statements. */
export async function getStatementTransporter(db, user, transporterId) {
  assertRole(user, STAFF_ROLES);
  const transporter = await findVisibleTransporter(db, user, transporterId);
  if (!transporter) throw new NotFoundError('Transporter', transporterId);
  return transporter;
}

export async function listStatementDrafts({ db }, user) {
  assertRole(user, STAFF_ROLES);
  return { items: await selectDraftSummaries(db, user), nextCursor: null };
}

/** @param {{ transporterId: string, endDate: string }} draft */
export async function getStatementDraft({ db }, user, draft) {
  const transporter = await getStatementTransporter(db, user, draft.transporterId);
  const currency = await getOrganisationCurrency(db, user.orgId);

  // One snapshot, so that a load that is being linked to an order counts once.
  const totals = await db.transaction(
    async (transaction) => [
      ...(await selectDraftTotals(transaction, user, draft, currency)),
      await getUnlinkedLoadTotals(transaction, user, draft),
    ],
    { isolationLevel: 'repeatable read', readOnly: true },
  );
  const payableTotals = totals.filter(({ reason }) => reason === null);
  return {
    transporterId: transporter.id,
    transporterName: transporter.name,
    endDate: draft.endDate,
    ...describeCurrency(currency),
    ...summarizeRateTotals(payableTotals, currency),
    exclusions: summarizeExclusions(totals),
  };
}

export async function listDraftLines({ db }, user, draft, criteria) {
  await getStatementTransporter(db, user, draft.transporterId);
  return selectDraftLinePage(db, user, draft, await getOrganisationCurrency(db, user.orgId), criteria);
}

export async function listExcludedJobs({ db, clock }, user, draft, criteria) {
  await getStatementTransporter(db, user, draft.transporterId);
  return selectExcludedJobPage(db, user, draft, criteria, clock.getCurrentTime());
}

export function setStandingWaiver(dependencies, user, jobId, { site, isWaived }) {
  const field = site === 'loading' ? 'isLoadingStandingWaived' : 'isOffloadingStandingWaived';
  return modifyJob(dependencies, user, jobId, (transaction, job) => {
    assertRole(user, ['admin']);
    assertJobNotFrozen(job);
    return updateJob(transaction, jobId, { [field]: isWaived });
  });
}
