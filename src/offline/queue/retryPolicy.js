const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;
const FAILED_ATTEMPT_THRESHOLD = 3;

/** Capped exponential backoff. The jitter spreads a fleet's retries after a server outage. */
export function getRetryDelayMs(retryCount, randomFraction = Math.random()) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (1 - randomFraction / 4);
}

export function hasFailedRepeatedly(item) {
  return item.failedAttemptCount >= FAILED_ATTEMPT_THRESHOLD;
}

/** @returns {'queued' | 'uploading' | 'failed'} */
export function getUploadState(item, { activeItemId, isOnline }) {
  if (item.rejectionCode) return 'failed';
  if (!isOnline) return 'queued';
  if (item.id === activeItemId) return 'uploading';
  return hasFailedRepeatedly(item) ? 'failed' : 'queued';
}
