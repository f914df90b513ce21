import { joinTracking, LAST_POSITION_SQL } from '../src/repositories/tracking/fields.js';
import { recordPositions } from '../src/services/tracking/positions.js';
import { getCruisingSpeedKmh, hasSignal, isStopped } from './seed/positions.js';
import { createLeg, findRouteName, isEnRoute, SIMULATED_ACCURACY_M } from './simulatedDriving.js';

const STEP_INTERVAL_MS = 5000;
const STEP_HOURS = STEP_INTERVAL_MS / (60 * 60 * 1000);
// A client reports at least every 30 s.
const CLIENT_IDLE_TIMEOUT_MS = 90 * 1000;

/** The jobs in progress on a seeded route that have a position, furthest along first. */
async function listSimulatedJobs(db) {
  const jobs = await db('jobs')
    .modify(joinTracking)
    .join('users', 'users.id', 'jobs.driverId')
    .where('jobs.segment', 'in_progress')
    .whereNotNull('jobTracking.positionAt')
    .orderBy('jobs.status', 'desc')
    .select('jobs.*', { driverName: 'users.name', lastPosition: db.raw(LAST_POSITION_SQL) });
  return jobs.filter((job) => findRouteName(job) && hasSignal(job.driverName));
}

/** A vehicle parks at the end of its leg: only its driver changes the status. */
function getNextPosition(job, at) {
  if (!isEnRoute(job.status) || isStopped(job.driverName)) {
    return { ...job.lastPosition, speedKmh: 0, accuracyM: SIMULATED_ACCURACY_M, at };
  }

  const leg = createLeg(job);
  const offsetKm = leg.getOffsetKm(job.lastPosition);
  const stepKm = Math.min(getCruisingSpeedKmh(job.driverName) * STEP_HOURS, leg.lengthKm - offsetKm);
  return leg.buildPosition(offsetKm + stepKm, stepKm / STEP_HOURS, at);
}

async function listReportingDriverIds(db, jobs, currentTime) {
  const rows = await db('positions')
    .whereIn(
      'jobId',
      jobs.map((job) => job.id),
    )
    .where('at', '>', new Date(currentTime - CLIENT_IDLE_TIMEOUT_MS))
    .whereRaw('accuracy_m is distinct from ?', [SIMULATED_ACCURACY_M])
    .distinct('driverId');
  return rows.map((row) => row.driverId);
}

/** Continues from the stored positions, so it needs no state of its own and survives a restart. */
export async function moveVehicles(dependencies) {
  const { db, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const jobs = await listSimulatedJobs(db);
  const reportingDriverIds = await listReportingDriverIds(db, jobs, currentTime);

  for (const { id, driverId } of jobs.filter((job) => !reportingDriverIds.includes(job.driverId))) {
    const leadingJob = jobs.find((job) => job.driverId === driverId);
    const position = getNextPosition(leadingJob, currentTime);
    await recordPositions(dependencies, { id: driverId, role: 'driver' }, id, [position]);
  }
}

export function startVehicleSimulator(dependencies) {
  setInterval(() => {
    moveVehicles(dependencies).catch((error) =>
      dependencies.logger.warn({ err: error }, 'Cannot move the simulated vehicles'),
    );
  }, STEP_INTERVAL_MS);
}
