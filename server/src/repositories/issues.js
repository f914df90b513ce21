import { selectPage } from '../database/pagination.js';
import { NotFoundError } from '../domain/errors.js';
import { getRecordFilter, getVisibilityFilter } from '../domain/visibility.js';
import { selectUserName, selectUserNameById } from './accounts/userNames.js';

const MAX_POSITION_AGE_MS = 10 * 60 * 1000;
const URGENCY_SORT = { table: 'issues', field: 'urgencyKey', direction: 'desc', type: 'text' };
const RESOLUTION_SORT = { table: 'issues', field: 'resolvedAt', direction: 'desc' };

function queryIssues(db) {
  return db('issues').join('jobs', 'jobs.id', 'issues.jobId');
}

/** An issue stays with the staff of its own transporter, also when the job has moved to another. */
function filterVisibleIssues(query, user) {
  query.where(getRecordFilter(user, 'issues'));
  if (user.role !== 'transporter') query.where(getVisibilityFilter(user, 'jobs'));
}

export function queryVisibleIssues(db, user) {
  return queryIssues(db).modify(filterVisibleIssues, user);
}

/** Selects rows in the shape of the contract's `Issue`. */
function selectIssues(db, user) {
  return queryIssues(db)
    .join('jobAssignments as assignments', 'assignments.id', 'issues.assignmentId')
    .join('transporters', 'transporters.id', 'issues.transporterId')
    .join('users as drivers', 'drivers.id', 'assignments.driverId')
    .select('issues.*', 'assignments.driverId', 'assignments.vehicleReg')
    .select({
      jobRef: 'jobs.ref',
      isHandedIn: db.raw('issues.created_by = assignments.driver_id and issues.created_by <> jobs.driver_id'),
      // A previous driver or transporter does not learn of later edits.
      loadingTown: db.raw("coalesce(assignments.end_loading_town, jobs.loading ->> 'town')"),
      offloadingTown: db.raw("coalesce(assignments.end_offloading_town, jobs.offloading ->> 'town')"),
      transporterName: 'transporters.name',
      driverName: selectUserName(db, user, 'drivers'),
      driverPhone: 'drivers.phone',
      createdByName: selectUserNameById(db, user, 'issues.createdBy'),
      acknowledgedByName: selectUserNameById(db, user, 'issues.acknowledgedBy'),
      resolvedByName: selectUserNameById(db, user, 'issues.resolvedBy'),
    });
}

/** Most urgent first, with the resolved issues last. */
export function listJobIssues(db, user, jobId) {
  return selectIssues(db, user)
    .modify(filterVisibleIssues, user)
    .where('issues.jobId', jobId)
    .orderBy('issues.urgencyKey', 'desc');
}

/** Most urgent first. */
export function listIssueRows(db, jobId) {
  return db('issues').where({ jobId }).orderBy('urgencyKey', 'desc');
}

export function selectIssuePage(db, user, { status, ...page }) {
  const query = selectIssues(db, user).modify(filterVisibleIssues, user);
  if (status === 'resolved') return selectPage(query.where('issues.status', status), RESOLUTION_SORT, page);
  return selectPage(query.whereNot('issues.status', 'resolved'), URGENCY_SORT, page);
}

export function countUnresolvedIssues(db, user) {
  return queryIssues(db)
    .modify(filterVisibleIssues, user)
    .whereNot('issues.status', 'resolved')
    .first({
      unresolvedCount: db.raw('count(*)'),
      unacknowledgedCriticalCount: db.raw(
        "count(*) filter (where issues.status = 'open' and issues.severity = 'critical')",
      ),
    });
}

export async function getVisibleIssue(db, user, issueId) {
  const issue = await selectIssues(db, user)
    .modify(filterVisibleIssues, user)
    .where('issues.id', issueId)
    .first();
  if (!issue) throw new NotFoundError('Issue', issueId);
  return issue;
}

/** The response to a report, which a previous driver receives too. */
export function getOwnIssue(db, user, issueId) {
  return selectIssues(db, user).where({ 'issues.id': issueId, 'issues.createdBy': user.id }).first();
}

export function findIssueRow(db, jobId, issueId) {
  return db('issues').where({ id: issueId, jobId }).first();
}

export async function insertIssue(db, issue) {
  const [row] = await db('issues').insert(issue).returning('*');
  return row;
}

export async function updateIssue(db, issueId, changes) {
  await db('issues').where({ id: issueId }).update(changes);
}

/** Where the issue was reported or, without that, the position of its vehicle if that is as recent. */
export async function findIssueLocation(db, issue) {
  if (issue.lat !== null) return { lat: issue.lat, lng: issue.lng };
  const position = await db('jobTracking')
    .where({ jobId: issue.jobId })
    .where('positionAt', '>', new Date(issue.createdAt - MAX_POSITION_AGE_MS))
    .whereExists(db('jobAssignments').where({ id: issue.assignmentId, endedAt: null }))
    .first('lat', 'lng');
  return position ?? null;
}
