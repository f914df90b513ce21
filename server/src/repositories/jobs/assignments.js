import { getRecordFilter, getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserNameById } from '../accounts/userNames.js';
import { buildIsUnconfirmedSql } from '../tracking/fields.js';

function queryCurrentAssignment(db, jobId) {
  return db('jobAssignments').where({ jobId, endedAt: null });
}

/** The contract's fields of an outer `jobs` row that come from its current assignment, as an argument for `select`. */
export function buildAssignmentFields(db) {
  const selectDeclineField = (field) =>
    queryCurrentAssignment(db, db.ref('jobs.id')).whereNotNull('declinedAt').select(field);
  return {
    declinedAt: selectDeclineField('declinedAt'),
    declineReason: selectDeclineField('declineReason'),
    isAwaitingTakeover: db.raw(`jobs.segment = 'in_progress' and ${buildIsUnconfirmedSql('jobs.id')}`),
  };
}

export function getCurrentAssignment(db, jobId) {
  return queryCurrentAssignment(db, jobId).first();
}

/** Oldest first. */
export function listAssignmentRows(db, jobId) {
  return db('jobAssignments').where({ jobId }).orderBy('sequenceNumber');
}

/** The contract's `Assignment`, oldest first. */
export function listAssignments(db, user, jobId) {
  return db('jobAssignments as assignments')
    .join('transporters', 'transporters.id', 'assignments.transporterId')
    .where({ jobId, ...getRecordFilter(user, 'assignments') })
    .orderBy('sequenceNumber')
    .select('assignments.id', 'driverId', 'assignments.transporterId', 'vehicleReg', 'trailerReg')
    .select('startedAt', 'endedAt', 'confirmedAt', 'declinedAt', 'declineReason')
    .select({
      driverName: selectUserNameById(db, user, 'assignments.driverId'),
      transporterName: 'transporters.name',
    });
}

/** Those of `userIds` that `staffUser` may see, with the fields that `getAssignableDriver` reads. */
export function listAssignableUsers(db, staffUser, userIds) {
  return db('users')
    .where({ ...getVisibilityFilter(staffUser, 'users'), deletedAt: null })
    .whereIn('id', userIds)
    .select('id', 'role', 'active', 'transporterId');
}

export function insertAssignments(db, assignments) {
  return db('jobAssignments').insert(assignments).returning('*');
}

export async function updateCurrentAssignment(db, jobId, changes) {
  const [row] = await queryCurrentAssignment(db, jobId).update(changes).returning('*');
  return row;
}

/** Keeps the time of an earlier confirmation, and withdraws a decline. Returns the assignment. */
export function confirmCurrentAssignment(db, jobId, time) {
  return updateCurrentAssignment(db, jobId, {
    confirmedAt: db.raw('coalesce(confirmed_at, greatest(started_at, ?))', [time]),
    declinedAt: null,
    declineReason: null,
  });
}
