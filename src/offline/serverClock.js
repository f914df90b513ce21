const MAX_IGNORED_OFFSET_MS = 2 * 60 * 1000;
// The `Date` header has a resolution of one second and arrives after network latency.
const MEASUREMENT_NOISE_MS = 10 * 1000;
// A response that waited while the app was suspended has an old `Date` header.
const MAX_ROUND_TRIP_MS = 30 * 1000;

/** It falls only when the phone's clock is set back. It also rises while the phone sleeps. */
function getClockOriginMs() {
  return Date.now() - performance.now();
}

/** The device time, corrected by the last known offset when the phone's clock is wrong. */
export function createServerClock(settingsStore) {
  let clockOriginMs = getClockOriginMs();

  function recordServerDate(headers, requestedAtMs) {
    // The phone's HTTP cache returns a cacheable response with its original `Date`.
    if (headers['cache-control']?.includes('max-age')) return;
    if (Date.now() - requestedAtMs > MAX_ROUND_TRIP_MS) return;

    const measuredOffsetMs = Date.parse(headers.date) - Date.now();
    if (!Number.isNaN(measuredOffsetMs)) storeOffset(measuredOffsetMs);
  }

  function storeOffset(measuredOffsetMs) {
    const clockOffsetMs = Math.abs(measuredOffsetMs) > MAX_IGNORED_OFFSET_MS ? measuredOffsetMs : 0;
    if (Math.abs(clockOffsetMs - settingsStore.getState().clockOffsetMs) > MEASUREMENT_NOISE_MS) {
      settingsStore.setState({ clockOffsetMs });
    }
  }

  /** After a fast clock has been corrected, the stored offset would backdate everything until the next response. */
  function applyClockCorrection() {
    const clockChangeMs = getClockOriginMs() - clockOriginMs;
    clockOriginMs += clockChangeMs;
    const { clockOffsetMs } = settingsStore.getState();
    const remainingOffsetMs = Math.round(clockOffsetMs - clockChangeMs);
    if (clockChangeMs < -MEASUREMENT_NOISE_MS && Math.abs(remainingOffsetMs) < Math.abs(clockOffsetMs)) {
      storeOffset(remainingOffsetMs);
    }
  }

  /** @returns {string} ISO 8601 */
  function getTimestamp(deviceTimeMs = Date.now()) {
    return new Date(deviceTimeMs + settingsStore.getState().clockOffsetMs).toISOString();
  }

  return { recordServerDate, applyClockCorrection, getTimestamp };
}
