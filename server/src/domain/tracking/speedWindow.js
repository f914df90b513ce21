export const SPEED_WINDOW_MS = 15 * 60 * 1000;
export const MIN_MOVING_SPEED_KMH = 5;
const BUCKET_DURATION_MS = 60 * 1000;
const KMH_PER_METRE_PER_MS = 3600;

// A speed window sums the last 15 minutes of movement, so that no request has to read earlier positions. It is a
// list of buckets of about a minute, oldest first: `[durationMs, distanceM, stationaryMs]`.
const [DURATION_INDEX, DISTANCE_INDEX, STATIONARY_INDEX] = [0, 1, 2];

function addBuckets(bucket, otherBucket) {
  return [bucket[0] + otherBucket[0], bucket[1] + otherBucket[1], bucket[2] + otherBucket[2]];
}

function sumField(buckets, fieldIndex) {
  return buckets.reduce((sum, bucket) => sum + bucket[fieldIndex], 0);
}

export function advanceSpeedWindow(speedWindow, durationMs, speedKmh) {
  const distanceM = Math.round((speedKmh * durationMs) / KMH_PER_METRE_PER_MS);
  const interval = [durationMs, distanceM, speedKmh < MIN_MOVING_SPEED_KMH ? durationMs : 0];
  const buckets = [...speedWindow];
  const isLastBucketOpen = buckets.at(-1)?.[DURATION_INDEX] + durationMs <= BUCKET_DURATION_MS;
  buckets.push(isLastBucketOpen ? addBuckets(buckets.pop(), interval) : interval);

  let totalMs = sumField(buckets, DURATION_INDEX);
  while (totalMs > SPEED_WINDOW_MS) totalMs -= buckets.shift()[DURATION_INDEX];
  return buckets;
}

/** The average is weighted by time, because a fast vehicle reports more often than a parked one. */
export function summarizeSpeedWindow(speedWindow, currentSpeedKmh) {
  const durationMs = sumField(speedWindow, DURATION_INDEX);
  const distanceM = sumField(speedWindow, DISTANCE_INDEX);
  return {
    averageSpeedKmh: durationMs > 0 ? (distanceM / durationMs) * KMH_PER_METRE_PER_MS : currentSpeedKmh,
    stationaryMs: sumField(speedWindow, STATIONARY_INDEX),
  };
}
