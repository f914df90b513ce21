import { isPlausibleDeviceTime } from '../deviceTime.js';
import { isFinalStatus } from '../jobs/status.js';
import { MAX_VEHICLE_SPEED_KMH } from './outliers.js';

const MAX_HEADING_DEGREES = 360;
const MAX_ACCURACY_M = 100_000;

function hasInvalidCoordinates({ lat, lng }) {
  return lat === null || lng === null || Math.abs(lat) > 90 || Math.abs(lng) > 180;
}

// A receiver without a fix reports 0,0.
function hasZeroCoordinates({ lat, lng }) {
  return lat === 0 && lng === 0;
}

function hasImplausibleTime({ at }, receivedAt) {
  return !isPlausibleDeviceTime(at, receivedAt);
}

/** Whether the position lies between the job's acceptance and its end. */
export function isDuringTrip({ at }, job) {
  return isFinalStatus(job.status) ? at <= job.statusChangedAt : job.status !== 'assigned';
}

/** The primary key of `positions` drops the duplicates of earlier batches. */
function isDuplicate(position, previousPosition) {
  return position.at === previousPosition?.at;
}

const DROP_PREDICATES = [hasInvalidCoordinates, hasZeroCoordinates, hasImplausibleTime];

// iOS reports an unknown speed, heading or accuracy as -1.
function normalizeMeasurement(value, maximum) {
  return typeof value === 'number' && value >= 0 && value <= maximum ? value : null;
}

function normalizePosition(input) {
  return {
    lat: input.lat,
    lng: input.lng,
    at: Date.parse(input.at),
    speedKmh: normalizeMeasurement(input.speedKmh, MAX_VEHICLE_SPEED_KMH),
    heading: normalizeMeasurement(input.heading, MAX_HEADING_DEGREES),
    accuracyM: normalizeMeasurement(input.accuracyM, MAX_ACCURACY_M),
  };
}

/** Returns the positions of a batch that may be stored, oldest first, with `at` in epoch milliseconds. */
export function filterPositions(inputs, receivedAt) {
  return inputs
    .map(normalizePosition)
    .filter((position) => !DROP_PREDICATES.some((shouldDrop) => shouldDrop(position, receivedAt)))
    .sort((first, second) => first.at - second.at)
    .filter((position, index, positions) => !isDuplicate(position, positions[index - 1]));
}
