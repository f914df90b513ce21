import { lineString } from '@turf/helpers';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import {
  decodePolyline,
  encodePolyline,
  getDistanceKm,
  getPathLengthKm,
  toCoordinates,
} from '../geography/geometry.js';

export const ROUTE_REFRESH_INTERVAL_MS = 5 * 60 * 1000;
export const ROAD_DISTANCE_FACTOR = 1.2;
const MAX_ROUTE_DEVIATION_KM = 2;

/** The site that the vehicle drives to. A status that is absent has no ETA. */
export const NEXT_SITE_BY_STATUS = {
  accepted: 'loading',
  en_route_to_load: 'loading',
  loaded: 'offloading',
  en_route_to_offload: 'offloading',
};

/** A location this close to a site's pin is at the site, and two pins this close are one site. */
export const SITE_RADIUS_KM = 2;

export function isLoaded(job) {
  return NEXT_SITE_BY_STATUS[job.status] === 'offloading';
}

export function isNearSite(location, site) {
  return getDistanceKm(location, site) <= SITE_RADIUS_KM;
}

export function hasSameSiteLocations(job, otherJob) {
  return ['loading', 'offloading'].every((site) => getDistanceKm(job[site], otherJob[site]) === 0);
}

/** The lane's line, unless the vehicle has left it for the provider's route. With neither, the direct line. */
export function getRouteLine(job, { lane, route, etaSource }) {
  const hasLeftLane = etaSource === 'provider' && isLoaded(job);
  const polyline = hasLeftLane ? route?.polyline : (lane?.polyline ?? route?.polyline);
  return {
    routePolyline: polyline ?? encodePolyline([job.loading, job.offloading]),
    isRouteEstimated: !polyline,
    laneTripCount: lane?.tripCount ?? 0,
  };
}

/** The locations to request a route for. `legSite` is null when the route does not start at the vehicle. */
export function getRouteRequest({ status, lastPosition, loading, offloading }) {
  const legSite = (lastPosition && NEXT_SITE_BY_STATUS[status]) ?? null;
  if (legSite === 'loading') return { legSite, waypoints: [lastPosition, loading, offloading] };
  if (legSite === 'offloading') return { legSite, waypoints: [lastPosition, offloading] };
  return { legSite, waypoints: [loading, offloading] };
}

/** The distance from the start of the route to `position`, or null when the vehicle has left the route. */
function getDrivenDistanceKm(route, position) {
  const locations = decodePolyline(route.polyline);
  const distancesKm = locations.map((location) => getDistanceKm(location, position));
  const nearestIndex = distancesKm.indexOf(Math.min(...distancesKm));

  // Projection costs far more than a distance, so it covers only the segments at the nearest vertex.
  const startIndex = Math.max(nearestIndex - 1, 0);
  const nearbyLine = lineString(locations.slice(startIndex, nearestIndex + 2).map(toCoordinates));
  const { pointDistance, totalDistance } = nearestPointOnLine(nearbyLine, toCoordinates(position)).properties;
  if (pointDistance > MAX_ROUTE_DEVIATION_KM) return null;

  return getPathLengthKm(locations.slice(0, startIndex + 1)) + totalDistance;
}

/** The distance to the job's next site: along `route` if it leads there, and otherwise an estimate. */
export function getRemainingDistanceKm(job, route, position) {
  const nextSite = NEXT_SITE_BY_STATUS[job.status];
  const directDistanceKm = getDistanceKm(position, job[nextSite]);
  const drivenDistanceKm = route?.legSite === nextSite ? getDrivenDistanceKm(route, position) : null;

  if (drivenDistanceKm === null) return directDistanceKm * ROAD_DISTANCE_FACTOR;
  return Math.max(route.legDistanceKm - drivenDistanceKm, directDistanceKm);
}
