import { bboxClip } from '@turf/bbox-clip';
import { simplify } from '@turf/simplify';
import { hasIntersection } from './bounds.js';
import { unpackLine } from './packedLines.js';

// The tolerance is one pixel of a map of this size.
const MAP_SIZE_PIXELS = 500;
const MIN_TOLERANCE_DEGREES = 1e-6;
const MIN_AREA_PIXELS = 6;
const MAX_SEGMENT_WIDTH_PIXELS = 10;

export function getToleranceDegrees(spanDegrees) {
  return Math.max(spanDegrees / MAP_SIZE_PIXELS, MIN_TOLERANCE_DEGREES);
}

/** @param {'Polygon' | 'MultiLineString'} type */
function clipLines(type, packedLines, bounds) {
  const coordinates = packedLines
    .filter((line) => hasIntersection(line.bounds, bounds))
    .map((line) => unpackLine(line, bounds));
  const { west, south, east, north } = bounds;
  const { geometry } = bboxClip({ type, coordinates }, [west, south, east, north]);
  return geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
}

// d3-geo joins points by great circles, which would bend a long edge away from its parallel. Cutting at
// fixed meridians keeps the edges that overlap along the side of the box identical, so they enclose no area.
function getMeridianCrossings([startLng, startLat], [endLng, endLat], stepDegrees) {
  const crossings = [];
  const firstIndex = Math.floor(Math.min(startLng, endLng) / stepDegrees) + 1;
  for (let index = firstIndex; index * stepDegrees < Math.max(startLng, endLng); index += 1) {
    const lng = index * stepDegrees;
    crossings.push([lng, startLat + ((endLat - startLat) * (lng - startLng)) / (endLng - startLng)]);
  }
  return startLng < endLng ? crossings : crossings.reverse();
}

function simplifyLine(points, tolerance) {
  const { coordinates } = simplify({ type: 'LineString', coordinates: points }, { tolerance, mutate: true });
  const stepDegrees = tolerance * MAX_SEGMENT_WIDTH_PIXELS;
  const laterPoints = coordinates
    .slice(1)
    .flatMap((point, index) => [...getMeridianCrossings(coordinates[index], point, stepDegrees), point]);

  const roundingFactor = 10 ** Math.ceil(-Math.log10(tolerance / 2));
  return [coordinates[0], ...laterPoints].map((point) =>
    point.map((degrees) => Math.round(degrees * roundingFactor) / roundingFactor),
  );
}

/** In square degrees: positive for a clockwise ring, negative for an anticlockwise one. */
export function getSignedArea(ring) {
  return ring.slice(1).reduce((area, [lng, lat], index) => {
    const [previousLng, previousLat] = ring[index];
    return area + ((lng - previousLng) * (lat + previousLat)) / 2;
  }, 0);
}

/** Returns MultiPolygon coordinates in d3-geo's winding: exterior rings clockwise, holes anticlockwise. */
export function clipLand({ landPolygons }, bounds, tolerance) {
  // A sliver can change its winding when simplified, and d3-geo would then fill the rest of the globe.
  const minArea = MIN_AREA_PIXELS * tolerance ** 2;
  return landPolygons
    .map((packedRings) =>
      clipLines('Polygon', packedRings, bounds)
        .map((ring) => simplifyLine(ring, tolerance))
        .filter((ring) => Math.abs(getSignedArea(ring)) > minArea),
    )
    .filter((rings) => rings.reduce((area, ring) => area + getSignedArea(ring), 0) > minArea);
}

/** Returns MultiLineString coordinates. */
export function clipBorders({ borderLines }, bounds, tolerance) {
  return clipLines('MultiLineString', borderLines, bounds).map((line) => simplifyLine(line, tolerance));
}
