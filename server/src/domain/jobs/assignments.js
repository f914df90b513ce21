import { ConflictError, NotFoundError, ValidationError } from '../errors.js';

/** For this long after losing a job, a driver can still hand in what they captured for it. */
export const HAND_IN_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** The assignment in force at `time`. `assignments` is ordered oldest first, and the first has no lower bound. */
export function findAssignmentAt(assignments, time) {
  return assignments.findLast(({ startedAt }) => startedAt <= time) ?? assignments[0];
}

/** The assignments to which `driver` may add records: their own, until HAND_IN_PERIOD_MS after the last has ended. */
export function listWritableAssignments(assignments, driver, currentTime) {
  const ownAssignments = assignments.filter(({ driverId }) => driverId === driver.id);
  const endedAt = ownAssignments.at(-1)?.endedAt;
  return endedAt && currentTime - endedAt > HAND_IN_PERIOD_MS ? [] : ownAssignments;
}

export function hasAssignmentChanged(previousJob, job) {
  return ['driverId', 'vehicleReg', 'trailerReg'].some((field) => previousJob[field] !== job[field]);
}

/** The row of the job's current driver and vehicle. After a change of vehicle alone, the driver's response stands. */
export function buildAssignment(job, previousAssignment) {
  const { confirmedAt, declinedAt, declineReason } =
    previousAssignment?.driverId === job.driverId ? previousAssignment : {};
  return {
    jobId: job.id,
    sequenceNumber: (previousAssignment?.sequenceNumber ?? 0) + 1,
    driverId: job.driverId,
    transporterId: job.transporterId,
    vehicleReg: job.vehicleReg || null,
    trailerReg: job.trailerReg,
    startedAt: job.updatedAt,
    confirmedAt,
    declinedAt,
    declineReason,
  };
}

export function assertDeclineAllowed(job, assignment) {
  if (job.status !== 'assigned' && assignment.confirmedAt) {
    throw new ConflictError(
      'assignment_confirmed',
      `Cannot decline job "${job.id}" after accepting it or taking it over`,
    );
  }
}

/** Finds `driverId` among `users`, the users that the caller may see. `path` is the request field that holds it. */
export function getAssignableDriver(users, driverId, path = 'driverId') {
  const driver = users.find(({ id }) => id === driverId.toLowerCase());
  if (!driver) throw new NotFoundError(path, driverId);
  if (driver.role !== 'driver' || !driver.active) {
    throw new ValidationError({ path, message: 'must be the ID of an active driver' });
  }
  return driver;
}
