import { getDistanceKm } from '../geography/geometry.js';
import { isNearSite } from './routes.js';
import { findMinimum } from './statistics.js';

const STOP_RADIUS_KM = 0.2;
const MIN_STOP_MS = 10 * 60 * 1000;
/** A shorter standstill is part of driving. */
export const MIN_REST_MS = 2 * 60 * 1000;

// A cluster is a run of positions within STOP_RADIUS_KM of their mean: `{ lat, lng, startedAt, endedAt, count }`.
// `lastRest` is the latest earlier cluster that lasted MIN_REST_MS.
export const EMPTY_STOP_DETECTOR = { cluster: null, lastRest: null };

export function getDurationMs({ startedAt, endedAt }) {
  return endedAt - startedAt;
}

function isInCluster(cluster, position) {
  return cluster !== null && getDistanceKm(cluster, position) <= STOP_RADIUS_KM;
}

function extendCluster({ lat, lng, startedAt, count }, position) {
  return {
    lat: lat + (position.lat - lat) / (count + 1),
    lng: lng + (position.lng - lng) / (count + 1),
    startedAt,
    endedAt: position.at,
    count: count + 1,
  };
}

export function advanceStopDetector({ cluster, lastRest }, position) {
  // A position that drifts out of the radius and back does not end a stop.
  if (position.at - lastRest?.endedAt <= MIN_REST_MS && isInCluster(lastRest, position)) {
    return { cluster: extendCluster(lastRest, position), lastRest: null };
  }
  if (isInCluster(cluster, position)) return { cluster: extendCluster(cluster, position), lastRest };

  const { lat, lng, at } = position;
  return {
    cluster: { lat, lng, startedAt: at, endedAt: at, count: 1 },
    lastRest: cluster && getDurationMs(cluster) >= MIN_REST_MS ? cluster : lastRest,
  };
}

/** The stops of a trail without outliers, oldest first. */
export function listStops(trail) {
  const stopsByStart = new Map();
  let detector = EMPTY_STOP_DETECTOR;
  for (const position of trail) {
    detector = advanceStopDetector(detector, position);
    const { lat, lng, startedAt, endedAt } = detector.cluster;
    if (endedAt - startedAt >= MIN_STOP_MS) stopsByStart.set(startedAt, { lat, lng, startedAt, endedAt });
  }
  return [...stopsByStart.values()];
}

function findNearestWithinSiteRadius(location, candidates) {
  return findMinimum(
    candidates.filter((candidate) => isNearSite(location, candidate)),
    (candidate) => getDistanceKm(location, candidate),
  );
}

/** The job's site or the usual stop that explains a stop at `location`. Both are null for an unexpected stop. */
export function classifyStop(location, job, usualStops) {
  const site = findNearestWithinSiteRadius(location, [job.loading, job.offloading]);
  if (site) return { site: site === job.loading ? 'loading' : 'offloading', usualStop: null };
  return { site: null, usualStop: findNearestWithinSiteRadius(location, usualStops) ?? null };
}
