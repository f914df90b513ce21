const MAX_IGNORED_OFFSET_MS = 2 * 60 * 1000;
// The `Date` header has a resolution of one second and arrives after network latency.
const MEASUREMENT_NOISE_MS = 10 * 1000;
// A response that waited while the app was suspended has an old `Date` header.
const MAX_ROUND_TRIP_MS = 30 * 1000;

/** The device time, corrected by the last known offset when the phone's clock is wrong. */
export function createServerClock(settingsStore) {
  function recordServerDate(headers, requestedAtMs) {
    // The phone's HTTP cache returns a cacheable response with its original `Date`.
    if (headers['cache-control']?.includes('max-age')) return;
    if (Date.now() - requestedAtMs > MAX_ROUND_TRIP_MS) return;

    const measuredOffsetMs = Date.parse(headers.date) - Date.now();
    if (Number.isNaN(measuredOffsetMs)) return;

    const clockOffsetMs = Math.abs(measuredOffsetMs) > MAX_IGNORED_OFFSET_MS ? measuredOffsetMs : 0;
    if (Math.abs(clockOffsetMs - settingsStore.getState().clockOffsetMs) > MEASUREMENT_NOISE_MS) {
      settingsStore.setState({ clockOffsetMs });
    }
  }

  /** @returns {string} ISO 8601 */
  function getTimestamp(deviceTimeMs = Date.now()) {
    return new Date(deviceTimeMs + settingsStore.getState().clockOffsetMs).toISOString();
  }

  return { recordServerDate, getTimestamp };
}
