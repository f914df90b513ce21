import { NotFoundError } from '../../domain/errors.js';
import { assertRole } from '../../domain/roles.js';
import { estimateArrival } from '../../domain/tracking/eta.js';
import { filterPositions } from '../../domain/tracking/positionFilters.js';
import { isJobVisible } from '../../domain/visibility.js';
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

/** Resolves with null when a concurrent batch, step or reassignment has changed the state that it read. */
async function attemptToRecordPositions(dependencies, user, jobId, inputs) {
  const { batchedQueries, clock, eventPublisher } = dependencies;
  const receivedAt = clock.getCurrentTime();

  const currentTracking = await batchedQueries.findTracking(jobId);
  const job = currentTracking?.job;
  if (!job || !isJobVisible(job, user)) throw new NotFoundError('Job', jobId);
  assertRole(user, ['driver']);

  const positions = filterPositions(inputs, job, receivedAt);
  if (positions.length === 0) return { acceptedCount: 0, jobStatus: job.status };

  const tracking = mergePositions(currentTracking, positions);
  const estimate = estimateArrival(tracking, receivedAt);
  const { isSaved, insertedCount } = await batchedQueries.saveTracking({ tracking, estimate, positions });
  if (!isSaved) return null;

  if (insertedCount > 0) eventPublisher.publishPositionUpdated(job.id);
  return { acceptedCount: insertedCount, jobStatus: job.status };
}

/** Uses optimistic locking in place of a transaction, which saves two round trips. */
export function recordPositions(dependencies, user, jobId, inputs) {
  return retryOnVersionConflict(jobId, () => attemptToRecordPositions(dependencies, user, jobId, inputs));
}
