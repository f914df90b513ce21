import { getDistanceM } from '../utils/geography';

const SAMPLE_INTERVAL_MS = 30_000;
const SAMPLE_DISTANCE_M = 200;
// 11 cm. A receiver reports up to 15 decimals, and a driver pays for each.
const COORDINATE_DECIMAL_COUNT = 6;

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** A receiver without a fix can report 0,0. */
export function hasCoordinates({ lat, lng }) {
  return lat !== 0 || lng !== 0;
}

/** A fix is timed by the phone's clock or by the satellites. Only the phone's clock needs the server's offset. */
function recordFixTime(timestampMs, serverClock) {
  const serverTimeMs = Date.parse(serverClock.getTimestamp());
  const isSatelliteTime = Math.abs(timestampMs - serverTimeMs) < Math.abs(timestampMs - Date.now());
  if (!isSatelliteTime) return serverClock.recordCaptureTime(timestampMs);

  // Otherwise the time until the next step or proof would count as a gap, in which the clock may have changed.
  serverClock.verifyOffset();
  return { at: new Date(timestampMs).toISOString() };
}

/** Converts a fix of the location provider to the API's position. */
export function createPosition({ lat, lng, timestampMs, ...measurements }, serverClock) {
  const timeFields = recordFixTime(timestampMs, serverClock);
  return { lat: roundCoordinate(lat), lng: roundCoordinate(lng), ...measurements, ...timeFields };
}

function isSampleDue(position, previousSample) {
  if (!previousSample) return true;
  // The absolute value keeps samples coming after the phone's clock has been set back.
  const elapsedMs = Math.abs(Date.parse(position.at) - Date.parse(previousSample.at));
  return elapsedMs >= SAMPLE_INTERVAL_MS || getDistanceM(previousSample, position) >= SAMPLE_DISTANCE_M;
}

/** The `positions` that are 30 s or 200 m from the sample before them. `previousSample` may be null. */
export function selectSamples(positions, previousSample) {
  const samples = [];
  for (const position of positions) {
    if (isSampleDue(position, samples.at(-1) ?? previousSample)) samples.push(position);
  }
  return samples;
}
