import { ValidationError } from '../errors.js';

// The Mercator projection cannot draw the poles.
const MAX_LATITUDE = 85;

/** Returns the drawable parts of `bounds`: two when it crosses the antimeridian (`west` > `east`). */
export function splitBounds({ west, south, east, north }) {
  if (north <= south) {
    throw new ValidationError({ path: 'north', message: `must be greater than south (${south})` });
  }
  if (east === west) throw new ValidationError({ path: 'east', message: `must differ from west (${west})` });

  const latitudes = { south: Math.max(south, -MAX_LATITUDE), north: Math.min(north, MAX_LATITUDE) };
  if (west < east) return [{ ...latitudes, west, east }];
  return [
    { ...latitudes, west, east: 180 },
    { ...latitudes, west: -180, east },
  ];
}

/** The longer side of `bounds`. */
export function getSpanDegrees({ west, south, east, north }) {
  const width = west < east ? east - west : east - west + 360;
  return Math.max(width, north - south);
}

export function getEnclosingBounds(points) {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function hasIntersection(first, second) {
  return (
    first.west < second.east &&
    second.west < first.east &&
    first.south < second.north &&
    second.south < first.north
  );
}
