import { NotFoundError } from '../domain/errors.js';
import { estimateArrival } from '../domain/eta.js';
import { filterPositions } from '../domain/positionFilters.js';
import { assertRole } from '../domain/roles.js';
import { isJobVisible } from '../domain/visibility.js';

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

/**
 * Uses optimistic locking in place of a transaction, which saves two round trips: after a concurrent batch,
 * step or reassignment, it starts again from the new state.
 */
export async function recordPositions(dependencies, user, jobId, inputs) {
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
  if (!isSaved) return recordPositions(dependencies, user, jobId, inputs);

  if (insertedCount > 0) eventPublisher.publishPositionUpdated(job.id);
  return { acceptedCount: insertedCount, jobStatus: job.status };
}
