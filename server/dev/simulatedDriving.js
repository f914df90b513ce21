import { along } from '@turf/along';
import { bearing } from '@turf/bearing';
import { bearingToAzimuth, lineString } from '@turf/helpers';
import { length } from '@turf/length';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { toCoordinates, toLocation } from '../src/domain/geography/geometry.js';
import { hasSameSiteLocations } from '../src/domain/tracking/routes.js';
import { ROUTES } from './seed/routes.js';
import { listTownLocations } from './seed/towns.js';

const LADEN_STATUSES = ['loaded', 'en_route_to_offload', 'at_offloading', 'delivered'];
// A job that is not on a seeded route starts about 30 km west of its loading site.
const DEPOT_OFFSET_DEGREES = 0.3;
const HEADING_SAMPLE_KM = 0.1;

/** Distinguishes the simulator's positions from those of a client. */
export const SIMULATED_ACCURACY_M = 7.125;

export function isEnRoute(status) {
  return status === 'en_route_to_load' || status === 'en_route_to_offload';
}

export function findRouteName(job) {
  return Object.keys(ROUTES).find((routeName) => hasSameSiteLocations(ROUTES[routeName], job));
}

/** The `{ lat, lng }` waypoints of the job's current leg: to the loading site, or from there to offloading. */
export function listLegWaypoints(job) {
  const routeName = findRouteName(job);
  const [loading, offloading] = [job.loading, job.offloading].map(({ lat, lng }) => ({ lat, lng }));

  if (LADEN_STATUSES.includes(job.status)) {
    return [loading, ...(routeName ? listTownLocations(routeName, 'offloading') : []), offloading];
  }
  if (routeName) return [...listTownLocations(routeName, 'loading'), loading];
  return [{ ...loading, lng: loading.lng - DEPOT_OFFSET_DEGREES }, loading];
}

/** The job's current leg, measured in kilometres from its start. */
export function createLeg(job) {
  const line = lineString(listLegWaypoints(job).map(toCoordinates));

  function getOffsetKm(location) {
    return nearestPointOnLine(line, toCoordinates(location)).properties.totalDistance;
  }

  function buildPosition(offsetKm, speedKmh, at) {
    const pointBehind = along(line, Math.max(offsetKm - HEADING_SAMPLE_KM, 0));
    const pointAhead = along(line, offsetKm + HEADING_SAMPLE_KM);
    return {
      ...toLocation(along(line, offsetKm).geometry.coordinates),
      speedKmh: Math.round(speedKmh),
      heading: Math.round(bearingToAzimuth(bearing(pointBehind, pointAhead))),
      accuracyM: SIMULATED_ACCURACY_M,
      at,
    };
  }

  return { lengthKm: length(line), getOffsetKm, buildPosition };
}
