import { selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserName } from '../accounts/userNames.js';
import { LINE_FIELDS } from './drafts.js';
import { listLines, selectAsText, selectLinePage, selectRateTotals } from './lines.js';

const NEWEST_FIRST_SORT = { table: 'statements', field: 'closedAt', direction: 'desc' };

function selectVisibleStatements(db, user) {
  return db('statements')
    .where(getVisibilityFilter(user, 'statements'))
    .join('users as closers', 'closers.id', 'statements.closedBy')
    .leftJoin('users as voiders', 'voiders.id', 'statements.voidedBy')
    .select('statements.*')
    .modify(selectAsText, ['totalAmount'])
    .select({
      closedByName: selectUserName(db, user, 'closers'),
      voidedByName: selectUserName(db, user, 'voiders'),
    });
}

export async function getVisibleStatement(db, user, statementId) {
  const statement = await selectVisibleStatements(db, user).where('statements.id', statementId).first();
  if (!statement) throw new NotFoundError('Statement', statementId);
  return statement;
}

export function selectStatementPage(db, user, page) {
  return selectPage(selectVisibleStatements(db, user), NEWEST_FIRST_SORT, page);
}

export async function hasStatement(db, filter) {
  return Boolean(await db('statements').where(filter).first('id'));
}

function queryLines(db, statementId) {
  return db('statementLines as lines').where({ statementId });
}

export function selectStatementLinePage(db, statementId, criteria) {
  return selectLinePage(queryLines(db, statementId), criteria);
}

/** Oldest first. */
export function listAllStatementLines(db, statementId) {
  return listLines(queryLines(db, statementId));
}

export function queryStatementJobIds(db, statementId) {
  return queryLines(db, statementId).select('id');
}

/**
 * Copies the rows of `linesQuery` that are among `jobIds`, and returns their `selectRateTotals`. The statement's own
 * row must follow in the same transaction.
 */
export function insertStatementLines(transaction, statementId, linesQuery, jobIds) {
  const insertion = transaction.raw(
    `insert into statement_lines (statement_id, :fields:)
    select :statementId, :fields: from :linesQuery as lines where id = any(:jobIds)
    returning *`,
    { statementId, fields: LINE_FIELDS, linesQuery, jobIds },
  );
  return selectRateTotals(transaction.with('lines', insertion).from('lines'));
}

/** Also freezes the jobs of the statement's lines, which the caller has locked. */
export async function insertStatement(transaction, statement) {
  await transaction('statements').insert({
    ...statement,
    charges: JSON.stringify(statement.charges),
    organisationName: transaction('organisations').where({ id: statement.orgId }).select('name'),
  });
  await transaction('jobs')
    .whereRaw('id = any(array ?)', [queryStatementJobIds(transaction, statement.id)])
    .update({ statementId: statement.id });
}

/** Returns false when the statement is already void. */
export async function setStatementVoid(db, statementId, { voidedAt, voidedBy, voidReason }) {
  const rowCount = await db('statements')
    .where({ id: statementId, voidedAt: null })
    .update({ voidedAt, voidedBy, voidReason });
  return rowCount > 0;
}

/** Unfreezes the statement's jobs. Returns those that received a proof meanwhile, which now awaits review. */
export async function releaseStatementJobs(transaction, statementId) {
  const jobIds = await transaction('jobs')
    .whereIn('id', queryStatementJobIds(transaction, statementId))
    .orderBy('id')
    .forNoKeyUpdate()
    .pluck('id');
  await transaction('jobs').whereRaw('id = any(?)', [jobIds]).update({ statementId: null });
  const proofs = await transaction('proofs')
    .whereRaw('job_id = any(?) and is_after_statement', [jobIds])
    .update({ isAfterStatement: false })
    .returning('jobId');
  return transaction('jobs').whereRaw('id = any(?)', [proofs.map(({ jobId }) => jobId)]);
}
