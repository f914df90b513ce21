import { getDistanceKm } from '../geography/geometry.js';

const HOUR_MS = 60 * 60 * 1000;
/** Faster movement is a GPS error. */
export const MAX_VEHICLE_SPEED_KMH = 160;

/** The speed that covers the distance between two positions in the time between them. */
export function deriveSpeedKmh(position, laterPosition) {
  return getDistanceKm(position, laterPosition) / ((laterPosition.at - position.at) / HOUR_MS);
}

function canReach(position, laterPosition) {
  return deriveSpeedKmh(position, laterPosition) <= MAX_VEHICLE_SPEED_KMH;
}

function isOutlier(previous, position, next) {
  if (!previous || !next) return false;
  return !canReach(previous, position) && !canReach(position, next) && canReach(previous, next);
}

/** Omits each single position that jumps away from the track and back. `positions` are oldest first. */
export function omitOutliers(positions) {
  return positions.filter(
    (position, index) => !isOutlier(positions[index - 1], position, positions[index + 1]),
  );
}
