import { randomUUID } from 'node:crypto';
import { buildAssignment, getAssignableDriver } from '../../domain/jobs/assignments.js';
import { assertDistinctAssignments, normalizeVehicle } from '../../domain/jobs/fields.js';
import { assertJobFitsOrder, assertOrderOpen } from '../../domain/orders/orderJobs.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { insertAssignments, listAssignableUsers } from '../../repositories/jobs/assignments.js';
import { upsertJobSites } from '../../repositories/jobs/dispatchHistory.js';
import { allocateJobRefs, insertJobs, listVisibleJobRows } from '../../repositories/jobs/jobs.js';
import { notifyEachUser, toJobContent } from '../notifications/notifications.js';
import { lockOrderForJob } from '../orders/links.js';
import { resolveJobFields } from './fields.js';
import { getJobDetail } from './jobs.js';
import { publishJobAfterCommit } from './modifyJob.js';
import { runSerialTransaction } from './serialTransactions.js';

/**
 * Job numbers serialise an organisation's inserts anyway. This also serialises the checks before them, such as
 * whether an ID is repeated or an order has a load left.
 */
export function runJobCreation({ db }, user, callback) {
  return runSerialTransaction(db, `job-creation:${user.orgId}`, callback);
}

/**
 * Inserts validated jobs that share their sites, with a number of queries that does not depend on their count.
 * The caller notifies the drivers.
 */
export async function insertAssignedJobs(dependencies, transaction, orgId, inputs) {
  const currentTime = dependencies.clock.getCurrentTime();
  const times = { statusChangedAt: currentTime, createdAt: currentTime, updatedAt: currentTime };
  const refs = await allocateJobRefs(transaction, orgId, inputs.length);
  const jobs = await insertJobs(
    transaction,
    inputs.map((input, index) => ({ ...input, ...times, orgId, ref: refs[index] })),
  );
  await insertAssignments(
    transaction,
    jobs.map((job) => buildAssignment(job)),
  );
  // Used sites are stored for each transporter.
  const jobIdsByTransporter = new Map(jobs.map(({ transporterId, id }) => [transporterId, id]));
  for (const jobId of jobIdsByTransporter.values()) await upsertJobSites(transaction, jobId);
  for (const job of jobs) publishJobAfterCommit(dependencies, transaction, job);
  return jobs;
}

/** Validates the load and each assignment, and returns the arguments of `insertAssignedJobs`. */
async function resolveJobInputs(transaction, user, { orderId, ...load }, assignments) {
  const users = await listAssignableUsers(
    transaction,
    user,
    assignments.map(({ driverId }) => driverId),
  );
  const drivers = assignments.map(({ driverId, driverPath }) =>
    getAssignableDriver(users, driverId, driverPath),
  );
  const fields = await resolveJobFields(transaction, user, load);
  const order = orderId ? await lockOrderForJob(transaction, user, orderId) : null;
  if (order) assertOrderOpen(order);

  return assignments.map((assignment, index) => {
    const input = {
      ...fields,
      ...normalizeVehicle(assignment),
      id: assignment.id,
      orderId: order?.id,
      driverId: drivers[index].id,
      transporterId: drivers[index].transporterId,
      createdBy: user.id,
    };
    if (order) assertJobFitsOrder(order, input, assignment.driverPath);
    return input;
  });
}

/**
 * Creates a job for each assignment whose ID is new, or none. Returns the jobs in the order of `assignments`.
 * @param {object[]} assignments `driverPath` is the request field that an error about the driver names.
 */
function createJobs(dependencies, user, load, assignments) {
  const jobIds = assignments.map(({ id }) => id.toLowerCase());

  return runJobCreation(dependencies, user, async (transaction) => {
    const jobs = await listVisibleJobRows(transaction, user, jobIds);
    const newAssignments = assignments.filter(
      (assignment, index) => !jobs.some(({ id }) => id === jobIds[index]),
    );
    if (newAssignments.length > 0) {
      const inputs = await resolveJobInputs(transaction, user, load, newAssignments);
      const newJobs = await insertAssignedJobs(dependencies, transaction, user.orgId, inputs);
      const notifications = newJobs.map((job) => ({
        userId: job.driverId,
        ...toJobContent(job, { kind: 'assigned', template: 'assigned' }),
      }));
      await notifyEachUser(dependencies, transaction, notifications);
      jobs.push(...newJobs);
    }
    return jobIds.map((jobId) => jobs.find(({ id }) => id === jobId));
  });
}

export async function createJob(dependencies, user, input) {
  assertRole(user, STAFF_ROLES);

  const { id = randomUUID(), driverId, vehicleReg, trailerReg, ...load } = input;
  const [job] = await createJobs(dependencies, user, load, [
    { id, driverId, vehicleReg, trailerReg, driverPath: 'driverId' },
  ]);
  return getJobDetail(dependencies, user, job.id);
}

export async function createJobBatch(dependencies, user, { assignments, ...load }) {
  assertRole(user, STAFF_ROLES);
  assertDistinctAssignments(assignments);

  const jobs = await createJobs(
    dependencies,
    user,
    load,
    assignments.map((assignment, index) => ({ ...assignment, driverPath: `assignments.${index}.driverId` })),
  );
  return { items: jobs.map(({ id, ref, driverId }) => ({ id, ref, driverId })) };
}
