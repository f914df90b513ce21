import { geoMercator } from 'd3-geo';
import { clampValue } from '../../utils/numbers';

// A camera is `{ lat, lng, zoom }`. A viewport is `{ width, height, top, bottom }`, where `top` and `bottom` are the
// heights that overlays cover. The camera's position is at the centre of the uncovered part.

const WORLD_WIDTH_AT_ZOOM_0_PX = 256;
const EQUATOR_LENGTH_M = 40_075_017;
const MAX_LATITUDE = 80;
// For the labels of markers, plus the map's buttons on the right and its legend at the bottom.
const FIT_MARGIN_PX = { left: 64, right: 112, top: 48, bottom: 84 };

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
/** Shows about 13 km across a phone. */
export const TOWN_ZOOM = 12;

export function getDegreesPerPixel(zoom) {
  return 360 / (WORLD_WIDTH_AT_ZOOM_0_PX * 2 ** zoom);
}

export function getZoomForSpan(spanDegrees, widthPx) {
  return Math.log2((getDegreesPerPixel(0) * widthPx) / spanDegrees);
}

export function getMetresPerPixel({ lat, zoom }) {
  return (EQUATOR_LENGTH_M / 360) * getDegreesPerPixel(zoom) * Math.cos((lat * Math.PI) / 180);
}

export function getUncoveredHeight({ height, top, bottom }) {
  return Math.max(height - top - bottom, 1);
}

/** @returns {[number, number]} Whole pixels. */
export function getViewportCenter(viewport) {
  return [Math.round(viewport.width / 2), Math.round(viewport.top + getUncoveredHeight(viewport) / 2)];
}

/** Maps `[lng, lat]` to pixels, with the camera's position at `center`. */
export function createProjection(camera, center = [0, 0]) {
  const pixelsPerRadian = 180 / Math.PI / getDegreesPerPixel(camera.zoom);
  return geoMercator().precision(0).scale(pixelsPerRadian).center([camera.lng, camera.lat]).translate(center);
}

/** The camera after the map has been dragged by `x` and `y` pixels. */
export function panCamera(camera, x, y) {
  const [lng, lat] = createProjection(camera).invert([-x, -y]);
  return { lat: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE), lng, zoom: camera.zoom };
}

export function zoomCamera(camera, zoomChange) {
  return { ...camera, zoom: clampValue(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) };
}

/** Zooms so that the point at `x` and `y` pixels from the centre does not move. */
export function zoomCameraAround(camera, zoomChange, x, y) {
  return panCamera(zoomCamera(panCamera(camera, -x, -y), zoomChange), x, y);
}

export function getPositionBounds(positions) {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function listBoundsCorners({ west, south, east, north }) {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The closest camera, up to `maxZoom`, that shows all of `positions`, which must not be empty. */
export function fitCamera(positions, viewport, maxZoom = TOWN_ZOOM) {
  const { west, south, east, north } = getPositionBounds(positions);
  const projection = createProjection({ lat: 0, lng: 0, zoom: 0 });
  const [left, top] = projection([west, north]);
  const [right, bottom] = projection([east, south]);
  const [lng, lat] = projection.invert([(left + right) / 2, (top + bottom) / 2]);

  const uncoveredHeight = getUncoveredHeight(viewport);
  const width = Math.max(viewport.width - FIT_MARGIN_PX.left - FIT_MARGIN_PX.right, viewport.width / 3);
  // The vertical margins take at most half of a low map.
  const verticalMarginPx = FIT_MARGIN_PX.top + FIT_MARGIN_PX.bottom;
  const marginScale = Math.min(uncoveredHeight / 2 / verticalMarginPx, 1);
  const height = uncoveredHeight - verticalMarginPx * marginScale;
  const zoom = Math.log2(Math.min(width / (right - left), height / (bottom - top)));
  if (zoom > maxZoom + 1) return { lat, lng, zoom: maxZoom };

  const camera = { lat, lng, zoom: clampValue(zoom, MIN_ZOOM, maxZoom) };
  const offsetX = (FIT_MARGIN_PX.left - FIT_MARGIN_PX.right) / 2;
  const offsetY = ((FIT_MARGIN_PX.top - FIT_MARGIN_PX.bottom) / 2) * marginScale;
  return panCamera(camera, offsetX, offsetY);
}

/** The bounds of the whole viewport, extended by `marginPx` on each side. */
export function getVisibleBounds(camera, viewport, marginPx) {
  const projection = createProjection(camera, getViewportCenter(viewport));
  const halfSpanDegrees = (viewport.width / 2 + marginPx) * getDegreesPerPixel(camera.zoom);
  return {
    west: Math.max(camera.lng - halfSpanDegrees, -180),
    south: projection.invert([0, viewport.height + marginPx])[1],
    east: Math.min(camera.lng + halfSpanDegrees, 180),
    north: projection.invert([0, -marginPx])[1],
  };
}

/** The translation and scale that make a map drawn for `drawnCamera` appear as seen from `camera`. */
export function getCameraTransform(drawnCamera, camera) {
  const [x, y] = createProjection(camera)([drawnCamera.lng, drawnCamera.lat]);
  return { x, y, scale: 2 ** (camera.zoom - drawnCamera.zoom) };
}
