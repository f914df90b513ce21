import { getLaneRemainingMs, getRestMs, locateOnLane, MIN_ESTABLISHED_TRIP_COUNT } from './laneProgress.js';
import {
  getRemainingDistanceKm,
  isNearSite,
  NEXT_SITE_BY_STATUS,
  ROUTE_REFRESH_INTERVAL_MS,
} from './routes.js';
import { summarizeSpeedWindow } from './speedWindow.js';
import { advanceTrack, getMarkerPosition, isVehicleMoving } from './track.js';

const MIN_SPEED_KMH = 20;
const HOUR_MS = 60 * 60 * 1000;
// Outlasts the refresh interval, the wait for the next run of the route task, and that run.
const PROVIDER_ETA_LIFETIME_MS = ROUTE_REFRESH_INTERVAL_MS + 3 * 60 * 1000;

const NO_ESTIMATE = {
  etaSource: null,
  remainingKm: null,
  etaAt: null,
  etaEarliestAt: null,
  etaLatestAt: null,
  etaBeforeStopAt: null,
  isMoving: false,
};

function estimateFromLane({ job, track, laneModel }, position) {
  const distanceKm = track.laneDistanceKm;
  if (distanceKm === null) return null;

  // The wait for loading is no part of the leg.
  const legStartTime = isNearSite(position, job.loading) ? job.statusChangedAt : 0;
  const startTime = Math.max(position.at, legStartTime);
  const restMs = getRestMs(track, legStartTime);
  const getArrivalTime = (quantile) =>
    startTime + getLaneRemainingMs(laneModel, quantile, distanceKm, restMs);
  const hasRange = laneModel.tripCount >= MIN_ESTABLISHED_TRIP_COUNT;
  return {
    etaSource: 'lane',
    remainingKm: laneModel.line.distancesKm.at(-1) - distanceKm,
    etaAt: getArrivalTime('median'),
    etaEarliestAt: hasRange ? getArrivalTime('earliest') : null,
    etaLatestAt: hasRange ? getArrivalTime('latest') : null,
    etaBeforeStopAt: startTime - restMs + getLaneRemainingMs(laneModel, 'median', distanceKm, 0),
    isMoving: isVehicleMoving(track),
  };
}

function estimateFromProvider({ job, route, track }, position, currentTime) {
  if (route?.legSite !== NEXT_SITE_BY_STATUS[job.status]) return null;
  if (currentTime - route.fetchedAt >= PROVIDER_ETA_LIFETIME_MS) return null;

  const durationMs = route.legDurationSeconds * 1000;
  const stopStartTime = Math.max(position.at - getRestMs(track, job.statusChangedAt), job.statusChangedAt);
  return {
    etaSource: 'provider',
    remainingKm: getRemainingDistanceKm(job, route, position),
    etaAt: route.fetchedAt + durationMs,
    etaBeforeStopAt: Math.min(route.fetchedAt, stopStartTime) + durationMs,
    isMoving: isVehicleMoving(track),
  };
}

function getDrivingMs(distanceKm, averageSpeedKmh) {
  return (distanceKm / Math.max(averageSpeedKmh, MIN_SPEED_KMH)) * HOUR_MS;
}

/** A stop lowers the average speed for 15 minutes, and `isMoving` is false for all that time. */
function estimateFromFormula({ job, route, track }, position, startTime) {
  const { lastDriving } = track;
  const { averageSpeedKmh } = summarizeSpeedWindow(track.speedWindow, position.speedKmh ?? track.speedKmh);
  const remainingKm = getRemainingDistanceKm(job, route, position);
  const isMoving = lastDriving?.at === position.at;
  const estimate = {
    etaSource: 'formula',
    remainingKm,
    etaAt: startTime + getDrivingMs(remainingKm, averageSpeedKmh),
    isMoving,
  };
  if (isMoving || !lastDriving) return estimate;

  const drivingMs = getDrivingMs(
    getRemainingDistanceKm(job, route, lastDriving),
    lastDriving.averageSpeedKmh,
  );
  return { ...estimate, etaBeforeStopAt: lastDriving.at + drivingMs };
}

/**
 * Estimates the arrival at the job's next site, with instants in epoch milliseconds. While `isMoving` is false,
 * `etaBeforeStopAt` decides whether the job is late, so that a stop neither sets nor clears that.
 * @param {{ job: object, track: object, laneModel: object | null, route: object | null }} tracking
 */
function estimateArrival(tracking, currentTime) {
  const { job, track } = tracking;
  const position = getMarkerPosition(track);
  if (!position || !NEXT_SITE_BY_STATUS[job.status]) return NO_ESTIMATE;

  const startTime = Math.max(position.at, job.statusChangedAt);
  const estimate =
    estimateFromLane(tracking, position) ??
    estimateFromProvider(tracking, position, currentTime) ??
    estimateFromFormula(tracking, position, startTime);
  return {
    ...NO_ESTIMATE,
    ...estimate,
    remainingKm: Number(Math.max(estimate.remainingKm, 0).toFixed(2)),
    isMoving: estimate.isMoving && !position.isApproximate,
  };
}

/** Returns `tracking` after `positions`, which are oldest first and may be empty, with a new `estimate`. */
export function advanceTracking(tracking, positions, currentTime) {
  const { job, laneModel } = tracking;
  const track = locateOnLane(advanceTrack(tracking.track, positions), laneModel, positions);
  // The approach to a site says nothing about the leg after it.
  if (!NEXT_SITE_BY_STATUS[job.status]) track.lastDriving = null;

  const advancedTracking = { ...tracking, track };
  return { ...advancedTracking, estimate: estimateArrival(advancedTracking, currentTime) };
}
