/** The absolute value ends a wait that began before the phone's clock was set back. */
export function getElapsedMs(startTimeMs) {
  return Math.abs(Date.now() - startTimeMs);
}

/**
 * Capped exponential backoff, and never less than `retryAfterSeconds`. The jitter spreads a fleet's retries.
 * `retryCount` is 0 after the first failure.
 */
export function getBackoffDelayMs({ initialDelayMs, maxDelayMs, retryCount, retryAfterSeconds = 0 }) {
  const minDelayMs = Math.max(
    Math.min(initialDelayMs * 2 ** retryCount, maxDelayMs) / 2,
    retryAfterSeconds * 1000,
  );
  return Math.round(minDelayMs * (1 + Math.random()));
}
