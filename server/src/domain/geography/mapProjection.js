// The projection of a static map: equirectangular, true to scale at the map's middle latitude.
import { getEnclosingBounds } from './bounds.js';
import { toCoordinates } from './geometry.js';

export const MAP_SIZE = { width: 800, height: 560 };

const PADDING_FACTOR = 1.4;
// About 55 km. A closer view would suggest a precision that an approximate position does not have.
const MIN_HEIGHT_DEGREES = 0.5;
const MIN_LONGITUDE_SCALE = 0.1;

/** Bounds in the proportions of MAP_SIZE, with `locations` in the middle. */
export function fitMapBounds(locations) {
  const { west, south, east, north } = getEnclosingBounds(locations.map(toCoordinates));
  const [middleLng, middleLat] = [(west + east) / 2, (south + north) / 2];
  const longitudeScale = Math.max(Math.cos((middleLat * Math.PI) / 180), MIN_LONGITUDE_SCALE);
  const aspectRatio = MAP_SIZE.width / MAP_SIZE.height / longitudeScale;

  const fittedHeight = PADDING_FACTOR * Math.max(north - south, (east - west) / aspectRatio);
  const halfHeight = Math.max(fittedHeight, MIN_HEIGHT_DEGREES) / 2;
  return {
    west: middleLng - halfHeight * aspectRatio,
    east: middleLng + halfHeight * aspectRatio,
    south: middleLat - halfHeight,
    north: middleLat + halfHeight,
  };
}

/** Returns whole pixels as `[x, y]`. */
export function projectCoordinates([lng, lat], { west, south, east, north }) {
  return [
    Math.round((MAP_SIZE.width * (lng - west)) / (east - west)),
    Math.round((MAP_SIZE.height * (north - lat)) / (north - south)),
  ];
}
