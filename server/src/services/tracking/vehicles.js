import { isFinalStatus } from '../../domain/jobs/status.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { omitOutliers } from '../../domain/tracking/movement.js';
import { getRouteLine } from '../../domain/tracking/routes.js';
import { encodeSimplifiedPolyline } from '../../domain/tracking/simplifiedPolyline.js';
import { getVisibleJob } from '../../repositories/jobs/jobs.js';
import { findRoute } from '../../repositories/tracking/routes.js';
import {
  findTrackingState,
  listVisiblePositions,
  selectPositionUpdates,
  selectVisibleVehicles,
} from '../../repositories/tracking/vehicles.js';

const BREADCRUMB_DURATION_MS = 12 * 60 * 60 * 1000;
const RECENT_POSITION_COUNT = 20;

/** The contract's `TrackingState` and `RouteLine` of a job that the user may see. */
export async function getTrackingDetail({ db, clock }, job) {
  const [trackingState, route] = await Promise.all([
    findTrackingState(db, job.id, clock.getCurrentTime()),
    findRoute(db, job.id),
  ]);
  return { ...trackingState, ...getRouteLine(job, route) };
}

/** The breadcrumb of a completed job covers the 12 hours before its end. */
export async function getJobRoute(dependencies, user, jobId) {
  const { db, clock } = dependencies;
  const job = await getVisibleJob(db, user, jobId);
  const endTime = isFinalStatus(job.status) ? job.statusChangedAt : clock.getCurrentTime();
  const positions = await listVisiblePositions(db, user, jobId, new Date(endTime - BREADCRUMB_DURATION_MS));

  return {
    ...(await getTrackingDetail(dependencies, job)),
    breadcrumbPolyline: encodeSimplifiedPolyline(omitOutliers(positions)),
    recentPositions: positions.slice(-RECENT_POSITION_COUNT),
    positionCount: positions.length,
  };
}

/** Not paged: the map clusters the whole fleet. */
export async function listActiveVehicles({ db, clock }, user) {
  assertRole(user, STAFF_ROLES);
  return { items: await selectVisibleVehicles(db, user, clock.getCurrentTime()), nextCursor: null };
}

export function listPositionUpdates({ db, clock }, jobIds) {
  return selectPositionUpdates(db, jobIds, clock.getCurrentTime());
}
