import { getDistanceKm } from '../geography/geometry.js';
import { MAX_LANE_OFFSET_KM, SAMPLE_INTERVAL_KM } from './lanes.js';
import { matchToLine } from './lineMatching.js';
import { omitOutliers } from './outliers.js';
import { sumValues } from './statistics.js';
import { getMarkerPosition } from './track.js';

/** A usual range, and a verdict that a vehicle is off its route, need this many trips. */
export const MIN_ESTABLISHED_TRIP_COUNT = 3;
const NOMINAL_SECONDS_PER_KM = 60;
// A rest within this distance may be the stop that the samples around the vehicle include.
const REST_CREDIT_RADIUS_KM = 2 * SAMPLE_INTERVAL_KM;

function isOffRoute({ line, otherLines, tripCount }, position) {
  return (
    tripCount >= MIN_ESTABLISHED_TRIP_COUNT &&
    [line, ...otherLines].every((tripLine) => matchToLine(tripLine, position).offsetKm > MAX_LANE_OFFSET_KM)
  );
}

function getOffRouteSince(track, laneModel, newPositions) {
  const { lastAccepted } = track.filter;
  if (!isOffRoute(laneModel, lastAccepted)) return null;

  const trail = [...omitOutliers(newPositions).filter(({ at }) => at < lastAccepted.at), lastAccepted];
  const lastOnRouteIndex = trail.findLastIndex((position) => !isOffRoute(laneModel, position));
  if (lastOnRouteIndex >= 0) return trail[lastOnRouteIndex + 1].at;
  return track.offRouteSince ?? trail[0].at;
}

/**
 * Sets the `laneDistanceKm` and `offRouteSince` of a track that has been advanced by `newPositions`.
 * `laneDistanceKm` is null unless the vehicle is on the lane's line.
 */
export function locateOnLane(track, laneModel, newPositions) {
  const position = getMarkerPosition(track);
  if (!laneModel || !position) return { ...track, laneDistanceKm: null, offRouteSince: null };

  const { distanceKm, offsetKm } = matchToLine(laneModel.line, position, track.laneDistanceKm);
  const isOnLine = offsetKm <= MAX_LANE_OFFSET_KM;
  const laneDistanceKm = isOnLine ? distanceKm : null;
  // A coarse position neither starts nor ends a detour.
  if (position.isApproximate) return { ...track, laneDistanceKm };

  const offRouteSince = isOnLine ? null : getOffRouteSince(track, laneModel, newPositions);
  return { ...track, laneDistanceKm, offRouteSince };
}

/** For how long the vehicle has stood at or near its current location since `startTime`. */
export function getRestMs({ stopDetector: { cluster, lastRest } }, startTime) {
  const isLastRestNear = lastRest && getDistanceKm(lastRest, cluster) <= REST_CREDIT_RADIUS_KM;
  const rests = [cluster, isLastRestNear && lastRest].filter(Boolean);
  return sumValues(
    rests.map(({ startedAt, endedAt }) => Math.max(endedAt - Math.max(startedAt, startTime), 0)),
  );
}

/**
 * The remaining time at `distanceKm` along the line. Where earlier trips stopped, it is longer on arrival than on
 * departure, and `restMs` counts against the difference. So the ETA holds still during a usual stop.
 * @param {'earliest' | 'median' | 'latest'} quantile
 */
export function getLaneRemainingMs({ line, remainingSeconds }, quantile, distanceKm, restMs) {
  const samples = remainingSeconds[quantile];
  const nearestIndex = Math.round(distanceKm / SAMPLE_INTERVAL_KM);
  const [arrivalMs, departureMs] = [
    Math.max(nearestIndex - 1, 0),
    Math.min(nearestIndex + 1, samples.length - 1),
  ].map((index) => {
    const sampleDistanceKm = Math.min(index * SAMPLE_INTERVAL_KM, line.distancesKm.at(-1));
    return (samples[index] + (sampleDistanceKm - distanceKm) * NOMINAL_SECONDS_PER_KM) * 1000;
  });
  return Math.max(arrivalMs - restMs, departureMs);
}
