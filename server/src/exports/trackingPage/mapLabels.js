// Sizes are in map pixels, at the largest font size of page.css. Boxes have the shape of geographic bounds.
import { bboxClip } from '@turf/bbox-clip';
import { hasIntersection } from '../../domain/geography/bounds.js';
import { MAP_SIZE } from '../../domain/geography/mapProjection.js';

const CHARACTER_WIDTH = 16;
const TOWN_DOT_WIDTH = 24;
const LABEL_HALF_HEIGHT = 36;
const MARKER_RADIUS = 36;
const SITE_LABEL_OFFSET = 50;
const MAX_TOWN_LABEL_COUNT = 8;
const MAX_NAME_LENGTH = 24;

function buildBox([x, y], leftWidth, rightWidth = leftWidth) {
  return {
    west: x - leftWidth,
    east: x + rightWidth,
    south: y - LABEL_HALF_HEIGHT,
    north: y + LABEL_HALF_HEIGHT,
  };
}

function isInsideMap({ west, south, east, north }) {
  return west >= 0 && south >= 0 && east <= MAP_SIZE.width && north <= MAP_SIZE.height;
}

function isCrossedByLines({ west, south, east, north }, lines) {
  const { geometry } = bboxClip({ type: 'MultiLineString', coordinates: lines }, [west, south, east, north]);
  return geometry.coordinates.length > 0;
}

function buildSiteLabel({ name, point: [x, y] }, offset) {
  const text = name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH)}…` : name;
  const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
  const point = [Math.min(Math.max(x, halfWidth), MAP_SIZE.width - halfWidth), y + offset];
  return { name: text, point, box: buildBox(point, halfWidth) };
}

/** Labels both `sites` on the side away from the route, and then the largest `towns` that fit. */
export function layOutLabels(sites, towns, vehiclePoint, routeLines) {
  const [upperSite, lowerSite] = sites.toSorted((first, second) => first.point[1] - second.point[1]);
  const siteLabels = [
    buildSiteLabel(upperSite, -SITE_LABEL_OFFSET),
    buildSiteLabel(lowerSite, SITE_LABEL_OFFSET),
  ];
  const markerPoints = [upperSite.point, lowerSite.point, vehiclePoint].filter(Boolean);
  const occupiedBoxes = [
    ...siteLabels.map(({ box }) => box),
    ...markerPoints.map((point) => buildBox(point, MARKER_RADIUS)),
  ];

  const townLabels = [];
  for (const town of towns) {
    const box = buildBox(town.point, TOWN_DOT_WIDTH, TOWN_DOT_WIDTH + town.name.length * CHARACTER_WIDTH);
    const isSiteTown = sites.some(({ name }) => name === town.name);
    const isOccupied = occupiedBoxes.some((otherBox) => hasIntersection(box, otherBox));
    if (isSiteTown || isOccupied || !isInsideMap(box) || isCrossedByLines(box, routeLines)) continue;
    occupiedBoxes.push(box);
    townLabels.push(town);
  }
  return { siteLabels, townLabels: townLabels.slice(0, MAX_TOWN_LABEL_COUNT) };
}
