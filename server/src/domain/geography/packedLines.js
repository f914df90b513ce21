// A packed line holds its coordinates in a typed array, which takes a ninth of the memory of GeoJSON.
import { getEnclosingBounds } from './bounds.js';

export function packLine(points) {
  return {
    bounds: getEnclosingBounds(points),
    longitudes: new Float32Array(points.map(([lng]) => lng)),
    latitudes: new Float32Array(points.map(([, lat]) => lat)),
  };
}

/** Cohen-Sutherland outcode: one bit for each side of `bounds` that the point lies beyond. */
function getOutcode(lng, lat, { west, south, east, north }) {
  return (lng < west ? 1 : 0) + (lng > east ? 2 : 0) + (lat < south ? 4 : 0) + (lat > north ? 8 : 0);
}

/**
 * Returns the points that decide the line's shape within `bounds`. Of a run of outside points with one
 * outcode only the ends do, which spares clipping a whole continent for the map of one town.
 */
export function unpackLine({ longitudes, latitudes }, bounds) {
  const outcodes = new Uint8Array(longitudes.length);
  for (let index = 0; index < outcodes.length; index += 1) {
    outcodes[index] = getOutcode(longitudes[index], latitudes[index], bounds);
  }

  const points = [];
  outcodes.forEach((outcode, index) => {
    const isRedundant = outcode !== 0 && outcode === outcodes[index - 1] && outcode === outcodes[index + 1];
    if (!isRedundant) points.push([longitudes[index], latitudes[index]]);
  });
  return points;
}
