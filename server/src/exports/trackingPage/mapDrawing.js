import { simplify } from '@turf/simplify';
import { toCoordinates } from '../../domain/geography/geometry.js';
import { MAP_SIZE, projectCoordinates } from '../../domain/geography/mapProjection.js';
import { layOutLabels } from './mapLabels.js';

// The page has four such paths and stays under 50 KB, even on a coast of fjords.
const MAX_LAND_PATH_LENGTH = 16_000;
const MAX_LINE_PATH_LENGTH = 4000;

function getPixelDistance([startX, startY], [endX, endY]) {
  return Math.hypot(endX - startX, endY - startY);
}

function formatLine([start, ...otherPoints]) {
  return `M${start}L${otherPoints.join(' ')}`;
}

/** SVG path data for `lines`, within one pixel, or with the larger tolerance that fits `maxLength`. */
function formatPath(lines, maxLength = MAX_LINE_PATH_LENGTH, tolerance = 1) {
  const simplifiedLines = lines
    .filter((points) => points.some((point) => getPixelDistance(point, points[0]) > tolerance))
    .map((coordinates) => simplify({ type: 'LineString', coordinates }, { tolerance }).coordinates);
  const pathData = simplifiedLines.map(formatLine).join('');
  return pathData.length <= maxLength ? pathData : formatPath(simplifiedLines, maxLength, tolerance * 2);
}

/** The part of `routePoints` that is behind the load, and the part ahead of it. */
function splitRoute(routePoints, vehiclePoint, stage) {
  if (stage === 'arrived' || stage === 'delivered') return { drivenLines: [routePoints], remainingLines: [] };
  if (!vehiclePoint) return { drivenLines: [], remainingLines: [routePoints] };

  const distances = routePoints.map((point) => getPixelDistance(point, vehiclePoint));
  const splitIndex = Math.max(distances.indexOf(Math.min(...distances)), 1);
  return {
    drivenLines: [[...routePoints.slice(0, splitIndex), vehiclePoint]],
    remainingLines: [[vehiclePoint, ...routePoints.slice(splitIndex)]],
  };
}

/** Clockwise from north. */
function getRotationDegrees([startX, startY], [endX, endY]) {
  return Math.round((Math.atan2(endX - startX, startY - endY) * 180) / Math.PI);
}

/** The values of templates/map.eta. */
export function drawMap({ bounds, land, borders, towns }, job) {
  const projectLine = (line) => line.map((coordinates) => projectCoordinates(coordinates, bounds));
  const projectLocation = (location) => projectCoordinates(toCoordinates(location), bounds);

  const [origin, destination] = [job.loading, job.offloading].map((site) => ({
    name: site.town,
    point: projectLocation(site),
  }));
  const vehiclePoint = job.vehicle && projectLocation(job.vehicle);
  const routePoints = [origin.point, ...(job.route ?? []).map(projectLocation), destination.point];
  const { drivenLines, remainingLines } = splitRoute(routePoints, vehiclePoint, job.stage);
  const projectedTowns = towns.map((town) => ({ name: town.name, point: projectLocation(town) }));

  return {
    ...MAP_SIZE,
    landPath: formatPath(land.coordinates.flat().map(projectLine), MAX_LAND_PATH_LENGTH),
    borderPath: formatPath(borders.coordinates.map(projectLine)),
    drivenPath: formatPath(drivenLines),
    remainingPath: formatPath(remainingLines),
    isRouteEstimated: !job.route,
    originPoint: origin.point,
    destinationPoint: destination.point,
    vehicle: vehiclePoint && {
      point: vehiclePoint,
      rotation: getRotationDegrees(vehiclePoint, destination.point),
    },
    ...layOutLabels([origin, destination], projectedTowns, vehiclePoint, [...drivenLines, ...remainingLines]),
  };
}
