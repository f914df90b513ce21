import { orderRows, selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserName } from '../accounts/userNames.js';
import { LINE_SORT, selectLinePage } from './drafts.js';

const NEWEST_FIRST_SORT = { table: 'statements', field: 'closedAt', direction: 'desc' };
const LINE_MONEY_FIELDS = ['ratePerT', 'standingRatePerHour', 'haulageAmount', 'standingAmount', 'amount'];

/** Selects each of `fields` again, as text. The later column replaces the one that the driver would read as a float. */
function selectAsText(db, fields) {
  return Object.fromEntries(fields.map((field) => [field, db.raw('??::text', [field])]));
}

function queryVisibleStatements(db, user) {
  return db('statements').where(getVisibilityFilter(user, 'statements'));
}

function selectVisibleStatements(db, user) {
  return queryVisibleStatements(db, user)
    .join('users as closers', 'closers.id', 'statements.closedBy')
    .leftJoin('users as voiders', 'voiders.id', 'statements.voidedBy')
    .select('statements.*', selectAsText(db, ['totalAmount']))
    .select({
      closedByName: selectUserName(db, user, 'closers'),
      voidedByName: selectUserName(db, user, 'voiders'),
    });
}

async function getStatementRow(query, statementId) {
  const statement = await query.where('statements.id', statementId).first();
  if (!statement) throw new NotFoundError('Statement', statementId);
  return statement;
}

export function getVisibleStatement(db, user, statementId) {
  return getStatementRow(selectVisibleStatements(db, user), statementId);
}

export function selectStatementPage(db, user, page) {
  return selectPage(selectVisibleStatements(db, user), NEWEST_FIRST_SORT, page);
}

export async function hasStatement(db, filter) {
  return Boolean(await db('statements').where(filter).first('id'));
}

function selectLines(db, statementId) {
  return db('statementLines as lines')
    .where({ statementId })
    .select('lines.*', selectAsText(db, LINE_MONEY_FIELDS));
}

export function selectStatementLinePage(db, statementId, criteria) {
  return selectLinePage(selectLines(db, statementId), criteria);
}

/** Oldest first. */
export function listAllStatementLines(db, statementId) {
  return selectLines(db, statementId).modify(orderRows, LINE_SORT);
}

export function selectStatementJobIds(db, statementId) {
  return db('statementLines').where({ statementId }).select('id');
}

/** Sends one JSON parameter, because knex takes far longer to bind each value of thousands of rows. */
async function insertLines(db, lines) {
  const columns = Object.keys(lines[0]).map((field) => [field, field.replace(/[A-Z]/g, '_$&').toLowerCase()]);
  const rows = lines.map((line) =>
    Object.fromEntries(columns.map(([field, column]) => [column, line[field]])),
  );
  await db.raw(
    'insert into statement_lines select * from json_populate_recordset(null::statement_lines, ?)',
    [JSON.stringify(rows)],
  );
}

/** Also freezes the jobs of `lines`, which the caller has locked. */
export async function insertStatement(transaction, statement, lines) {
  const statementId = statement.id;
  await transaction('statements').insert({
    ...statement,
    charges: JSON.stringify(statement.charges),
    organisationName: transaction('organisations').where({ id: statement.orgId }).select('name'),
  });
  await insertLines(
    transaction,
    lines.map((line) => ({ ...line, statementId })),
  );
  await transaction('jobs')
    .whereRaw('id = any(?)', [lines.map(({ id }) => id)])
    .update({ statementId });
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
    .whereIn('id', selectStatementJobIds(transaction, statementId))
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
