// Other transporters and their customers see a lane's line, so it must not lead to a driver's home or other stop.
import { getDistanceKm } from '../geography/geometry.js';
import { isNearSite } from './routes.js';
import { findMinimum } from './statistics.js';
import { advanceStopDetector, EMPTY_STOP_DETECTOR } from './stops.js';

// A section is a detour when it is this many times as long as its direct line. A right-angled bend has 1.41.
const MIN_DETOUR_FACTOR = 1.5;
// A longer direct line would replace a curve of the road itself.
const MAX_SHORTCUT_KM = 20;
// Limits the number of vertex pairs that are compared.
const MAX_SIDE_TRIP_KM = 150;

/** The locations at which the vehicle stood for MIN_REST_MS before it drove on. */
function listRests(leg) {
  const restsByStart = new Map();
  let detector = EMPTY_STOP_DETECTOR;
  for (const position of leg) {
    detector = advanceStopDetector(detector, position);
    if (detector.lastRest) restsByStart.set(detector.lastRest.startedAt, detector.lastRest);
  }
  return [...restsByStart.values()];
}

/** The vertices from `originIndex` in the direction of `step`, each with its `index` and `pathKm` from the origin. */
function listVerticesFrom(line, originIndex, step) {
  const vertices = [];
  let pathKm = 0;
  for (let index = originIndex + step; line[index] && pathKm <= MAX_SIDE_TRIP_KM; index += step) {
    pathKm += getDistanceKm(line[index - step], line[index]);
    vertices.push({ ...line[index], index, pathKm });
  }
  return vertices;
}

/** Replaces the detour that leads to `stop`, if there is one, with the direct line between its ends. */
function removeDetour(line, stop) {
  const stopIndex = line.indexOf(findMinimum(line, (vertex) => getDistanceKm(vertex, stop)));
  const laterVertices = listVerticesFrom(line, stopIndex, 1);
  let shortcut = null;

  for (const start of listVerticesFrom(line, stopIndex, -1)) {
    let minPathKm = 0;
    for (const end of laterVertices) {
      if (end.pathKm < minPathKm) continue;
      const directKm = getDistanceKm(start, end);
      // No vertex before `minPathKm` can be within MAX_SHORTCUT_KM of `start`.
      minPathKm = end.pathKm + directKm - MAX_SHORTCUT_KM;
      const excessKm = start.pathKm + end.pathKm - directKm * MIN_DETOUR_FACTOR;
      if (directKm <= MAX_SHORTCUT_KM && excessKm > (shortcut?.excessKm ?? 0)) {
        shortcut = { startIndex: start.index, endIndex: end.index, excessKm };
      }
    }
  }
  return shortcut ? [...line.slice(0, shortcut.startIndex + 1), ...line.slice(shortcut.endIndex)] : line;
}

/**
 * `line` without its detours to locations where the vehicle stood, other than the job's sites.
 * @param {{ lat: number, lng: number }[]} line The simplified line of `leg`.
 * @param {object[]} leg The positions of the loaded leg.
 */
export function buildSharedLine(line, leg, { loading, offloading }) {
  const stops = [...listRests(leg), leg.at(-1)].filter(
    (stop) => !isNearSite(stop, loading) && !isNearSite(stop, offloading),
  );
  const completeLine = isNearSite(leg.at(-1), offloading) ? line : [...line, offloading];
  return stops.reduce(removeDetour, completeLine);
}
