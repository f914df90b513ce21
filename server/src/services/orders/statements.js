import { randomUUID } from 'node:crypto';
import { describeCurrency } from '../../domain/orders/money.js';
import { assertStatementClosable, summarizeRateTotals } from '../../domain/orders/statements.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { lockDraftLoads, queryPayableLines } from '../../repositories/orders/drafts.js';
import { getNextReference, getOrganisationCurrency } from '../../repositories/orders/organisations.js';
import {
  getVisibleStatement,
  hasStatement,
  insertStatement,
  insertStatementLines,
  releaseStatementJobs,
  selectStatementLinePage,
  selectStatementPage,
  setStatementVoid,
} from '../../repositories/orders/statements.js';
import { publishJobAfterCommit } from '../jobs/modifyJob.js';
import { runSerialTransaction } from '../jobs/serialTransactions.js';
import { refreshProofSummary } from '../proofs/proofs.js';
import { getStatementTransporter } from './drafts.js';
import { notifyTransporterStaff, publishOrdersAfterCommit } from './events.js';

/** The contract's `Statement`. */
function toStatement(row) {
  return { ...row, ...describeCurrency(row.currency), status: row.voidedAt ? 'void' : 'closed' };
}

export async function getStatement({ db }, user, statementId) {
  assertRole(user, STAFF_ROLES);
  return toStatement(await getVisibleStatement(db, user, statementId));
}

export async function listStatements({ db }, user, page) {
  assertRole(user, STAFF_ROLES);
  const { items, nextCursor } = await selectStatementPage(db, user, page);
  return { items: items.map(toStatement), nextCursor };
}

export async function listStatementLines(dependencies, user, statementId, criteria) {
  await getStatement(dependencies, user, statementId);
  return selectStatementLinePage(dependencies.db, statementId, criteria);
}

/** Closing and voiding each lock many jobs, so an organisation does one at a time. */
function runStatementChange({ longRunningDb }, user, callback) {
  assertRole(user, ['admin']);
  return runSerialTransaction(longRunningDb, `statements:${user.orgId}`, callback);
}

async function announceStatement(dependencies, transaction, statement, { template, parameters }) {
  await notifyTransporterStaff(dependencies, transaction, statement.transporterId, {
    template,
    target: { type: 'statement', id: statement.id },
    parameters: { ref: statement.ref, ...parameters },
  });
  publishOrdersAfterCommit(dependencies, transaction, statement.orgId, [statement.transporterId]);
}

export async function closeStatement(
  dependencies,
  user,
  { id = randomUUID(), expectedTotalAmount, ...draft },
) {
  const { orgId } = user;
  const transporter = await getStatementTransporter(dependencies.db, user, draft.transporterId);

  await runStatementChange(dependencies, user, async (transaction) => {
    if (await hasStatement(transaction, { id, transporterId: transporter.id })) return;

    // A load that joins the draft after this lock could still change, so it waits for the next statement.
    const lockedJobIds = await lockDraftLoads(transaction, user, draft);
    const currency = await getOrganisationCurrency(transaction, orgId);
    const linesQuery = queryPayableLines(transaction, user, draft, currency);
    const rateTotals = await insertStatementLines(transaction, id, linesQuery, lockedJobIds);
    const figures = summarizeRateTotals(rateTotals, currency);
    assertStatementClosable(figures, expectedTotalAmount);

    const ref = await getNextReference(transaction, orgId, { table: 'statements', prefix: 'S' });
    const statement = {
      ...figures,
      id: id.toLowerCase(),
      ref,
      orgId,
      currency,
      endDate: draft.endDate,
      transporterId: transporter.id,
      transporterName: transporter.name,
      transporterRegistrationNo: transporter.registrationNo,
      closedAt: dependencies.clock.getCurrentTime(),
      closedBy: user.id,
    };
    await insertStatement(transaction, statement);
    await announceStatement(dependencies, transaction, statement, {
      template: 'statementClosed',
      parameters: { weightT: figures.paidWeightT },
    });
  });
  return getStatement(dependencies, user, id);
}

export async function voidStatement(dependencies, user, statementId, input) {
  const statement = await getStatement(dependencies, user, statementId);
  const voidReason = input.reason.trim();

  await runStatementChange(dependencies, user, async (transaction) => {
    const voidedAt = dependencies.clock.getCurrentTime();
    if (!(await setStatementVoid(transaction, statementId, { voidedAt, voidedBy: user.id, voidReason }))) {
      return;
    }

    for (const job of await releaseStatementJobs(transaction, statementId)) {
      await refreshProofSummary(transaction, job, voidedAt);
      publishJobAfterCommit(dependencies, transaction, job);
    }
    await announceStatement(dependencies, transaction, statement, {
      template: 'statementVoided',
      parameters: { reason: voidReason },
    });
  });
  return getStatement(dependencies, user, statementId);
}
