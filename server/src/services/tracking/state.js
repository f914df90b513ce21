import { OverloadError } from '../../domain/errors.js';
import { isFinalStatus } from '../../domain/jobs/status.js';
import { estimateArrival } from '../../domain/tracking/eta.js';
import { clearRoute } from '../../repositories/tracking/routes.js';
import { findTracking, saveTrackingBatch } from '../../repositories/tracking/state.js';

const MAX_WRITE_ATTEMPT_COUNT = 50;

/** Repeats `attemptWrite` until it resolves with a truthy value, which it returns. */
export async function retryOnVersionConflict(jobId, attemptWrite) {
  for (let attemptCount = 0; attemptCount < MAX_WRITE_ATTEMPT_COUNT; attemptCount += 1) {
    const result = await attemptWrite();
    if (result) return result;
  }
  throw new OverloadError(`Job "${jobId}" had ${MAX_WRITE_ATTEMPT_COUNT} consecutive version conflicts`, 1);
}

/**
 * Recomputes the ETA after a change to the status, sites or route of a job that the caller has locked.
 * The first call after acceptance starts the no-signal timeout.
 */
export async function refreshTracking(transaction, jobId, currentTime, changes) {
  await retryOnVersionConflict(jobId, async () => {
    const tracking = { ...(await findTracking(transaction, jobId)), ...changes };
    if (tracking.job.status === 'assigned') return true;
    // The last route covers only the end of the trip.
    if (isFinalStatus(tracking.job.status)) await clearRoute(transaction, jobId);

    const estimate = estimateArrival(tracking, currentTime);
    const [{ isSaved }] = await saveTrackingBatch(transaction, [{ tracking, estimate, positions: [] }]);
    return isSaved;
  });
}

/** Discards the route and the ETA to a site that has moved. */
export async function rerouteJob(transaction, jobId, currentTime) {
  await clearRoute(transaction, jobId);
  await refreshTracking(transaction, jobId, currentTime);
}

/** Removes the previous driver's location from the live state, and from the route that starts at it. */
export async function restartTracking(transaction, jobId, currentTime) {
  await clearRoute(transaction, jobId);
  await refreshTracking(transaction, jobId, currentTime, { lastPosition: null, startedAt: currentTime });
}
