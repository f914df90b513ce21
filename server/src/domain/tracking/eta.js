import { deriveSpeedKmh, MAX_VEHICLE_SPEED_KMH } from './movement.js';
import { getRemainingDistanceKm, NEXT_SITE_BY_STATUS, ROUTE_REFRESH_INTERVAL_MS } from './routes.js';

export const SPEED_WINDOW_MS = 15 * 60 * 1000;
const MIN_SPEED_KMH = 20;
const MIN_MOVING_SPEED_KMH = 5;
const MIN_REST_STOP_MS = 2 * 60 * 1000;
const HOUR_MS = 60 * 60 * 1000;

const NO_ESTIMATE = { remainingKm: null, etaAt: null, isMoving: false };

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The duration and speed between consecutive positions, except where no vehicle could have that speed. */
function listIntervals(positions) {
  return positions
    .slice(1)
    .map((position, index) => ({
      durationMs: position.at - positions[index].at,
      speedKmh: position.speedKmh ?? deriveSpeedKmh(positions[index], position),
    }))
    .filter(({ durationMs, speedKmh }) => durationMs > 0 && speedKmh <= MAX_VEHICLE_SPEED_KMH);
}

/**
 * The average is weighted by time, because a fast vehicle reports more often than a parked one. `isMoving`
 * is false for as long as a rest stop lowers the average, so that the stop alone makes no job late.
 */
function summarizeMotion(positions) {
  const intervals = listIntervals(positions);
  const currentSpeedKmh = (intervals.at(-1) ?? positions.at(-1))?.speedKmh ?? 0;
  const totalMs = sumValues(intervals.map(({ durationMs }) => durationMs));
  const weightedSpeedSum = sumValues(intervals.map(({ durationMs, speedKmh }) => durationMs * speedKmh));
  const stops = intervals.filter(({ speedKmh }) => speedKmh < MIN_MOVING_SPEED_KMH);
  const stoppedMs = sumValues(stops.map(({ durationMs }) => durationMs));

  return {
    averageSpeedKmh: totalMs > 0 ? weightedSpeedSum / totalMs : currentSpeedKmh,
    isMoving: currentSpeedKmh >= MIN_MOVING_SPEED_KMH && stoppedMs < MIN_REST_STOP_MS,
  };
}

function getProviderEta(job, route, currentTime) {
  if (route?.legSite !== NEXT_SITE_BY_STATUS[job.status]) return null;
  if (currentTime - route.fetchedAt >= ROUTE_REFRESH_INTERVAL_MS) return null;
  return new Date(route.fetchedAt + route.legDurationSeconds * 1000);
}

/**
 * Estimates the arrival at the job's next site.
 * @param {{ job: object, route: object | null, lastPosition: object | null, recentPositions: object[] }} tracking
 *   `recentPositions` may be in any order.
 */
export function estimateArrival({ job, route, lastPosition, recentPositions }, currentTime) {
  if (!lastPosition || !NEXT_SITE_BY_STATUS[job.status]) return NO_ESTIMATE;

  const startTimeMs = Math.max(lastPosition.at, job.statusChangedAt);
  const { averageSpeedKmh, isMoving } = summarizeMotion(
    recentPositions
      .filter(({ at }) => startTimeMs - at <= SPEED_WINDOW_MS)
      .sort((first, second) => first.at - second.at),
  );
  const remainingKm = getRemainingDistanceKm(job, route, lastPosition);
  const remainingMs = (remainingKm / Math.max(averageSpeedKmh, MIN_SPEED_KMH)) * HOUR_MS;

  return {
    remainingKm: Number(remainingKm.toFixed(2)),
    etaAt: getProviderEta(job, route, currentTime) ?? new Date(startTimeMs + remainingMs),
    isMoving,
  };
}
