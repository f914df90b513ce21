import { UnavailableError } from '../domain/errors.js';
import { decodePolyline, getDistanceKm } from '../domain/geography/geometry.js';

const DEFAULT_TIMEOUT_MS = 5000;
const SHAPE_PRECISION = 6;
const MAX_SNAPPING_DISTANCE_KM = 2;
// Valhalla's status for locations that it cannot connect, such as errors 171 (no road nearby) and 442 (no path).
const HTTP_BAD_REQUEST = 400;

// Valhalla moves each location to the nearest road, even one that is 20 km away.
function isSnappedTooFar(leg, origin, destination) {
  return (
    getDistanceKm(origin, leg.locations[0]) > MAX_SNAPPING_DISTANCE_KM ||
    getDistanceKm(destination, leg.locations.at(-1)) > MAX_SNAPPING_DISTANCE_KM
  );
}

/** @param {string} baseUrl The address of a Valhalla server, without `/route`. */
export function createValhallaRouteProvider(baseUrl, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  async function requestTrip(waypoints) {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/route`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        locations: waypoints.map(({ lat, lng }) => ({ lat, lon: lng })),
        costing: 'truck',
        units: 'kilometers',
        directions_type: 'none',
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return (await response.json()).trip;

    await response.body?.cancel();
    if (response.status === HTTP_BAD_REQUEST) return null;
    throw new Error(`Unexpected response status ${response.status}`);
  }

  /**
   * Returns one leg for each pair of consecutive `waypoints`, or null when no truck route connects them.
   * @returns {Promise<{ locations: object[], distanceKm: number, durationSeconds: number }[] | null>}
   */
  async function findRouteLegs(waypoints) {
    const trip = await requestTrip(waypoints).catch((error) => {
      throw new UnavailableError('route_unavailable', `The route request failed: ${error.message}`, error);
    });
    if (!trip) return null;

    const legs = trip.legs.map(({ shape, summary }) => ({
      locations: decodePolyline(shape, SHAPE_PRECISION),
      distanceKm: summary.length,
      durationSeconds: summary.time,
    }));
    return legs.some((leg, index) => isSnappedTooFar(leg, waypoints[index], waypoints[index + 1]))
      ? null
      : legs;
  }

  return { findRouteLegs };
}
