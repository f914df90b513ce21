import { getDistanceKm } from '../geography/geometry.js';
import { NO_SIGNAL_TIMEOUT_MS } from './alerts.js';
import { classifyStop } from './stops.js';

// A driver who records both steps at the loading site within less time has recorded them afterwards.
const MIN_LOADING_MS = 10 * 60 * 1000;
// Exceeds the length of a queue, and the error of a pin that was set at the nearest town.
const MAX_WAITING_DISTANCE_KM = 25;

/** Steps can arrive before the positions that precede them. No step is dated before `createdAt`. */
function isObservedBeforeLoading({ cluster, createdAt, loadedAt }) {
  return cluster.endedAt >= createdAt && loadedAt - cluster.endedAt > NO_SIGNAL_TIMEOUT_MS;
}

/** The stop during which the vehicle was loaded is at the loading site, wherever the site's pin is. */
function isLoadingStop({ cluster, loadingStartedAt, loadedAt }) {
  return loadedAt - Math.max(cluster.startedAt, loadingStartedAt) >= MIN_LOADING_MS;
}

function isExpectedStop(condition, usualStops) {
  const { site, usualStop } = classifyStop(condition.cluster, condition, usualStops);
  return Boolean(site || usualStop) || isLoadingStop(condition);
}

/** A driver may leave a site without recording the next step. */
function hasLeftSite({ cluster, status, loading, offloading, startedAt }) {
  if (!cluster || cluster.endedAt <= startedAt) return false;
  return getDistanceKm(cluster, status === 'at_loading' ? loading : offloading) > MAX_WAITING_DISTANCE_KM;
}

/**
 * @param {object} condition A row of `listDueAlerts`.
 * @param {object[]} usualStops Those of the job's organisation.
 */
export function isAlertRequired(condition, usualStops) {
  if (condition.kind === 'long_wait') return !hasLeftSite(condition);
  if (isObservedBeforeLoading(condition)) return false;
  return condition.kind === 'off_route' || !isExpectedStop(condition, usualStops);
}

/** True when two jobs on one vehicle report the same stop or detour. A wait belongs to one job's site. */
export function isSameOccurrence(alert, otherAlert) {
  return (
    alert.kind !== 'long_wait' &&
    alert.kind === otherAlert.kind &&
    alert.job.driverId === otherAlert.job.driverId &&
    alert.startedAt <= otherAlert.dueAt &&
    otherAlert.startedAt <= alert.dueAt
  );
}
