import { splitTrails, summarizeTrail } from '../../domain/tracking/trails.js';
import { storeSiteExitTimes } from '../../repositories/orders/standingTime.js';
import {
  deleteDriverPositions,
  deleteJobPositions,
  insertRetainedTrail,
  listEndedJobIdsWithPositions,
  lockJobDrivers,
} from '../../repositories/tracking/positions.js';
import { clearDriverTracking } from '../../repositories/tracking/state.js';
import { removeDriverFromLanes } from './lanes.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Replaces the positions of each job that ended over POSITION_RETENTION_DAYS ago with its lines and stops. */
export async function removeExpiredPositions({ db, clock, config }) {
  if (!config.positionRetentionDays) return;

  const endThreshold = new Date(clock.getCurrentTime() - config.positionRetentionDays * DAY_MS);
  for (const jobId of await listEndedJobIdsWithPositions(db, endThreshold)) {
    await db.transaction(async (transaction) => {
      await lockJobDrivers(transaction, jobId);
      await storeSiteExitTimes(transaction, { jobId });
      for (const trail of splitTrails(await deleteJobPositions(transaction, jobId))) {
        await insertRetainedTrail(transaction, jobId, trail[0].driverId, summarizeTrail(trail));
      }
    });
  }
}

/** Deletes the driver's positions, and all that derives from them except each job's site exit times. */
export async function deleteDriverLocationData(transaction, driverId, currentTime) {
  await storeSiteExitTimes(transaction, { driverId });
  await deleteDriverPositions(transaction, driverId);
  await clearDriverTracking(transaction, driverId);
  await removeDriverFromLanes(transaction, driverId, currentTime);
}
