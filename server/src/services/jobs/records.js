import { resolveDeviceTime } from '../../domain/deviceTime.js';
import { NotFoundError } from '../../domain/errors.js';
import { findAssignmentAt, listWritableAssignments } from '../../domain/jobs/assignments.js';
import { isStaff } from '../../domain/roles.js';
import { getRecordScope, isRecordVisible } from '../../domain/visibility.js';
import { listAssignmentRows } from '../../repositories/jobs/assignments.js';
import { lockJob, lockVisibleJob } from '../../repositories/jobs/jobs.js';
import { publishJobAfterCommit } from './modifyJob.js';

/** Device times are too inexact to decide between two transporters, so `transporterId` does when it is present. */
function listStaffAssignments(assignments, staffUser, transporterId) {
  const visibleAssignments = assignments.filter((assignment) => isRecordVisible(assignment, staffUser));
  if (!transporterId) return visibleAssignments;

  const namedAssignments = visibleAssignments.filter(
    (assignment) => assignment.transporterId === transporterId.toLowerCase(),
  );
  if (namedAssignments.length === 0) throw new NotFoundError('transporterId', transporterId);
  return namedAssignments;
}

/**
 * Locks the job to which `user` adds a record, and finds the assignment that the record belongs to. It also admits
 * a previous driver within the hand-in period, for whom `handedOverAt` is the time at which they lost the job.
 * @returns {Promise<{ job: object, assignment: object, handedOverAt: Date | null, capturedAt: Date, receivedAt: Date }>}
 */
export async function lockRecordOwner({ clock }, transaction, user, { jobId, transporterId, at }) {
  const receivedAt = clock.getCurrentTime();
  const capturedAt = resolveDeviceTime(at, receivedAt);
  if (isStaff(user)) {
    const job = await lockVisibleJob(transaction, user, jobId);
    const assignments = listStaffAssignments(
      await listAssignmentRows(transaction, jobId),
      user,
      transporterId,
    );
    const assignment = findAssignmentAt(assignments, capturedAt);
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
 * A previous driver's record must have the device time `at`.
 */
export function addJobRecord(dependencies, user, { jobId, transporterId, at }, insertRecord) {
  return dependencies.db.transaction(async (transaction) => {
    const owner = await lockRecordOwner(dependencies, transaction, user, { jobId, transporterId, at });
    if (owner.handedOverAt && !at) throw new NotFoundError('Job', jobId);
    await insertRecord(transaction, owner);
    publishJobAfterCommit(dependencies, transaction, getRecordScope(owner.job, owner.assignment));
  });
}
