import { enqueueTask } from '../../database/tasks.js';
import { isFinalStatus } from '../../domain/jobs/status.js';
import { advanceTracking } from '../../domain/tracking/eta.js';
import { isLoaded } from '../../domain/tracking/routes.js';
import { SPEED_WINDOW_MS } from '../../domain/tracking/speedWindow.js';
import { advanceTrack, EMPTY_TRACK } from '../../domain/tracking/track.js';
import { deleteLocationAlerts } from '../../repositories/tracking/alerts.js';
import { findLane, findLaneModelBatch } from '../../repositories/tracking/lanes.js';
import { listJobPositions } from '../../repositories/tracking/positions.js';
import { clearRoute } from '../../repositories/tracking/routes.js';
import {
  endTracking,
  findTrackingBatch,
  lockTracking,
  saveTrackingBatch,
} from '../../repositories/tracking/state.js';

export function scheduleLaneTrip(db, jobId) {
  return enqueueTask(db, 'recordLaneTrip', { jobId }, { taskKey: `lane-trip:${jobId}` });
}

/** The stored positions of the job's current driver since `startTime`, as `advanceTrack` takes them. */
export async function listTrackPositions(db, job, startTime) {
  const rows = await listJobPositions(db, job.id, startTime);
  return rows.flatMap(({ driverId, ...position }) => (driverId === job.driverId ? [position] : []));
}

/** The track of a job that has none stored. */
export async function rebuildTrack(db, { job, positionAt }) {
  if (!positionAt) return EMPTY_TRACK;
  return advanceTrack(EMPTY_TRACK, await listTrackPositions(db, job, positionAt - SPEED_WINDOW_MS));
}

async function loadTracking(transaction, jobId) {
  const [tracking] = await findTrackingBatch(transaction, [jobId]);
  const lane = await findLane(transaction, tracking.job);
  const [laneModel] =
    lane?.modelId && isLoaded(tracking.job) ? await findLaneModelBatch(transaction, [lane.modelId]) : [];
  return {
    ...tracking,
    track: tracking.track ?? (await rebuildTrack(transaction, tracking)),
    laneId: lane?.id,
    laneModel,
  };
}

/**
 * Recomputes the lane and the ETA after a change to the status, sites or route of a job that the caller has locked.
 * Every such change must call it, because the new version is what invalidates each process's cached state.
 * The first call after acceptance starts the no-signal timeout.
 */
export async function refreshTracking(transaction, jobId, currentTime, changes) {
  await lockTracking(transaction, jobId);
  const storedTracking = await loadTracking(transaction, jobId);
  const { status } = storedTracking.job;
  if (status === 'assigned') return;

  const tracking = advanceTracking({ ...storedTracking, ...changes }, [], currentTime);
  await saveTrackingBatch(transaction, [{ tracking, positions: [] }]);
  if (status === 'at_offloading') await scheduleLaneTrip(transaction, jobId);
  if (isFinalStatus(status)) {
    // The last route covers only the end of the trip.
    await clearRoute(transaction, jobId);
    await endTracking(transaction, jobId);
  }
}

/** Discards the route and the ETA to a site that has moved. */
export async function rerouteJob(transaction, jobId, currentTime) {
  await clearRoute(transaction, jobId);
  await refreshTracking(transaction, jobId, currentTime);
}

/** Removes the previous driver's location from the live state, and from the route and alerts that derive from it. */
export async function restartTracking(transaction, jobId, currentTime) {
  await clearRoute(transaction, jobId);
  await deleteLocationAlerts(transaction, jobId);
  await refreshTracking(transaction, jobId, currentTime, { track: EMPTY_TRACK, startedAt: currentTime });
}
