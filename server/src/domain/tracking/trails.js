import { getPathLengthKm } from '../geography/geometry.js';
import { omitOutliers } from './outliers.js';
import { encodeSimplifiedPolyline } from './simplifiedPolyline.js';
import { sumValues } from './statistics.js';
import { getDurationMs, listStops } from './stops.js';

/** Splits positions, oldest first, at each change of driver, so that two drivers' trails are never joined. */
export function splitTrails(positions) {
  const runs = [];
  for (const [index, position] of positions.entries()) {
    if (position.driverId !== positions[index - 1]?.driverId) runs.push([]);
    runs.at(-1).push(position);
  }
  return runs.map(omitOutliers).filter((trail) => trail.length > 0);
}

/** Leaves out the positions inside a stop, whose scatter would add to the line and its length. */
function omitStopPositions(trail, stops) {
  return trail.filter(({ at }) => !stops.some(({ startedAt, endedAt }) => at > startedAt && at < endedAt));
}

/**
 * All that is shown of a trail, and all that is retained of it. Instants are epoch milliseconds.
 * @param {number} [lineStartTime] Limits `polyline` to the positions since then.
 */
export function summarizeTrail(trail, lineStartTime = 0) {
  const stops = listStops(trail);
  return {
    polyline: encodeSimplifiedPolyline(trail.filter(({ at }) => at >= lineStartTime)),
    distanceKm: getPathLengthKm(omitStopPositions(trail, stops)),
    startedAt: trail[0].at,
    endedAt: trail.at(-1).at,
    stops,
  };
}

/** The contract's `TripTotals`. */
export function getTripTotals(trailSummaries) {
  const durationMs = sumValues(trailSummaries.map(getDurationMs));
  const stoppedMs = sumValues(trailSummaries.flatMap(({ stops }) => stops).map(getDurationMs));
  return {
    distanceKm: Number(sumValues(trailSummaries.map(({ distanceKm }) => distanceKm)).toFixed(1)),
    movingSeconds: Math.round((durationMs - stoppedMs) / 1000),
    stoppedSeconds: Math.round(stoppedMs / 1000),
  };
}
