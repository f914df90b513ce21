import { NotFoundError } from '../../domain/errors.js';
import { findAssignmentAt, listWritableAssignments } from '../../domain/jobs/assignments.js';
import { assertRole } from '../../domain/roles.js';
import { estimateArrival } from '../../domain/tracking/eta.js';
import { filterPositions } from '../../domain/tracking/positionFilters.js';
import { isJobVisible } from '../../domain/visibility.js';
import { confirmCurrentAssignment } from '../../repositories/jobs/assignments.js';
import { insertPositions } from '../../repositories/tracking/state.js';
import { modifyJob } from '../jobs/modifyJob.js';
import { retryOnVersionConflict } from './state.js';

/** A batch may be older than the stored positions, and `lastPosition` never moves backwards in time. */
function mergePositions(tracking, positions) {
  const newestPosition = positions.at(-1);
  const isNewer = !tracking.lastPosition || newestPosition.at > tracking.lastPosition.at;
  return {
    ...tracking,
    lastPosition: isNewer ? newestPosition : tracking.lastPosition,
    recentPositions: [...tracking.recentPositions, ...positions],
  };
}

/** A previous driver's positions complete the history, and leave the live state to the current driver. */
async function recordHandedInPositions({ db }, user, job, { endStatus }, inputs, receivedAt) {
  if (inputs.length === 0) throw new NotFoundError('Job', job.id);
  const positions = filterPositions(inputs, { status: endStatus }, receivedAt);
  return { acceptedCount: await insertPositions(db, job.id, user.id, positions), jobStatus: endStatus };
}

/** A position confirms the current assignment, unless it is from the driver's earlier time on the job. */
async function confirmByPosition(dependencies, user, { job, assignments }, position) {
  if (assignments.at(-1).isConfirmed) return;
  if (position.at < assignments.findLast(({ driverId }) => driverId !== user.id)?.endedAt) return;

  await modifyJob(dependencies, user, job.id, async (transaction, lockedJob) => {
    await confirmCurrentAssignment(transaction, job.id, position.at);
    return lockedJob;
  });
}

/** Resolves with null when a concurrent batch, step or reassignment has changed the state that it read. */
async function attemptToRecordPositions(dependencies, user, jobId, inputs) {
  const { batchedQueries, clock, eventPublisher } = dependencies;
  const receivedAt = clock.getCurrentTime();

  const currentTracking = await batchedQueries.findTracking(jobId);
  const job = currentTracking?.job;
  if (!job) throw new NotFoundError('Job', jobId);
  if (isJobVisible(job, user)) assertRole(user, ['driver']);
  const { assignments } = currentTracking;
  const assignment = listWritableAssignments(assignments, user, receivedAt).at(-1);
  if (!assignment) throw new NotFoundError('Job', jobId);

  const ownInputs = inputs.filter(
    ({ at }) => findAssignmentAt(assignments, Date.parse(at)).driverId === user.id,
  );
  if (assignment.endedAt) {
    return recordHandedInPositions(dependencies, user, job, assignment, ownInputs, receivedAt);
  }
  const positions = filterPositions(ownInputs, job, receivedAt);
  if (positions.length === 0) return { acceptedCount: 0, jobStatus: job.status };

  const tracking = mergePositions(currentTracking, positions);
  const estimate = estimateArrival(tracking, receivedAt);
  const { isSaved, insertedCount } = await batchedQueries.saveTracking({ tracking, estimate, positions });
  if (!isSaved) return null;

  await confirmByPosition(dependencies, user, currentTracking, positions.at(-1));
  if (insertedCount > 0) eventPublisher.publishPositionUpdated(job.id);
  return { acceptedCount: insertedCount, jobStatus: job.status };
}

/** Uses optimistic locking in place of a transaction, which saves two round trips. */
export function recordPositions(dependencies, user, jobId, inputs) {
  return retryOnVersionConflict(jobId, () => attemptToRecordPositions(dependencies, user, jobId, inputs));
}
