import { queryVisibleJobs, selectVisibleJobs } from './jobs.js';
import { selectPage } from './pagination.js';

const PICKUP_SORT = { table: 'jobs', field: 'pickupAt', direction: 'asc' };
const NEWEST_FIRST_SORT = { table: 'jobs', field: 'statusChangedAt', direction: 'desc' };
const OPEN_SEGMENTS = ['assigned', 'in_progress'];

export function selectJobPage(db, user, { segment, driverId, ...page }) {
  const query = selectVisibleJobs(db, user);
  if (segment) query.where('jobs.segment', segment);
  if (driverId) query.where('jobs.driverId', driverId);
  return selectPage(query, OPEN_SEGMENTS.includes(segment) ? PICKUP_SORT : NEWEST_FIRST_SORT, page);
}

/** Completed jobs are not counted: their number is unbounded. */
export function countOpenJobs(db, user) {
  return queryVisibleJobs(db, user)
    .whereIn('segment', OPEN_SEGMENTS)
    .first({
      assignedCount: db.raw("count(*) filter (where segment = 'assigned')"),
      inProgressCount: db.raw("count(*) filter (where segment = 'in_progress')"),
    });
}
