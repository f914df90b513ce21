import { getDistanceKm } from './geometry.js';

// Closer to a town's centre than this, a direction says nothing useful.
const MIN_DIRECTION_DISTANCE_KM = 3;
const DIRECTIONS = ['north', 'north_east', 'east', 'south_east', 'south', 'south_west', 'west', 'north_west'];

function getCompassDirection(origin, destination) {
  const eastwardDegrees = (destination.lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180);
  const turnFraction = Math.atan2(eastwardDegrees, destination.lat - origin.lat) / (2 * Math.PI);
  return DIRECTIONS.at(Math.round(turnFraction * DIRECTIONS.length));
}

/** Returns a `LocationDescription` of the contract. */
export function buildLocationDescription(location, town) {
  const distanceKm = Math.round(getDistanceKm(town, location));
  const direction = distanceKm < MIN_DIRECTION_DISTANCE_KM ? 'near' : getCompassDirection(town, location);
  return { town: town.name, distanceKm, direction };
}
