import { getDistanceM } from '../../src/utils/geography';

const RADIANS_PER_DEGREE = Math.PI / 180;

function getHeading(origin, destination) {
  const eastDegrees = (destination.lng - origin.lng) * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const bearing = Math.atan2(eastDegrees, destination.lat - origin.lat) / RADIANS_PER_DEGREE;
  return Math.round(bearing + 360) % 360;
}

/** The waypoints from the end of the segment that `position` is nearest to. */
export function listWaypointsAhead(waypoints, position) {
  const detoursM = waypoints.slice(1).map((end, index) => {
    const start = waypoints[index];
    return getDistanceM(start, position) + getDistanceM(position, end) - getDistanceM(start, end);
  });
  return waypoints.slice(detoursM.indexOf(Math.min(...detoursM)) + 1);
}

/** Moves `distanceM` along `waypoints`, and stops at the last one with a null `heading`. */
export function moveAlongRoute({ position, waypoints }, distanceM) {
  const [target, ...laterWaypoints] = waypoints;
  if (!target || distanceM === 0) return { position, waypoints, heading: null };

  const targetDistanceM = getDistanceM(position, target);
  if (targetDistanceM <= distanceM) {
    return moveAlongRoute({ position: target, waypoints: laterWaypoints }, distanceM - targetDistanceM);
  }

  const fraction = distanceM / targetDistanceM;
  const lat = position.lat + (target.lat - position.lat) * fraction;
  const lng = position.lng + (target.lng - position.lng) * fraction;
  return { position: { lat, lng }, waypoints, heading: getHeading(position, target) };
}
