import { RateLimiterMemory } from 'rate-limiter-flexible';
import { OverloadError, RateLimitError } from '../../domain/errors.js';

const WINDOW_SECONDS = 60;

// These counters are in memory, so that a request costs no database round trip. Each process counts its own.
function createCounter(maxCount) {
  return new RateLimiterMemory({ points: maxCount, duration: WINDOW_SECONDS });
}

function getRetryAfterSeconds({ msBeforeNext }) {
  return Math.max(1, Math.ceil(msBeforeNext / 1000));
}

/** Counts by user, because the phones of a fleet share their carrier's NAT addresses. */
export function createUserLimit({ userRequestsPerMinute: maxCount }) {
  const counter = createCounter(maxCount);

  /** A write is refused with 503, because the app's offline queue does not retry a 4xx. */
  async function countRequest(userId, { isWrite }) {
    const usage = await counter.penalty(userId);
    if (usage.consumedPoints <= maxCount) return;

    const message = `The user has exceeded ${maxCount} requests a minute`;
    const retryAfterSeconds = getRetryAfterSeconds(usage);
    throw isWrite
      ? new OverloadError(message, retryAfterSeconds)
      : new RateLimitError(message, retryAfterSeconds);
  }

  return { countRequest };
}

/** Counts only failures, so that any number of users can sign in from one address. */
export function createSignInFailureLimit({ signInFailuresPerMinute: maxCount }) {
  const counter = createCounter(maxCount);

  async function assertAddressAllowed(address) {
    const usage = await counter.get(address);
    if (usage?.consumedPoints >= maxCount) {
      const message = `The address has reached ${maxCount} failed sign-in requests a minute`;
      throw new RateLimitError(message, getRetryAfterSeconds(usage));
    }
  }

  return { assertAddressAllowed, countFailure: (address) => counter.penalty(address) };
}
