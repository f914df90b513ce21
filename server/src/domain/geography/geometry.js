import polyline from '@mapbox/polyline';
import { distance } from '@turf/distance';
import { lineString } from '@turf/helpers';
import { length } from '@turf/length';
import { ValidationError } from '../errors.js';

/** Converts `{ lat, lng }` to GeoJSON's axis order. */
export function toCoordinates({ lat, lng }) {
  return [lng, lat];
}

export function toLocation([lng, lat]) {
  return { lat, lng };
}

/** The great-circle distance. */
export function getDistanceKm(origin, destination) {
  return distance(toCoordinates(origin), toCoordinates(destination));
}

export function getPathLengthKm(locations) {
  return locations.length < 2 ? 0 : length(lineString(locations.map(toCoordinates)));
}

/** Encodes at precision 5. */
export function encodePolyline(locations) {
  return polyline.encode(locations.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encodedPolyline, precision) {
  return polyline.decode(encodedPolyline, precision).map(([lat, lng]) => ({ lat, lng }));
}

/** Reads the optional location of a write. Both coordinates are present, or both are null. */
export function getOptionalLocation({ lat = null, lng = null }) {
  if (lat === null && lng !== null) {
    throw new ValidationError({ path: 'lat', message: 'is required with lng' });
  }
  if (lng === null && lat !== null) {
    throw new ValidationError({ path: 'lng', message: 'is required with lat' });
  }
  return { lat, lng };
}
