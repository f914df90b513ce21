import { estimateArrival } from '../domain/eta.js';
import { isFinalStatus } from '../domain/jobStatus.js';
import { clearRoute } from '../repositories/jobRoutes.js';
import { findTracking, saveTrackingBatch } from '../repositories/tracking.js';

/**
 * Recomputes the ETA after a change to the status, sites or route of a job that the caller has locked.
 * The first call after acceptance starts the no-signal timeout.
 */
export async function refreshTracking(transaction, jobId, currentTime, changes) {
  const tracking = { ...(await findTracking(transaction, jobId)), ...changes };
  if (tracking.job.status === 'assigned') return;
  // The last route covers only the end of the trip.
  if (isFinalStatus(tracking.job.status)) await clearRoute(transaction, jobId);

  const estimate = estimateArrival(tracking, currentTime);
  const [{ isSaved }] = await saveTrackingBatch(transaction, [{ tracking, estimate, positions: [] }]);
  if (!isSaved) await refreshTracking(transaction, jobId, currentTime, changes);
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
