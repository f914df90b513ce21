import {
  applyOutlierRule,
  deriveSpeedKmh,
  EMPTY_OUTLIER_FILTER,
  isCoarse,
  MAX_VEHICLE_SPEED_KMH,
  OVERRULING_POSITION_COUNT,
} from './outliers.js';
import {
  advanceSpeedWindow,
  MIN_MOVING_SPEED_KMH,
  SPEED_WINDOW_MS,
  summarizeSpeedWindow,
} from './speedWindow.js';
import { advanceStopDetector, EMPTY_STOP_DETECTOR, getDurationMs, MIN_REST_MS } from './stops.js';

const APPROXIMATE_POSITION_DELAY_MS = 5 * 60 * 1000;

/**
 * A track is what the live state needs to know of a vehicle's positions so far. It is stored as JSON, with instants in
 * epoch milliseconds, and advanced by each new position.
 */
export const EMPTY_TRACK = {
  // Of the newest position, which may be an outlier.
  latestAt: 0,
  filter: EMPTY_OUTLIER_FILTER,
  // `{ count, position }` of the coarse positions since the last precise one.
  coarseRun: null,
  speedKmh: 0,
  speedWindow: [],
  stopDetector: EMPTY_STOP_DETECTOR,
  // `{ lat, lng, at, averageSpeedKmh }` of the last position at which no stop lowered the average.
  lastDriving: null,
  // The session of the phone in the vehicle, and that of another phone that has reported from elsewhere.
  sessionId: null,
  ignoredSessionId: null,
  laneDistanceKm: null,
  offRouteSince: null,
};

export function isVehicleMoving({ speedKmh, stopDetector }) {
  return speedKmh >= MIN_MOVING_SPEED_KMH && getDurationMs(stopDetector.cluster) < MIN_REST_MS;
}

function applyMovement(track, previousPosition, position) {
  const measuredSpeedKmh =
    position.speedKmh ?? (previousPosition ? deriveSpeedKmh(previousPosition, position) : 0);
  const speedKmh = measuredSpeedKmh <= MAX_VEHICLE_SPEED_KMH ? measuredSpeedKmh : track.speedKmh;
  const { lat, lng, at } = position;
  const speedWindow = previousPosition
    ? advanceSpeedWindow(track.speedWindow, at - previousPosition.at, speedKmh)
    : [];
  const stopDetector = advanceStopDetector(track.stopDetector, position);

  const { averageSpeedKmh, stationaryMs } = summarizeSpeedWindow(speedWindow, speedKmh);
  const isDriving = isVehicleMoving({ speedKmh, stopDetector }) && stationaryMs < MIN_REST_MS;
  const lastDriving = isDriving ? { lat, lng, at, averageSpeedKmh } : track.lastDriving;
  return { ...track, speedKmh, speedWindow, stopDetector, lastDriving };
}

function applyPosition(track, position) {
  if (position.at <= track.latestAt) return track;

  const { filter, accepted, hasOverruled } = applyOutlierRule(track.filter, position);
  const coarseRun = isCoarse(position) ? { count: (track.coarseRun?.count ?? 0) + 1, position } : null;
  let nextTrack = { ...track, latestAt: position.at, filter, coarseRun };
  let previousPosition = hasOverruled ? null : track.filter.lastAccepted;
  if (hasOverruled) nextTrack.lastDriving = null;

  for (const acceptedPosition of accepted) {
    nextTrack = applyMovement(nextTrack, previousPosition, acceptedPosition);
    previousPosition = acceptedPosition;
  }
  return nextTrack;
}

/** `positions` are oldest first. Those that are not newer than the track have no effect. */
export function advanceTrack(track, positions) {
  return positions.reduce(applyPosition, track);
}

/** A position that arrives late changes the track only when it was captured after this time. */
export function getTrackHorizon({ latestAt, stopDetector, offRouteSince }) {
  return Math.min(stopDetector.cluster?.startedAt ?? latestAt, offRouteSince ?? latestAt) - SPEED_WINDOW_MS;
}

/** Keeps only what the positions since the horizon cannot restore. */
export function resetTrack({ lastDriving, sessionId, ignoredSessionId }) {
  return { ...EMPTY_TRACK, lastDriving, sessionId, ignoredSessionId };
}

/** The last accepted position or, from a phone that sends only coarse ones, the last of those. Null without any. */
export function getMarkerPosition({ filter: { lastAccepted }, coarseRun }) {
  if (!coarseRun) return lastAccepted;
  const hasOnlyCoarsePositions =
    !lastAccepted ||
    (coarseRun.count >= OVERRULING_POSITION_COUNT &&
      coarseRun.position.at - lastAccepted.at >= APPROXIMATE_POSITION_DELAY_MS);
  return hasOnlyCoarsePositions ? { ...coarseRun.position, isApproximate: true } : lastAccepted;
}
