import QuickLRU from 'quick-lru';

// About 3 KB each, plus the line of a route provider. QuickLRU holds up to twice this number.
const MAX_JOB_COUNT = 25_000;

/**
 * The live state that this process last saved for each job, which spares the next position request its read. An entry
 * may be stale: the write that follows then fails its version check, and the request starts again from the database.
 */
export function createTrackingCache() {
  const trackingByJobId = new QuickLRU({ maxSize: MAX_JOB_COUNT });

  /** Removes the entry, so that a retry or a concurrent request reads the database. */
  function takeTracking(jobId, driverId) {
    const tracking = trackingByJobId.peek(jobId);
    trackingByJobId.delete(jobId);
    return tracking?.job.driverId === driverId ? tracking : undefined;
  }

  /** Follows the write that gave `previousTracking` its next version, with `track`. */
  function storeTracking(previousTracking, track) {
    const { job, version } = previousTracking;
    trackingByJobId.set(job.id, { ...previousTracking, version: version + 1, track, isCached: true });
  }

  return { takeTracking, storeTracking };
}
