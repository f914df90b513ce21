import { decodePolyline } from '../geography/geometry.js';
import { buildMatchingLine, matchToLine } from './lineMatching.js';
import { findMinimum, getQuantile, interpolateValue, sumValues } from './statistics.js';

export const MAX_LANE_TRIP_COUNT = 10;
export const MAX_LANE_TRIP_AGE_MS = 90 * 24 * 60 * 60 * 1000;
/** A location further than this from a line is not on it. */
export const MAX_LANE_OFFSET_KM = 5;
/** A model has a remaining time at each multiple of this distance along its line. */
export const SAMPLE_INTERVAL_KM = 0.5;
const COMPARED_LOCATION_COUNT = 30;
const QUANTILES = { earliest: 0.1, median: 0.5, latest: 0.9 };

function decodeTrip(summary) {
  return {
    ...summary,
    line: buildMatchingLine(decodePolyline(summary.polyline)),
    checkpoints: decodePolyline(summary.checkpointPolyline),
  };
}

/** The trip that is closest to the others and has the fewest gaps, so that a detour does not become the line. */
function selectReferenceTrip(trips) {
  const locations = trips.flatMap(({ checkpoints }) => {
    const stride = Math.ceil(checkpoints.length / COMPARED_LOCATION_COUNT);
    return checkpoints.filter((checkpoint, index) => index % stride === 0);
  });
  return findMinimum(trips, ({ line, sparseShare }) => {
    const offsetsKm = locations.map((location) => matchToLine(line, location).offsetKm);
    return sumValues(offsetsKm) / offsetsKm.length + sparseShare * MAX_LANE_OFFSET_KM;
  });
}

/** The trip's checkpoints that lie on `line`, as `{ distanceKm, seconds }`, from the line's start to its end. */
function projectTrip({ checkpoints, remainingSeconds }, line) {
  const points = [{ distanceKm: 0, seconds: remainingSeconds[0] }];
  for (const [index, checkpoint] of checkpoints.entries()) {
    const previousDistanceKm = points.at(-1).distanceKm;
    const { distanceKm, offsetKm } = matchToLine(line, checkpoint, previousDistanceKm);
    if (offsetKm <= MAX_LANE_OFFSET_KM) {
      points.push({ distanceKm: Math.max(distanceKm, previousDistanceKm), seconds: remainingSeconds[index] });
    }
  }
  return [...points, { distanceKm: line.distancesKm.at(-1), seconds: 0 }];
}

/** The trip's remaining seconds at each multiple of SAMPLE_INTERVAL_KM. The last sample is past the line's end. */
function sampleTrip(trip, line) {
  const points = projectTrip(trip, line);
  const samples = [points[0].seconds];
  for (const [index, end] of points.slice(1).entries()) {
    const start = points[index];
    while (samples.length * SAMPLE_INTERVAL_KM <= end.distanceKm) {
      const fraction =
        (samples.length * SAMPLE_INTERVAL_KM - start.distanceKm) / (end.distanceKm - start.distanceKm);
      samples.push(interpolateValue(start.seconds, end.seconds, fraction));
    }
  }
  return [...samples, 0];
}

/**
 * Builds a lane from the results of `summarizeLaneTrip`, newest first. `model.remainingSeconds` has one array of
 * samples for each key of QUANTILES. The model's lines keep their detours, and never leave the server.
 */
export function buildLane(tripSummaries) {
  const trips = tripSummaries.map(decodeTrip);
  const { line, sharedPolyline } = selectReferenceTrip(trips);
  const samplesByTrip = trips.map((trip) => sampleTrip(trip, line));
  const sortedSamples = samplesByTrip[0].map((sample, index) =>
    samplesByTrip.map((samples) => samples[index]).sort((first, second) => first - second),
  );
  const remainingSeconds = Object.fromEntries(
    Object.entries(QUANTILES).map(([name, probability]) => [
      name,
      sortedSamples.map((values) => Math.round(getQuantile(values, probability))),
    ]),
  );
  const otherLines = trips.map((trip) => trip.line).filter((tripLine) => tripLine !== line);

  return {
    tripCount: trips.length,
    polyline: sharedPolyline,
    durationSeconds: remainingSeconds.median[0],
    model: { tripCount: trips.length, line, otherLines, remainingSeconds },
  };
}
