import { acquireAdvisoryLock } from '../../database/transactions.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { buildLane, MAX_LANE_TRIP_AGE_MS } from '../../domain/tracking/lanes.js';
import { summarizeLaneTrip } from '../../domain/tracking/laneTrips.js';
import { splitTrails } from '../../domain/tracking/trails.js';
import { lockJob } from '../../repositories/jobs/jobs.js';
import {
  deleteDriverLaneTrips,
  deleteExpiredLaneTrips,
  findJobWithLegTimes,
  findLane,
  insertLane,
  listJobIdsAwaitingLane,
  listLaneIdsWithExpiredTrips,
  listLaneTripSummaries,
  lockLane,
  updateLane,
  upsertLaneTrip,
} from '../../repositories/tracking/lanes.js';
import { hasRetainedTrail, listJobPositions, lockJobDrivers } from '../../repositories/tracking/positions.js';
import { publishJobAfterCommit } from '../jobs/modifyJob.js';
import { refreshTracking } from './state.js';

function getArrivalThreshold(currentTime) {
  return new Date(currentTime - MAX_LANE_TRIP_AGE_MS);
}

async function rebuildLane(transaction, laneId, currentTime) {
  await lockLane(transaction, laneId);
  const summaries = await listLaneTripSummaries(transaction, laneId, getArrivalThreshold(currentTime));
  await updateLane(transaction, laneId, summaries.length > 0 ? buildLane(summaries) : null);
}

/** Returns false when the job has no usable loaded leg. Of several drivers' trails, the one that arrived counts. */
async function addTripToLane(transaction, job, currentTime) {
  await lockJobDrivers(transaction, job.id);
  const trails = splitTrails(await listJobPositions(transaction, job.id));
  const trail = trails.findLast(([firstPosition]) => firstPosition.at <= job.arrivedAt);
  const summary = trail && summarizeLaneTrip(trail, job);
  if (!summary) return false;

  await acquireAdvisoryLock(transaction, `lane-creation:${job.orgId}`);
  const lane = (await findLane(transaction, job)) ?? (await insertLane(transaction, job));
  await upsertLaneTrip(transaction, {
    jobId: job.id,
    laneId: lane.id,
    driverId: trail[0].driverId,
    arrivedAt: job.arrivedAt,
    summary,
  });
  await rebuildLane(transaction, lane.id, currentTime);
  return true;
}

/** Updates the lane of a job that has reached its offloading site, and gives a new lane to the jobs that are on it. */
export async function recordLaneTrip(dependencies, { jobId }) {
  const { db, clock } = dependencies;
  const job = await findJobWithLegTimes(db, jobId);
  if (!job?.arrivedAt || (await hasRetainedTrail(db, jobId))) return;
  if (!(await db.transaction((transaction) => addTripToLane(transaction, job, clock.getCurrentTime())))) {
    return;
  }

  for (const otherJobId of await listJobIdsAwaitingLane(db, job)) {
    await db.transaction(async (transaction) => {
      const otherJob = await lockJob(transaction, otherJobId);
      await refreshTracking(transaction, otherJobId, clock.getCurrentTime());
      publishJobAfterCommit(dependencies, transaction, otherJob);
    });
  }
}

export async function removeExpiredLaneTrips({ db, clock }) {
  const currentTime = clock.getCurrentTime();
  const arrivalThreshold = getArrivalThreshold(currentTime);
  for (const laneId of await listLaneIdsWithExpiredTrips(db, arrivalThreshold)) {
    await db.transaction(async (transaction) => {
      await deleteExpiredLaneTrips(transaction, laneId, arrivalThreshold);
      await rebuildLane(transaction, laneId, currentTime);
    });
  }
}

export async function removeDriverFromLanes(transaction, driverId, currentTime) {
  for (const laneId of await deleteDriverLaneTrips(transaction, driverId)) {
    await rebuildLane(transaction, laneId, currentTime);
  }
}

/** The contract's `LaneSummary`. */
export async function getLaneSummary({ db }, user, { loadingLat, loadingLng, offloadingLat, offloadingLng }) {
  assertRole(user, STAFF_ROLES);
  const lane = await findLane(db, {
    orgId: user.orgId,
    loading: { lat: loadingLat, lng: loadingLng },
    offloading: { lat: offloadingLat, lng: offloadingLng },
  });
  return { tripCount: lane?.tripCount ?? 0, durationSeconds: lane?.durationSeconds ?? null };
}
