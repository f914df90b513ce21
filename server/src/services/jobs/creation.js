import { randomUUID } from 'node:crypto';
import { acquireAdvisoryLock } from '../../database/transactions.js';
import { buildAssignment } from '../../domain/jobs/assignments.js';
import { assertDistinctAssignments, formatJobRef } from '../../domain/jobs/fields.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { allocateJobNumber } from '../../repositories/accounts/organisations.js';
import { insertAssignment } from '../../repositories/jobs/assignments.js';
import { upsertJobSites } from '../../repositories/jobs/dispatchHistory.js';
import { findVisibleJobRow, insertJob } from '../../repositories/jobs/jobs.js';
import { notifyDriver } from '../notifications/notifications.js';
import { getAssignableDriver } from './assignments.js';
import { resolveJobFields } from './fields.js';
import { getJobDetail } from './jobs.js';
import { publishJobAfterCommit } from './modifyJob.js';

/** @param {string} driverPath The request field that an error about the driver names. */
async function insertAssignedJob(
  dependencies,
  transaction,
  user,
  { id = randomUUID(), ...input },
  driverPath,
) {
  // Job numbers serialise an organisation's inserts anyway, and a lock for each ID could deadlock two batches.
  await acquireAdvisoryLock(transaction, `job-creation:${user.orgId}`);
  const existingJob = await findVisibleJobRow(transaction, user, id);
  if (existingJob) return existingJob;

  const driver = await getAssignableDriver(transaction, user, input.driverId, driverPath);
  const currentTime = dependencies.clock.getCurrentTime();
  const job = await insertJob(transaction, {
    ...(await resolveJobFields(transaction, user, input)),
    id,
    ref: formatJobRef(await allocateJobNumber(transaction, user.orgId)),
    orgId: user.orgId,
    transporterId: driver.transporterId,
    driverId: driver.id,
    createdBy: user.id,
    statusChangedAt: currentTime,
    createdAt: currentTime,
    updatedAt: currentTime,
  });
  await insertAssignment(transaction, buildAssignment(job));
  await upsertJobSites(transaction, job.id);
  await notifyDriver(dependencies, transaction, job, { kind: 'assigned', template: 'assigned' });
  publishJobAfterCommit(dependencies, transaction, job);
  return job;
}

export async function createJob(dependencies, user, input) {
  assertRole(user, STAFF_ROLES);

  const job = await dependencies.db.transaction((transaction) =>
    insertAssignedJob(dependencies, transaction, user, input, 'driverId'),
  );
  return getJobDetail(dependencies, user, job.id);
}

/** Creates one job for each assignment, or none. */
export async function createJobBatch(dependencies, user, { assignments, ...sharedInput }) {
  assertRole(user, STAFF_ROLES);
  assertDistinctAssignments(assignments);

  const jobs = await dependencies.db.transaction(async (transaction) => {
    const insertedJobs = [];
    for (const [index, assignment] of assignments.entries()) {
      const input = { ...sharedInput, ...assignment };
      const driverPath = `assignments.${index}.driverId`;
      insertedJobs.push(await insertAssignedJob(dependencies, transaction, user, input, driverPath));
    }
    return insertedJobs;
  });
  return { items: jobs.map(({ id, ref, driverId }) => ({ id, ref, driverId })) };
}
