import { decodePolyline, encodePolyline, getDistanceKm } from '../geography/geometry.js';
import { isNearSite } from './routes.js';
import { buildSharedLine } from './sharedLine.js';
import { encodeSimplifiedPolyline } from './simplifiedPolyline.js';
import { findMinimum, sumValues } from './statistics.js';
import { listStops } from './stops.js';

const MAX_ARRIVAL_OFFSET_KM = 5;
const ARRIVAL_RADIUS_KM = 0.2;
// A segment that exceeds either limit is missing from the trail.
const MAX_SEGMENT_KM = 50;
const MAX_SEGMENT_SHARE = 1 / 3;
const MAX_MISSING_SHARE = 0.5;
// A longer segment does not follow the road's shape.
const MAX_DETAILED_SEGMENT_KM = 2;
const CHECKPOINT_INTERVAL_KM = 0.25;

/** The index at which the loaded leg starts, or -1 when the trail does not include the loading site. */
function findDepartureIndex(trail, loading, loadedAt) {
  const lastIndex = trail.findLastIndex((position) => isNearSite(position, loading));
  if (lastIndex < 0) return -1;

  const firstIndex =
    trail.findLastIndex((position, index) => index < lastIndex && !isNearSite(position, loading)) + 1;
  const visit = trail.slice(firstIndex, lastIndex + 1);
  // A driver may record the step long after leaving.
  const departure =
    loadedAt <= visit.at(-1).at
      ? (visit.findLast(({ at }) => at <= loadedAt) ?? visit[0])
      : findMinimum(visit.reverse(), (position) => getDistanceKm(position, loading));
  return trail.indexOf(departure);
}

function extractLoadedLeg(trail, { loading, loadedAt }) {
  const departureIndex = findDepartureIndex(trail, loading, loadedAt);
  if (departureIndex >= 0) return trail.slice(departureIndex);
  return [
    { lat: loading.lat, lng: loading.lng, at: Number(loadedAt) },
    ...trail.filter(({ at }) => at > loadedAt),
  ];
}

/** When the vehicle reached its final location, which may be long before the driver recorded the step. */
function getArrivalTime(leg) {
  const lastDistantIndex = leg.findLastIndex(
    (position) => getDistanceKm(position, leg.at(-1)) > ARRIVAL_RADIUS_KM,
  );
  return leg[lastDistantIndex + 1].at;
}

function selectCheckpoints(leg) {
  const checkpoints = [leg[0]];
  for (const position of leg.slice(1, -1)) {
    if (getDistanceKm(checkpoints.at(-1), position) >= CHECKPOINT_INTERVAL_KM) checkpoints.push(position);
  }
  // Without its end, a stop's time would spread over the distance to the next position.
  const stopEnds = listStops(leg).map(({ endedAt }) => leg.find(({ at }) => at === endedAt));
  return [...checkpoints, ...stopEnds, leg.at(-1)].sort((first, second) => first.at - second.at);
}

/**
 * Summarises the loaded leg of `trail` for its lane. Returns null when it is mostly missing or ends far from the site.
 * @param {{ loading: object, offloading: object, loadedAt: Date, arrivedAt: Date }} job
 */
export function summarizeLaneTrip(trail, job) {
  const leg = extractLoadedLeg(
    trail.filter(({ at }) => at <= job.arrivedAt),
    job,
  );
  if (getDistanceKm(leg.at(-1), job.offloading) > MAX_ARRIVAL_OFFSET_KM) return null;

  const segmentsKm = leg.slice(1).map((position, index) => getDistanceKm(leg[index], position));
  const lengthKm = sumValues(segmentsKm);
  const getShareAbove = (limitKm) =>
    sumValues(segmentsKm.filter((segmentKm) => segmentKm > limitKm)) / lengthKm;
  const missingShare = getShareAbove(Math.min(MAX_SEGMENT_KM, lengthKm * MAX_SEGMENT_SHARE));
  const arrivalTime = getArrivalTime(leg);
  if (arrivalTime === leg[0].at || missingShare > MAX_MISSING_SHARE) return null;

  const checkpoints = selectCheckpoints(leg);
  const polyline = encodeSimplifiedPolyline(leg);
  return {
    polyline,
    sharedPolyline: encodePolyline(buildSharedLine(decodePolyline(polyline), leg, job)),
    sparseShare: getShareAbove(MAX_DETAILED_SEGMENT_KM),
    checkpointPolyline: encodePolyline(checkpoints),
    remainingSeconds: checkpoints.map(({ at }) => Math.max(Math.round((arrivalTime - at) / 1000), 0)),
  };
}
