export const MAX_AHEAD_MS = 5 * 60 * 1000;
const MAX_BEHIND_MS = 30 * 24 * 60 * 60 * 1000;

export function isPlausibleDeviceTime(deviceTime, receivedAt) {
  const offsetMs = new Date(deviceTime) - receivedAt;
  return offsetMs <= MAX_AHEAD_MS && offsetMs >= -MAX_BEHIND_MS;
}

/** The time to record for a queued write: the device's when it is present and plausible. */
export function resolveDeviceTime(deviceTime, receivedAt) {
  return deviceTime && isPlausibleDeviceTime(deviceTime, receivedAt) ? new Date(deviceTime) : receivedAt;
}
