import { getCurrentSiteField, getJobSegment, isAtSite } from '../domain/jobs';
import { DUE_SITE_BY_STATUS, NO_SIGNAL_TIMEOUT_MS, ROAD_DISTANCE_FACTOR } from '../domain/tracking';
import { getDistanceM } from '../utils/geography';

// These functions keep the API's tracking fields of a job or a vehicle current between two requests.

const MAX_SERVER_LAG_MS = 2 * 60 * 1000;
const MAX_SERVER_LAG_M = 1000;
const MAX_ESTIMATE_AGE_MS = 4 * 60 * 1000;

function getPositionTimeMs(position) {
  return position ? Date.parse(position.at) : 0;
}

/** Applies an item of `positions:updated`, unless `record` is newer or has another driver. */
export function applyPositionUpdate(record, update) {
  const isNewer =
    update?.trackVersion > record.trackVersion ||
    getPositionTimeMs(update?.lastPosition) > getPositionTimeMs(record.lastPosition);
  if (!isNewer || update.driverId !== record.driverId) return record;

  const { jobId, driverId, status, lastPosition, isPositionApproximate, noSignalSince, ...estimate } = update;
  // With another status, the estimate may be to another site.
  return {
    ...record,
    lastPosition,
    isPositionApproximate,
    noSignalSince,
    ...(status === record.status && estimate),
  };
}

/** A vehicle is also late when another job of its driver is. */
export function applyVehicleUpdate(vehicle, update) {
  const liveVehicle = applyPositionUpdate(vehicle, update);
  return vehicle.otherJobs.some(({ isLate }) => isLate) ? { ...liveVehicle, isLate: true } : liveVehicle;
}

/** A job with no position counts from its last change. */
export function getSilenceMs(record, currentTimeMs) {
  return currentTimeMs - Date.parse(record.lastPosition?.at ?? record.updatedAt);
}

/** Sets `etaOutdatedSince`, the time of the position that the ETA came from, once positions have stopped. */
export function applyEstimateAge(job, currentTimeMs) {
  const isOutdated = job.etaAt && job.lastPosition && getSilenceMs(job, currentTimeMs) > MAX_ESTIMATE_AGE_MS;
  return isOutdated ? { ...job, etaOutdatedSince: job.lastPosition.at } : job;
}

/** Sets `noSignalSince` once the timeout has passed. */
export function applySignalTimeout(record, currentTimeMs) {
  if (record.noSignalSince || record.isAwaitingTakeover || getJobSegment(record) !== 'in_progress') {
    return record;
  }
  const lastSignalAt = record.lastPosition?.at ?? record.updatedAt;
  const hasTimedOut = getSilenceMs(record, currentTimeMs) >= NO_SIGNAL_TIMEOUT_MS;
  return hasTimedOut ? { ...record, noSignalSince: lastSignalAt } : record;
}

/** Sets `isLate` once the window of the next site has ended. */
export function applyWindowEnd(job, currentTimeMs) {
  const hasWindowEnded = Date.parse(job[DUE_SITE_BY_STATUS[job.status]]?.windowEnd) < currentTimeMs;
  return hasWindowEnded ? { ...job, isLate: true } : job;
}

/** The API's estimate predates a queued step, so it may be to the previous site. */
export function discardOutdatedEstimate(job) {
  const hasQueuedStep = job.events?.some((event) => event.queueItem);
  return hasQueuedStep
    ? { ...job, etaAt: null, remainingKm: null, isLate: false, precedingJobRef: null }
    : job;
}

/** Continues from the API's `remainingKm`, which is from `job.lastPosition`, and reaches zero at the site. */
function estimateRemainingKm(job, position) {
  const site = job[getCurrentSiteField(job)];
  const directKm = getDistanceM(position, site) / 1000;
  if (!job.lastPosition || !Number.isFinite(job.remainingKm)) return directKm * ROAD_DISTANCE_FACTOR;

  const lastDirectKm = getDistanceM(job.lastPosition, site) / 1000;
  if (directKm < lastDirectKm) return job.remainingKm * (directKm / lastDirectKm);
  // The ratio has no upper bound when `job.lastPosition` is near the site.
  return job.remainingKm + (directKm - lastDirectKm) * ROAD_DISTANCE_FACTOR;
}

/**
 * Applies the driver's own GPS position. While the API is not receiving it, the distance is estimated on the phone,
 * and `etaOutdatedSince` is the time of the position that the ETA came from.
 */
export function applyOwnPosition(job, position) {
  const lagMs = getPositionTimeMs(position) - getPositionTimeMs(job.lastPosition);
  if (!position || lagMs < 0 || getJobSegment(job) !== 'in_progress') return job;

  const isEstimateCurrent =
    job.etaAt && lagMs <= MAX_SERVER_LAG_MS && getDistanceM(job.lastPosition, position) <= MAX_SERVER_LAG_M;
  if (isAtSite(job) || isEstimateCurrent) return { ...job, lastPosition: position };

  return {
    ...job,
    lastPosition: position,
    remainingKm: estimateRemainingKm(job, position),
    etaOutdatedSince: job.etaAt ? job.lastPosition.at : null,
  };
}
