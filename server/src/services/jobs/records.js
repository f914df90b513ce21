import { MAX_CLOCK_ERROR_MS, resolveDeviceTime } from '../../domain/deviceTime.js';
import { NotFoundError } from '../../domain/errors.js';
import { findAssignmentAt, listWritableAssignments } from '../../domain/jobs/assignments.js';
import { isStaff } from '../../domain/roles.js';
import { getRecordScope, isRecordVisible } from '../../domain/visibility.js';
import { listAssignmentRows } from '../../repositories/jobs/assignments.js';
import { lockJob, lockVisibleJob } from '../../repositories/jobs/jobs.js';
import { publishJobAfterCommit } from './modifyJob.js';

/** A record that was queued before a change of transporter must not reach the next one. */
function findStaffAssignment(assignments, staffUser, capturedAt) {
  const visibleAssignments = assignments.filter((assignment) => isRecordVisible(assignment, staffUser));
  return findAssignmentAt(visibleAssignments, capturedAt.getTime() + MAX_CLOCK_ERROR_MS);
}

/**
 * Locks the job to which `user` adds a record, and finds the assignment that the record belongs to. It also admits
 * a previous driver within the hand-in period, for whom `handedOverAt` is the time at which they lost the job.
 * @returns {Promise<{ job: object, assignment: object, handedOverAt: Date | null, capturedAt: Date, receivedAt: Date }>}
 */
export async function lockRecordOwner({ clock }, transaction, user, { jobId, deviceTime }) {
  const receivedAt = clock.getCurrentTime();
  const capturedAt = resolveDeviceTime(deviceTime, receivedAt);
  if (isStaff(user)) {
    const job = await lockVisibleJob(transaction, user, jobId);
    const assignment = findStaffAssignment(await listAssignmentRows(transaction, jobId), user, capturedAt);
    return { job, assignment, handedOverAt: null, capturedAt, receivedAt };
  }

  const job = await lockJob(transaction, jobId);
  const assignments = listWritableAssignments(await listAssignmentRows(transaction, jobId), user, receivedAt);
  if (assignments.length === 0) throw new NotFoundError('Job', jobId);
  const assignment = findAssignmentAt(assignments, capturedAt);
  return { job, assignment, handedOverAt: assignments.at(-1).endedAt, capturedAt, receivedAt };
}

/**
 * `modifyJob` for a new proof or issue: runs `insertRecord(transaction, owner)` with the result of `lockRecordOwner`.
 * A previous driver's record must have a `deviceTime`.
 */
export function addJobRecord(dependencies, user, { jobId, deviceTime }, insertRecord) {
  return dependencies.db.transaction(async (transaction) => {
    const owner = await lockRecordOwner(dependencies, transaction, user, { jobId, deviceTime });
    if (owner.handedOverAt && !deviceTime) throw new NotFoundError('Job', jobId);
    await insertRecord(transaction, owner);
    publishJobAfterCommit(dependencies, transaction, getRecordScope(owner.job, owner.assignment));
  });
}
