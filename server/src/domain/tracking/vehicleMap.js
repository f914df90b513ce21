import { getEnclosingBounds } from '../geography/bounds.js';
import { sumValues } from './statistics.js';

/** A fleet of up to this size is sent whole, so that moving the map needs no request. */
export const MAX_COMPLETE_VEHICLE_COUNT = 250;
/** Up to this many vehicles in view are sent one by one. */
export const MAX_UNCLUSTERED_VEHICLE_COUNT = 150;
const MAX_CELL_COUNT_PER_SIDE = 11;
const MIN_CELL_DEGREES = 0.0001;

/** One of a fixed series of sizes, so that the cells stay in place while the map is dragged. */
export function getCellDegrees({ west, south, east, north }) {
  const exactDegrees = Math.max(
    (east - west) / MAX_CELL_COUNT_PER_SIDE,
    (north - south) / MAX_CELL_COUNT_PER_SIDE,
    MIN_CELL_DEGREES,
  );
  return 2 ** (Math.ceil(2 * Math.log2(exactDegrees)) / 2);
}

function toCluster({ meanLat, meanLng, counts, bounds }) {
  return {
    lat: Number(meanLat.toFixed(5)),
    lng: Number(meanLng.toFixed(5)),
    count: counts.all,
    hasIssue: counts.issue > 0,
    bounds,
  };
}

/** From the rows of `selectVehicleGroups`: the fleet's totals, its clusters, and the `driverIds` to send one by one. */
export function summarizeVehicleGroups(groups) {
  const counts = { all: 0 };
  for (const [name, count] of groups.flatMap((group) => Object.entries(group.counts))) {
    counts[name] = (counts[name] ?? 0) + count;
  }
  const matchingGroups = groups.filter(({ isMatch }) => isMatch);
  const corners = matchingGroups
    .filter(({ locatedCount }) => locatedCount > 0)
    .flatMap(({ bounds: { west, south, east, north } }) => [
      [west, south],
      [east, north],
    ]);

  return {
    isComplete: counts.all <= MAX_COMPLETE_VEHICLE_COUNT,
    counts,
    unlocatedCount: sumValues(matchingGroups.map((group) => group.counts.all - group.locatedCount)),
    bounds: corners.length > 0 ? getEnclosingBounds(corners) : null,
    clusters: groups.filter(({ rowIndex, driverIds }) => rowIndex !== null && !driverIds).map(toCluster),
    driverIds: groups.flatMap(({ driverIds }) => driverIds ?? []),
  };
}
