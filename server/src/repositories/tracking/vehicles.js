import { getOpenIssueColumn } from '../../domain/issues.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { buildAlertFields, buildTrackingFields, joinTracking, LAST_POSITION_SQL } from './fields.js';

/** The contract's `Vehicle`: one row for each driver with a job in progress, from the job furthest along. */
export function selectVisibleVehicles(db, user, currentTime) {
  return queryVisibleJobs(db, user)
    .modify(joinTracking)
    .where('jobs.segment', 'in_progress')
    .distinctOn('jobs.driverId')
    .orderBy(['jobs.driverId', { column: 'jobs.status', order: 'desc' }, 'jobs.pickupAt', 'jobs.id'])
    .select('jobs.id as jobId', 'jobs.driverId', 'jobs.vehicleReg', 'jobs.status')
    .select({
      lastPosition: db.raw(LAST_POSITION_SQL),
      hasOpenIssue: db.raw('?? is not null', [getOpenIssueColumn(user)]),
      ...buildAlertFields(db, currentTime),
    });
}

function selectTrackingStates(db, currentTime) {
  return db('jobs').modify(joinTracking).select(buildTrackingFields(db, currentTime));
}

/** The contract's `TrackingState`. The caller checks visibility. */
export function findTrackingState(db, jobId, currentTime) {
  return selectTrackingStates(db, currentTime).where('jobs.id', jobId).first();
}

/** The contract's `PositionUpdate`, plus the `orgId` and `transporterId` that decide who receives it. */
export function selectPositionUpdates(db, jobIds, currentTime) {
  return selectTrackingStates(db, currentTime)
    .whereRaw('jobs.id = any(?)', [jobIds])
    .select('jobs.id as jobId', 'jobs.orgId', 'jobs.transporterId', 'jobs.driverId', 'jobs.status');
}

/** Oldest first. Of a job with several drivers, a user receives only the positions of those whom they may see. */
export function listVisiblePositions(db, user, jobId, startTime) {
  const visibleDriverIds = db('jobAssignments')
    .join('users', 'users.id', 'driverId')
    .where({ jobId, ...getVisibilityFilter(user, 'users', { driverId: 'id' }) })
    .select('driverId');
  return db('positions')
    .where({ jobId })
    .whereIn('driverId', visibleDriverIds)
    .where('at', '>=', startTime)
    .orderBy('at')
    .select('lat', 'lng', 'at', 'speedKmh', 'heading');
}
