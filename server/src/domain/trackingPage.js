// Everything that the holder of a tracking link learns about a job passes through this module.
import { decodePolyline, getDistanceKm } from './geography/geometry.js';
import { NO_SIGNAL_TIMEOUT_MS } from './tracking/alerts.js';

const STAGE_BY_STATUS = {
  assigned: 'scheduled',
  accepted: 'scheduled',
  en_route_to_load: 'scheduled',
  at_loading: 'scheduled',
  loaded: 'inTransit',
  en_route_to_offload: 'inTransit',
  at_offloading: 'arrived',
  delivered: 'delivered',
  cancelled: 'cancelled',
};
// About 2 km.
const POSITION_GRID_DEGREES = 0.02;
const SITE_AREA_RADIUS_KM = 3;

function roundToGrid(degrees) {
  return Math.round(degrees / POSITION_GRID_DEGREES) * POSITION_GRID_DEGREES;
}

function toPublicSite({ name, town, lat, lng, windowStart, windowEnd }) {
  return { name, town, lat, lng, windowStart, windowEnd };
}

/**
 * After the arrival, a stale position would contradict it. One outside the site is from an empty vehicle whose driver
 * has not recorded the delivery yet.
 */
function isVehicleVisible(stage, { lastPosition, noSignalSince }, offloadingSite) {
  if (stage !== 'arrived') return stage === 'inTransit';
  if (!lastPosition || noSignalSince) return false;
  return getDistanceKm(lastPosition, offloadingSite) <= SITE_AREA_RADIUS_KM;
}

/** Null for a position that was already stale at loading: it could be the driver's home. */
function toPublicVehicle(tracking, loadedAt) {
  const { lastPosition, etaAt, etaEarliestAt, etaLatestAt, remainingKm, noSignalSince } = tracking;
  if (!lastPosition || loadedAt - new Date(lastPosition.at) > NO_SIGNAL_TIMEOUT_MS) return null;
  return {
    lat: roundToGrid(lastPosition.lat),
    lng: roundToGrid(lastPosition.lng),
    positionAt: new Date(lastPosition.at),
    isStale: Boolean(noSignalSince),
    etaAt,
    etaEarliestAt,
    etaLatestAt,
    remainingKm,
  };
}

/**
 * A provider's route starts at an exact position of the vehicle. A route is therefore shown only when it starts in the
 * loading area, and without its points there.
 */
function toPublicRoute({ routePolyline, isRouteEstimated }, loadingSite) {
  if (isRouteEstimated) return null;
  const isOutsideLoadingArea = (location) => getDistanceKm(location, loadingSite) > SITE_AREA_RADIUS_KM;
  const locations = decodePolyline(routePolyline);
  return isOutsideLoadingArea(locations[0]) ? null : locations.filter(isOutsideLoadingArea);
}

/**
 * @param {object} job From `findLinkedJob`.
 * @param {object} tracking The contract's `TrackingState` and `RouteLine`.
 */
export function toPublicJob(job, tracking) {
  // A job that an admin counted as delivered has status `cancelled`.
  const status = job.deliveredAt ? 'delivered' : job.status;
  const stage = STAGE_BY_STATUS[status];
  return {
    status,
    stage,
    ref: job.ref,
    customerRef: job.customerRef,
    organisationName: job.organisationName,
    timeZone: job.timeZone,
    cargo: job.cargo,
    vehicleReg: job.vehicleReg,
    plannedWeightT: job.plannedWeightT,
    loadedWeightT: job.loadedWeightT,
    deliveredWeightT: job.deliveredAt ? job.deliveredWeightT : null,
    loading: toPublicSite(job.loading),
    offloading: toPublicSite(job.offloading),
    loadedAt: job.loadedAt,
    statusChangedAt: job.deliveredAt ?? job.statusChangedAt,
    isLate: tracking.isLate,
    vehicle: isVehicleVisible(stage, tracking, job.offloading)
      ? toPublicVehicle(tracking, job.loadedAt)
      : null,
    route: toPublicRoute(tracking, job.loading),
  };
}
