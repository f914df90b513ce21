import { getRecordFilter } from '../../domain/visibility.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { queryVisibleDocuments } from './documents.js';

// Each query returns the contract's `VehicleWarning` without its `type`.

/** Joins `query` to the `registrations` whose search key equals one of the SQL expressions in `keysSql`. */
function joinRegistrations(query, registrations, keysSql) {
  query
    .joinRaw(`cross join unnest(array[${keysSql}]) as vehicles (key)`)
    .joinRaw('join unnest(cast(? as text[])) as registration on to_search_key(registration) = vehicles.key', [
      registrations,
    ])
    .select('registration');
}

export function listExpiredVehicleDocuments(db, user, registrations, currentDate) {
  return queryVisibleDocuments(db, user)
    .modify(joinRegistrations, registrations, 'documents.vehicle_key')
    .whereNotNull('documents.vehicleKey')
    .where('documents.expiresOn', '<', currentDate)
    .select('documents.id', { documentTitle: 'documents.title' })
    .orderBy('documents.sortKey');
}

export function listUnresolvedBreakdowns(db, user, registrations) {
  return db('issues')
    .join('jobs', 'jobs.id', 'issues.jobId')
    .join('jobAssignments as assignments', 'assignments.id', 'issues.assignmentId')
    .modify(joinRegistrations, registrations, 'to_search_key(assignments.vehicle_reg)')
    .where({ 'jobs.orgId': user.orgId, 'issues.category': 'breakdown', ...getRecordFilter(user, 'issues') })
    .whereNot('issues.status', 'resolved')
    .select('issues.id', 'issues.jobId', { jobRef: 'jobs.ref' });
}

export function listVehicleJobsInProgress(db, user, registrations) {
  return queryVisibleJobs(db, user)
    .join('users as drivers', 'drivers.id', 'jobs.driverId')
    .modify(
      joinRegistrations,
      registrations,
      'to_search_key(jobs.vehicle_reg), to_search_key(jobs.trailer_reg)',
    )
    .where('jobs.segment', 'in_progress')
    .select('jobs.id', 'jobs.driverId', { jobId: 'jobs.id', jobRef: 'jobs.ref', driverName: 'drivers.name' });
}
