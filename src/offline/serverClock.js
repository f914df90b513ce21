import { clampValue } from '../utils/numbers';

const MAX_IGNORED_OFFSET_MS = 2 * 60 * 1000;
// The `Date` header has a resolution of one second and arrives after network latency.
const MEASUREMENT_NOISE_MS = 10 * 1000;
// A response that waited while the app was suspended has an old `Date` header.
const MAX_ROUND_TRIP_MS = 30 * 1000;
// A user sets the clock to the minute.
const CORRECTION_TOLERANCE_MS = 60 * 1000;

/** It falls only when the phone's clock is set back. It also rises while the phone sleeps. */
function getClockOriginMs() {
  return Date.now() - performance.now();
}

/** Correcting a slow clock leaves a gap as long as its offset, but so does sleep. Correcting a fast one sets it back. */
function canClockHaveChanged({ clockOffsetMs, clockVerifiedAtMs }, deviceTimeMs) {
  if (clockOffsetMs > 0) return deviceTimeMs - clockVerifiedAtMs > clockOffsetMs - CORRECTION_TOLERANCE_MS;
  return Date.now() < clockVerifiedAtMs - MEASUREMENT_NOISE_MS;
}

/** Removes the part of `unverifiedOffsetMs` that a correction of the phone's clock has made unnecessary. */
function applyMeasuredOffset({ unverifiedOffsetMs, ...record }, measuredOffsetMs) {
  if (!unverifiedOffsetMs) return record;
  const offsetMs = clampValue(
    measuredOffsetMs,
    Math.min(unverifiedOffsetMs, 0),
    Math.max(unverifiedOffsetMs, 0),
  );
  return { ...record, at: new Date(Date.parse(record.at) - unverifiedOffsetMs + offsetMs).toISOString() };
}

/**
 * The device time, corrected by the last known offset when the phone's clock is wrong.
 * @param {() => Promise} requestServerDate Makes a request, whose response reaches `recordServerDate`.
 */
export function createServerClock(settingsStore, requestServerDate) {
  let clockOriginMs = getClockOriginMs();

  function recordServerDate(headers, requestedAtMs) {
    // The phone's HTTP cache returns a cacheable response with its original `Date`.
    if (headers['cache-control']?.includes('max-age')) return;
    if (Date.now() - requestedAtMs > MAX_ROUND_TRIP_MS) return;

    const measuredOffsetMs = Date.parse(headers.date) - Date.now();
    if (Number.isNaN(measuredOffsetMs)) return;
    storeOffset(measuredOffsetMs);
    if (settingsStore.getState().clockOffsetMs !== 0) {
      settingsStore.setState({ clockVerifiedAtMs: Date.now() });
    }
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

  /** Notes that the app was running at `deviceTimeMs`. Returns whether the offset is known to apply at that time. */
  function verifyOffset(deviceTimeMs = Date.now()) {
    const settings = settingsStore.getState();
    if (settings.clockOffsetMs === 0) return true;
    if (settings.clockVerifiedAtMs === null) return false;

    const isVerified = !canClockHaveChanged(settings, deviceTimeMs);
    const clockVerifiedAtMs = isVerified ? Math.max(settings.clockVerifiedAtMs, deviceTimeMs) : null;
    settingsStore.setState({ clockVerifiedAtMs });
    return isVerified;
  }

  /**
   * The time fields of a record that is sent later, through `resolveCaptureTimes`. They include `unverifiedOffsetMs`
   * when the phone's clock may have been corrected since the offset was measured.
   * @returns {{ at: string, unverifiedOffsetMs?: number }}
   */
  function recordCaptureTime(deviceTimeMs) {
    const at = getTimestamp(deviceTimeMs);
    if (verifyOffset(deviceTimeMs)) return { at };
    return { at, unverifiedOffsetMs: settingsStore.getState().clockOffsetMs };
  }

  /** Resolves with `records` as they are sent. For an `unverifiedOffsetMs`, it first measures the offset again. */
  async function resolveCaptureTimes(records) {
    const { clockOffsetMs, clockVerifiedAtMs } = settingsStore.getState();
    const isOffsetVerified = clockOffsetMs === 0 || clockVerifiedAtMs !== null;
    if (!isOffsetVerified && records.some((record) => record.unverifiedOffsetMs)) await requestServerDate();
    return records.map((record) => applyMeasuredOffset(record, settingsStore.getState().clockOffsetMs));
  }

  return {
    recordServerDate,
    applyClockCorrection,
    getTimestamp,
    verifyOffset,
    recordCaptureTime,
    resolveCaptureTimes,
  };
}
