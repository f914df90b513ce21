import { lineString } from '@turf/helpers';
import { simplify } from '@turf/simplify';
import { encodePolyline, toCoordinates, toLocation } from '../geography/geometry.js';

// About 25 m.
const TOLERANCE_DEGREES = 0.000225;
// A route response holds two polylines and stays under 20 KB.
const MAX_POLYLINE_LENGTH = 7000;

/** Encodes `locations` within 25 m, or with the larger tolerance that fits MAX_POLYLINE_LENGTH. */
export function encodeSimplifiedPolyline(locations, tolerance = TOLERANCE_DEGREES) {
  if (locations.length < 3) return encodePolyline(locations);

  const line = simplify(lineString(locations.map(toCoordinates)), { tolerance, mutate: true });
  const keptLocations = line.geometry.coordinates.map(toLocation);
  const encodedPolyline = encodePolyline(keptLocations);
  if (encodedPolyline.length <= MAX_POLYLINE_LENGTH) return encodedPolyline;
  return encodeSimplifiedPolyline(keptLocations, tolerance * 2);
}
