import { getDistanceKm } from '../geography/geometry.js';

const HOUR_MS = 60 * 60 * 1000;
/** Faster movement is a GPS error. */
export const MAX_VEHICLE_SPEED_KMH = 160;
export const MAX_ACCURACY_M = 200;
const MIN_JUMP_KM = 2;
/** This many consecutive positions that agree with each other overrule an earlier one. */
export const OVERRULING_POSITION_COUNT = 3;

export const EMPTY_OUTLIER_FILTER = { lastAccepted: null, candidates: [] };

/** The speed that covers the distance between two positions in the time between them. */
export function deriveSpeedKmh(position, otherPosition) {
  return getDistanceKm(position, otherPosition) / (Math.abs(otherPosition.at - position.at) / HOUR_MS);
}

export function isCoarse({ accuracyM }) {
  return accuracyM > MAX_ACCURACY_M;
}

export function canReach(position, otherPosition) {
  return (
    getDistanceKm(position, otherPosition) <= MIN_JUMP_KM ||
    deriveSpeedKmh(position, otherPosition) <= MAX_VEHICLE_SPEED_KMH
  );
}

/**
 * The outlier rule, for the next position in time order. `accepted` is empty for an outlier. With `hasOverruled`, it
 * holds all the positions that have overruled `filter.lastAccepted`.
 * @returns {{ filter: object, accepted: object[], hasOverruled?: boolean }}
 */
export function applyOutlierRule(filter, position) {
  if (isCoarse(position)) return { filter, accepted: [] };

  const acceptingFilter = { lastAccepted: position, candidates: [] };
  if (!filter.lastAccepted || canReach(filter.lastAccepted, position)) {
    return { filter: acceptingFilter, accepted: [position] };
  }

  const lastCandidate = filter.candidates.at(-1);
  const candidates =
    lastCandidate && canReach(lastCandidate, position) ? [...filter.candidates, position] : [position];
  if (candidates.length < OVERRULING_POSITION_COUNT) {
    return { filter: { ...filter, candidates }, accepted: [] };
  }
  return { filter: acceptingFilter, accepted: candidates, hasOverruled: true };
}

/** The accepted positions, with a new run wherever some have overruled an earlier one. */
function listAcceptedRuns(positions) {
  const runs = [];
  let filter = EMPTY_OUTLIER_FILTER;
  for (const position of positions) {
    const result = applyOutlierRule(filter, position);
    filter = result.filter;
    if (result.hasOverruled || runs.length === 0) runs.push([]);
    runs.at(-1).push(...result.accepted);
  }
  return runs;
}

/** Applies the outlier rule to `positions`, oldest first. Overruled positions go too, unless they are the majority. */
export function omitOutliers(positions) {
  return listAcceptedRuns(positions).reduce((trail, run) => {
    const keptCount = trail.findLastIndex((position) => canReach(position, run[0])) + 1;
    const isMinority = trail.length - keptCount <= run.length;
    return (isMinority ? trail.slice(0, keptCount) : trail).concat(run);
  }, []);
}
