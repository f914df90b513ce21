import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { getRouteLine } from '../../domain/tracking/routes.js';
import { getCellDegrees, summarizeVehicleGroups } from '../../domain/tracking/vehicleMap.js';
import { findLane } from '../../repositories/tracking/lanes.js';
import { selectPositionUpdates } from '../../repositories/tracking/positionUpdates.js';
import { findRoute } from '../../repositories/tracking/routes.js';
import { selectVehicleGroups } from '../../repositories/tracking/vehicleGroups.js';
import {
  findTrackingState,
  listMatchingDriverIds,
  listVehiclesOfDrivers,
  selectVehiclePage,
} from '../../repositories/tracking/vehicles.js';

const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };

/** The contract's `TrackingState` and `RouteLine` of a job that the user may see. */
export async function getTrackingDetail({ db, clock }, job) {
  const [trackingState, lane, route] = await Promise.all([
    findTrackingState(db, job.id, clock.getCurrentTime()),
    findLane(db, job),
    findRoute(db, job.id),
  ]);
  return { ...trackingState, ...getRouteLine(job, { lane, route, etaSource: trackingState.etaSource }) };
}

export async function listActiveVehicles(
  { db, clock },
  user,
  { query, filter, hasPosition, cursor, limit, ...sides } = {},
) {
  assertRole(user, STAFF_ROLES);
  const bounds = Object.keys(sides).length > 0 ? { ...WORLD_BOUNDS, ...sides } : undefined;
  const driverIds = query?.trim() ? await listMatchingDriverIds(db, user, query) : undefined;
  return selectVehiclePage(
    db,
    user,
    { driverIds, filter, bounds, hasPosition, cursor, limit },
    clock.getCurrentTime(),
  );
}

/** The contract's `VehicleMap`. */
export async function getVehicleMap({ db, clock }, user, { filter, ...sides }) {
  assertRole(user, STAFF_ROLES);
  const currentTime = clock.getCurrentTime();
  const bounds = { ...WORLD_BOUNDS, ...sides };
  const groups = await selectVehicleGroups(
    db,
    user,
    { filter, bounds, cellDegrees: getCellDegrees(bounds) },
    currentTime,
  );
  const { driverIds, ...summary } = summarizeVehicleGroups(groups);
  return { ...summary, vehicles: await listVehiclesOfDrivers(db, user, driverIds, currentTime) };
}

export function listPositionUpdates({ db, clock }, jobIds) {
  return selectPositionUpdates(db, jobIds, clock.getCurrentTime());
}
