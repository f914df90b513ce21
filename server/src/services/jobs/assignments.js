import { runAfterCommit } from '../../database/transactions.js';
import { NotFoundError, ValidationError } from '../../domain/errors.js';
import { assertReassignmentAllowed, normalizeRegistration } from '../../domain/jobs/fields.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { findVisibleUser } from '../../repositories/accounts/users.js';
import { transferJobDocuments } from '../../repositories/documents/documents.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { insertStatusEvent } from '../../repositories/jobs/statusEvents.js';
import { deleteMessageNotifications } from '../../repositories/notifications/notifications.js';
import { notifyDriver } from '../notifications/notifications.js';
import { restartTracking } from '../tracking/state.js';
import { getJobDetail } from './jobs.js';
import { modifyJob } from './modifyJob.js';

export async function getAssignableDriver(db, user, driverId, path = 'driverId') {
  const driver = await findVisibleUser(db, user, driverId);
  if (!driver) throw new NotFoundError(path, driverId);
  if (driver.role !== 'driver' || !driver.active) {
    throw new ValidationError({ path, message: 'must be the ID of an active driver' });
  }
  return driver;
}

/** Moves `currentJob`, which the caller has locked, to another driver. */
export async function changeDriver(dependencies, transaction, user, currentJob, driverId) {
  const driver = await getAssignableDriver(transaction, user, driverId);
  assertReassignmentAllowed(currentJob, driver);
  if (driver.id === currentJob.driverId) return currentJob;

  const currentTime = dependencies.clock.getCurrentTime();
  const job = await updateJob(transaction, currentJob.id, {
    driverId: driver.id,
    transporterId: driver.transporterId,
    updatedAt: currentTime,
  });
  await insertStatusEvent(transaction, {
    jobId: job.id,
    fromStatus: job.status,
    toStatus: job.status,
    newDriverId: driver.id,
    byUserId: user.id,
    at: currentTime,
    receivedAt: currentTime,
  });
  await transferJobDocuments(transaction, job);
  await restartTracking(transaction, job.id, currentTime);
  await deleteMessageNotifications(transaction, job.id, [currentJob.driverId]);
  await notifyDriver(dependencies, transaction, currentJob, { kind: 'job_changed', template: 'unassigned' });
  await notifyDriver(dependencies, transaction, job, { kind: 'assigned', template: 'assigned' });
  runAfterCommit(transaction, () => dependencies.eventPublisher.revokeJobAccess(currentJob, job));
  return job;
}

function hasOnlyVehicleChanged(previousJob, job) {
  const isSameVehicle =
    job.vehicleReg === previousJob.vehicleReg && job.trailerReg === previousJob.trailerReg;
  return job.driverId === previousJob.driverId && !isSameVehicle;
}

export async function reassignJob(dependencies, user, jobId, { driverId, ...vehicleChanges }) {
  const { clock } = dependencies;

  await modifyJob(dependencies, user, jobId, async (transaction, currentJob) => {
    assertRole(user, STAFF_ROLES);

    await changeDriver(dependencies, transaction, user, currentJob, driverId);
    const { vehicleReg, trailerReg } = { ...currentJob, ...vehicleChanges };
    const changedJob = await updateJob(transaction, jobId, {
      vehicleReg: normalizeRegistration(vehicleReg),
      trailerReg: normalizeRegistration(trailerReg),
      updatedAt: clock.getCurrentTime(),
    });
    if (hasOnlyVehicleChanged(currentJob, changedJob)) {
      await notifyDriver(dependencies, transaction, changedJob, {
        kind: 'job_changed',
        template: 'jobChanged',
      });
    }
    return changedJob;
  });
  return getJobDetail(dependencies, user, jobId);
}
