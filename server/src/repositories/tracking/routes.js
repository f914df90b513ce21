import { NEXT_SITE_BY_STATUS } from '../../domain/tracking/routes.js';
import { joinTracking, LAST_POSITION_SQL } from './fields.js';

const NO_ROUTE = {
  fetchedAt: null,
  polyline: null,
  legSite: null,
  legDistanceKm: null,
  legDurationSeconds: null,
};

export function findRoute(db, jobId) {
  return db('jobRoutes').where({ jobId }).whereNotNull('polyline').first('polyline');
}

export async function findJobPosition(db, jobId) {
  const { lastPosition, ...job } = await db('jobs')
    .modify(joinTracking)
    .where('jobs.id', jobId)
    .first('status', 'driverId', 'loading', 'offloading', { lastPosition: db.raw(LAST_POSITION_SQL) });
  return { job, lastPosition };
}

/**
 * Open jobs with no request after `requestThreshold` that have no route, or whose vehicle has reported on its
 * way since. A vehicle that follows its lane needs none. The least recently requested come first.
 */
export function listJobIdsDueForRoute(db, requestThreshold) {
  return db('jobs')
    .modify(joinTracking)
    .leftJoin('jobRoutes', 'jobRoutes.jobId', 'jobs.id')
    .whereRaw("jobs.segment <> 'completed'")
    .whereRaw("job_tracking.eta_source is distinct from 'lane'")
    .whereRaw('(job_routes.requested_at > ?) is not true', [requestThreshold])
    .whereRaw(
      `(job_routes.polyline is null or (
        jobs.status = any(?) and job_tracking.position_at > job_routes.fetched_at
      ))`,
      [Object.keys(NEXT_SITE_BY_STATUS)],
    )
    .orderBy('jobRoutes.requestedAt', 'asc', 'first')
    .pluck('jobs.id');
}

/** Records a provider request. Returns false when the job already has one after `requestThreshold`. */
export async function claimRouteRequest(db, jobId, requestedAt, requestThreshold) {
  const rows = await db('jobRoutes')
    .insert({ jobId, requestedAt })
    .onConflict('jobId')
    .merge()
    .where('jobRoutes.requestedAt', '<=', requestThreshold)
    .returning('jobId');
  return rows.length > 0;
}

export async function updateRoute(db, jobId, route) {
  await db('jobRoutes')
    .where({ jobId })
    .update({ ...NO_ROUTE, ...route });
}

/** Keeps `requestedAt`, which limits the rate of provider requests. */
export function clearRoute(db, jobId) {
  return updateRoute(db, jobId, NO_ROUTE);
}
