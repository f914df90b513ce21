import { getDistanceKm } from './geometry.js';

export const SUGGESTION_ARRIVAL_COUNT = 3;

const MAX_ARRIVAL_SPREAD_KM = 0.25;
const MIN_PIN_DISTANCE_KM = 0.5;

// Six decimals resolve 11 cm.
function getMeanDegrees(values) {
  return Number((values.reduce((sum, value) => sum + value, 0) / values.length).toFixed(6));
}

/** The centre of a site's last `arrivals` when they lie together and away from its `pin`, and otherwise null. */
export function suggestPin(pin, arrivals) {
  if (arrivals.length < SUGGESTION_ARRIVAL_COUNT) return null;

  const centre = {
    lat: getMeanDegrees(arrivals.map(({ lat }) => lat)),
    lng: getMeanDegrees(arrivals.map(({ lng }) => lng)),
  };
  const isClustered = arrivals.every((arrival) => getDistanceKm(arrival, centre) <= MAX_ARRIVAL_SPREAD_KM);
  return isClustered && getDistanceKm(pin, centre) > MIN_PIN_DISTANCE_KM ? centre : null;
}
