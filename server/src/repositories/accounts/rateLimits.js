import { RateLimiterPostgres } from 'rate-limiter-flexible';

/** A counter that all processes share. */
export function createRateLimiter(db, { name, maxCount, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
}

export async function deleteExpiredRateLimits(db, currentTime) {
  await db('rateLimits').where('expire', '<', currentTime.getTime()).delete();
}
