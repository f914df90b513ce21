import { lineString } from '@turf/helpers';
import { simplify } from '@turf/simplify';
import { encodePolyline, toCoordinates, toLocation } from '../geography/geometry.js';

// About 25 m.
const TOLERANCE_DEGREES = 0.000225;
// A route response holds two polylines and stays under 20 KB.
const MAX_POLYLINE_LENGTH = 7000;

/** The first and last of `locations` always remain. */
export function simplifyLocations(locations, toleranceDegrees) {
  if (locations.length < 3) return locations;
  const line = simplify(lineString(locations.map(toCoordinates)), {
    tolerance: toleranceDegrees,
    mutate: true,
  });
  return line.geometry.coordinates.map(toLocation);
}

/** Encodes `locations` within 25 m, or with the larger tolerance that fits MAX_POLYLINE_LENGTH. */
export function encodeSimplifiedPolyline(locations, toleranceDegrees = TOLERANCE_DEGREES) {
  const keptLocations = simplifyLocations(locations, toleranceDegrees);
  const encodedPolyline = encodePolyline(keptLocations);
  if (encodedPolyline.length <= MAX_POLYLINE_LENGTH) return encodedPolyline;
  return encodeSimplifiedPolyline(keptLocations, toleranceDegrees * 2);
}
