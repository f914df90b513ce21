import { UnavailableError } from '../domain/errors.js';
import { decodePolyline, getDistanceKm } from '../domain/geography/geometry.js';
import { MIN_MOVING_SPEED_KMH } from '../domain/tracking/speedWindow.js';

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

// The heading keeps a route from starting on the opposite carriageway. A receiver at rest reports an arbitrary one.
function toValhallaLocation({ lat, lng, heading, speedKmh }) {
  const hasHeading = Number.isFinite(heading) && speedKmh >= MIN_MOVING_SPEED_KMH;
  return hasHeading ? { lat, lon: lng, heading: Math.round(heading) } : { lat, lon: lng };
}

function parseLeg({ shape, summary }) {
  const locations = typeof shape === 'string' ? decodePolyline(shape, SHAPE_PRECISION) : [];
  if (
    locations.length < 2 ||
    ![summary?.length, summary?.time].every((value) => Number.isFinite(value) && value >= 0)
  ) {
    throw new Error('Expected shape, summary.length and summary.time in each of trip.legs');
  }
  return { locations, distanceKm: summary.length, durationSeconds: summary.time };
}

function parseLegs(body, expectedCount) {
  const legs = body?.trip?.legs;
  if (!Array.isArray(legs) || legs.length !== expectedCount) {
    throw new Error(`Expected trip.legs to be an array of length ${expectedCount}`);
  }
  return legs.map(parseLeg);
}

/** @param {string} baseUrl The address of a Valhalla server, without `/route`. */
export function createValhallaRouteProvider(baseUrl, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  async function requestLegs(waypoints, onRefusal) {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/route`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        locations: waypoints.map(toValhallaLocation),
        costing: 'truck',
        units: 'kilometers',
        directions_type: 'none',
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return parseLegs(await response.json(), waypoints.length - 1);
    if (response.status === HTTP_BAD_REQUEST) {
      const body = await response.json();
      onRefusal?.(body.error_code);
      return null;
    }

    await response.body?.cancel();
    throw new Error(`Unexpected response status ${response.status}`);
  }

  /**
   * Returns one leg for each pair of consecutive `waypoints`, or null when no truck route connects them.
   * @param {(errorCode: number) => void} [onRefusal] Receives Valhalla's `error_code` for a response with status 400.
   * @returns {Promise<{ locations: object[], distanceKm: number, durationSeconds: number }[] | null>}
   */
  async function findRouteLegs(waypoints, onRefusal) {
    const legs = await requestLegs(waypoints, onRefusal).catch((error) => {
      throw new UnavailableError('route_unavailable', `The route request failed: ${error.message}`, error);
    });
    if (!legs) return null;

    return legs.some((leg, index) => isSnappedTooFar(leg, waypoints[index], waypoints[index + 1]))
      ? null
      : legs;
  }

  return { findRouteLegs };
}
