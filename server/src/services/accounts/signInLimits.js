import { hashWithSecret } from '../../domain/accounts/credentials.js';
import { RateLimitError } from '../../domain/errors.js';
import { createRateLimiter } from '../../repositories/accounts/rateLimits.js';

const CODE_LIMITS = [
  { name: 'codes-per-hour', maxCount: 5, windowSeconds: 60 * 60 },
  { name: 'codes-per-day', maxCount: 10, windowSeconds: 24 * 60 * 60 },
];

function updateCounters({ db, config }, phone, updateCounter) {
  const key = hashWithSecret(config.authSecret, phone);
  return Promise.all(CODE_LIMITS.map((limit) => updateCounter(createRateLimiter(db, limit), key)));
}

/** Decrements the count of a code that was not sent. */
export async function releaseCodeQuota(dependencies, phone) {
  await updateCounters(dependencies, phone, (limiter, key) => limiter.reward(key));
}

export async function consumeCodeQuota(dependencies, phone) {
  const counters = await updateCounters(dependencies, phone, (limiter, key) => limiter.penalty(key));
  const exceededCounters = counters.filter(
    (counter, index) => counter.consumedPoints > CODE_LIMITS[index].maxCount,
  );
  if (exceededCounters.length === 0) return;

  await releaseCodeQuota(dependencies, phone);
  const retryAfterMs = Math.max(...exceededCounters.map((counter) => counter.msBeforeNext));
  throw new RateLimitError('Too many codes were requested for this phone', Math.ceil(retryAfterMs / 1000));
}

export async function resetCodeQuota(dependencies, phone) {
  await updateCounters(dependencies, phone, (limiter, key) => limiter.delete(key));
}
