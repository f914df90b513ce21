import { getDistanceKm } from '../geography/geometry.js';
import { simplifyLocations } from './simplifiedPolyline.js';
import { interpolateValue } from './statistics.js';

const KM_PER_DEGREE = 111.195;
// About 100 m.
const TOLERANCE_DEGREES = 0.0009;
// Where a line passes a location twice, these prefer the pass that continues from the previous match.
const FORWARD_PENALTY_FACTOR = 0.1;
const BACKWARD_PENALTY_FACTOR = 0.5;
const MAX_PENALTY_KM = 0.5;

/** Simplifies `locations` to a line for `matchToLine`: `{ lats, lngs, distancesKm }`, with an entry for each vertex. */
export function buildMatchingLine(locations) {
  const vertices = simplifyLocations(locations, TOLERANCE_DEGREES);
  const distancesKm = [0];
  for (const [index, vertex] of vertices.slice(1).entries()) {
    distancesKm.push(Number((distancesKm[index] + getDistanceKm(vertices[index], vertex)).toFixed(3)));
  }
  return { lats: vertices.map(({ lat }) => lat), lngs: vertices.map(({ lng }) => lng), distancesKm };
}

function getPenaltyKm(progressKm) {
  const factor = progressKm >= 0 ? FORWARD_PENALTY_FACTOR : BACKWARD_PENALTY_FACTOR;
  return Math.min(Math.abs(progressKm) * factor, MAX_PENALTY_KM);
}

/**
 * Projects a location onto `line`, in a plane that is centred on the location. This runs for every position request,
 * where Turf's spherical `nearestPointOnLine` would cost more than the rest of the request.
 * @returns {{ distanceKm: number, offsetKm: number }} The distances along the line and from it.
 */
export function matchToLine({ lats, lngs, distancesKm }, { lat, lng }, previousDistanceKm = null) {
  const kmPerLngDegree = KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const match = { distanceKm: 0, offsetKm: Infinity };
  let lowestCostKm = Infinity;

  for (let index = 1; index < lats.length; index += 1) {
    const startX = (lngs[index - 1] - lng) * kmPerLngDegree;
    const startY = (lats[index - 1] - lat) * KM_PER_DEGREE;
    const deltaX = (lngs[index] - lngs[index - 1]) * kmPerLngDegree;
    const deltaY = (lats[index] - lats[index - 1]) * KM_PER_DEGREE;
    const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.min(Math.max(projection, 0), 1);

    const offsetKm = Math.sqrt((startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2);
    const distanceKm = interpolateValue(distancesKm[index - 1], distancesKm[index], fraction);
    const costKm = offsetKm + getPenaltyKm(distanceKm - (previousDistanceKm ?? distanceKm));
    if (costKm < lowestCostKm) {
      lowestCostKm = costKm;
      match.distanceKm = distanceKm;
      match.offsetKm = offsetKm;
    }
  }
  return match;
}
