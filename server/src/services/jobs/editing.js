import { EditConflictError } from '../../domain/errors.js';
import { getAssignableDriver, hasAssignmentChanged } from '../../domain/jobs/assignments.js';
import {
  hasScheduleChanged,
  listFieldChanges,
  mergeJobEdit,
  VEHICLE_FIELDS,
} from '../../domain/jobs/changes.js';
import { assertJobEditable, assertReassignmentAllowed } from '../../domain/jobs/fields.js';
import { assertJobFitsOrder } from '../../domain/orders/orderJobs.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { hasSameSiteLocations } from '../../domain/tracking/routes.js';
import { findVisibleUser } from '../../repositories/accounts/users.js';
import { insertJobChanges } from '../../repositories/jobs/changes.js';
import { upsertJobSites } from '../../repositories/jobs/dispatchHistory.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { notifyDriver } from '../notifications/notifications.js';
import { lockOrderForJob } from '../orders/links.js';
import { refreshProofSummary } from '../proofs/proofs.js';
import { rerouteJob } from '../tracking/state.js';
import { startNextAssignment } from './assignments.js';
import { resolveJobFields, resolveJobValues } from './fields.js';
import { getJobDetail } from './jobs.js';
import { modifyJob } from './modifyJob.js';

/** The driver's record, with their last vehicle. */
async function getNewDriver(db, user, driverId) {
  const driver = await findVisibleUser(db, user, driverId);
  return getAssignableDriver(driver ? [driver] : [], driverId);
}

/** The vehicle of one transporter never passes to another by default. `vehicleReg` is empty while unknown. */
function getVehicleOfNewTransporter(driver, { vehicleReg, trailerReg }) {
  if (vehicleReg) return { vehicleReg, trailerReg };
  return {
    vehicleReg: driver.lastVehicleReg,
    trailerReg: trailerReg === undefined ? driver.lastTrailerReg : trailerReg,
  };
}

async function notifyDriverOfChanges(dependencies, transaction, previousJob, job) {
  const isUrgent = hasScheduleChanged(previousJob, job);
  await notifyDriver(dependencies, transaction, job, {
    kind: 'job_changed',
    template: isUrgent ? 'scheduleChanged' : 'jobChanged',
    isUrgent,
  });
}

/**
 * Stores the new `driverId` and EDITABLE_JOB_FIELDS of a locked job, with their history, assignment and notifications.
 * @param {object} input The request, of which only the presence of `vehicleReg` and `trailerReg` matters.
 */
async function saveJobValues(dependencies, transaction, user, previousJob, values, input) {
  const isNewDriver = values.driverId !== previousJob.driverId;
  const driver = isNewDriver ? await getNewDriver(transaction, user, values.driverId) : null;
  const transporterId = driver?.transporterId ?? previousJob.transporterId;
  assertReassignmentAllowed(previousJob, transporterId);

  const isNewTransporter = transporterId !== previousJob.transporterId;
  const vehicle = isNewTransporter ? getVehicleOfNewTransporter(driver, input) : {};
  const fields = await resolveJobFields(transaction, user, { ...values, ...vehicle });
  const changes = listFieldChanges(previousJob, fields);
  if (!isNewDriver && changes.length === 0) return previousJob;
  if (previousJob.orderId) {
    const order = await lockOrderForJob(transaction, user, previousJob.orderId);
    assertJobFitsOrder(order, { ...fields, transporterId }, 'driverId');
  }

  const updatedAt = dependencies.clock.getCurrentTime();
  const job = await updateJob(transaction, previousJob.id, {
    ...fields,
    driverId: values.driverId,
    transporterId,
    updatedAt,
  });
  await insertJobChanges(transaction, changes, {
    jobId: job.id,
    transporterId: isNewTransporter ? null : transporterId,
    byUserId: user.id,
    at: updatedAt,
  });
  if (hasAssignmentChanged(previousJob, job)) {
    await startNextAssignment(dependencies, transaction, user, previousJob, job);
  }
  if (!hasSameSiteLocations(previousJob, job)) await rerouteJob(transaction, job.id, updatedAt);
  if (!isNewDriver) await notifyDriverOfChanges(dependencies, transaction, previousJob, job);
  if (changes.some(({ field }) => !VEHICLE_FIELDS.includes(field))) await upsertJobSites(transaction, job.id);
  return refreshProofSummary(transaction, job, updatedAt);
}

/** `original` holds the values that the editor started from. Without it, `changes` overwrite the current ones. */
export async function editJob(dependencies, user, jobId, { original, ...changes }) {
  await modifyJob(dependencies, user, jobId, async (transaction, job) => {
    assertRole(user, STAFF_ROLES);
    assertJobEditable(job);

    const resolveVersion = async (version) => ({
      ...(await resolveJobValues(transaction, user, version)),
      driverId: version.driverId.toLowerCase(),
    });
    const values = mergeJobEdit({
      original: await resolveVersion({ ...job, ...original }),
      edited: await resolveVersion({ ...job, ...original, ...changes }),
      current: job,
    });
    return saveJobValues(dependencies, transaction, user, job, values, changes);
  });
  return getJobDetail(dependencies, user, jobId);
}

export async function reassignJob(dependencies, user, jobId, { originalDriverId, ...input }) {
  const driverId = input.driverId.toLowerCase();
  await modifyJob(dependencies, user, jobId, (transaction, job) => {
    assertRole(user, STAFF_ROLES);
    if (originalDriverId && ![originalDriverId.toLowerCase(), driverId].includes(job.driverId)) {
      throw new EditConflictError(['driverId']);
    }
    return saveJobValues(dependencies, transaction, user, job, { ...job, ...input, driverId }, input);
  });
  return getJobDetail(dependencies, user, jobId);
}
