import { NotFoundError, OverloadError } from '../../domain/errors.js';
import { findAssignmentAt, listWritableAssignments } from '../../domain/jobs/assignments.js';
import { isFinalStatus } from '../../domain/jobs/status.js';
import { assertRole } from '../../domain/roles.js';
import { advanceTracking } from '../../domain/tracking/eta.js';
import { selectFollowedSession } from '../../domain/tracking/followedSession.js';
import { filterPositions, isDuringTrip } from '../../domain/tracking/positionFilters.js';
import { isLoaded } from '../../domain/tracking/routes.js';
import { getTrackHorizon, resetTrack } from '../../domain/tracking/track.js';
import { isJobVisible } from '../../domain/visibility.js';
import { confirmCurrentAssignment } from '../../repositories/jobs/assignments.js';
import { insertPositions } from '../../repositories/tracking/positions.js';
import { modifyJob } from '../jobs/modifyJob.js';
import { listTrackPositions, rebuildTrack, scheduleLaneTrip } from './state.js';

const MAX_WRITE_ATTEMPT_COUNT = 50;

/** A previous driver's positions complete the history, and leave the live state to the current driver. */
async function recordHandedInPositions({ db }, user, job, { endStatus }, inputs, receivedAt) {
  if (inputs.length === 0) throw new NotFoundError('Job', job.id);
  // An acceptance that was still queued at the hand-over leaves `endStatus` "assigned", so the status drops nothing.
  const positions = filterPositions(inputs, receivedAt);
  const acceptedCount = await insertPositions(db, job.id, user.id, positions);
  if (endStatus === 'at_offloading') await scheduleLaneTrip(db, job.id);
  return { acceptedCount, jobStatus: endStatus };
}

/** A position confirms the current assignment, unless it is from the driver's earlier time on the job. */
async function confirmByPosition(dependencies, user, { job, assignments }, position) {
  if (position.at < assignments.findLast(({ driverId }) => driverId !== user.id)?.endedAt) return;

  await modifyJob(dependencies, user, job.id, async (transaction, lockedJob) => {
    await confirmCurrentAssignment(transaction, job.id, new Date(position.at));
    return lockedJob;
  });
}

function isLateForLaneTrip(job, position) {
  return (job.status === 'at_offloading' || isFinalStatus(job.status)) && position.at <= job.statusChangedAt;
}

/**
 * Returns the `track` to advance and the `positions` to advance it by. A track moves only forward in time, so a late
 * position that affects it makes it start again, from the stored positions.
 */
async function prepareTrack(db, job, track, positions) {
  const horizon = getTrackHorizon(track);
  if (!positions.some(({ at }) => at >= horizon && at <= track.latestAt)) {
    return { track, positions: positions.filter(({ at }) => at > track.latestAt) };
  }

  const storedPositions = await listTrackPositions(db, job, Math.min(horizon, positions[0].at));
  return {
    track: resetTrack(track),
    positions: [...storedPositions, ...positions].sort((first, second) => first.at - second.at),
  };
}

/** Builds the argument of `saveTracking`. */
async function applyPositions({ db, batchedQueries }, user, storedTracking, positions, receivedAt) {
  const { job, laneModelId } = storedTracking;
  const storedTrack = storedTracking.track ?? (await rebuildTrack(db, storedTracking));
  const followedTrack = selectFollowedSession(storedTrack, user.sessionId, positions);
  const isIgnored = followedTrack.sessionId !== user.sessionId;

  const prepared = await prepareTrack(db, job, followedTrack, isIgnored ? [] : positions);
  const laneModel = laneModelId && isLoaded(job) ? await batchedQueries.findLaneModel(laneModelId) : null;
  const tracking = advanceTracking(
    { ...storedTracking, track: prepared.track, laneModel },
    prepared.positions,
    receivedAt,
  );
  return { tracking, positions, isIgnored };
}

/** Resolves with null when another batch, a step or a reassignment has changed the state since it was read. */
async function attemptToRecordPositions(dependencies, user, jobId, inputs) {
  const { db, batchedQueries, trackingCache, clock, eventPublisher } = dependencies;
  const receivedAt = clock.getCurrentTime();

  const storedTracking =
    trackingCache.takeTracking(jobId, user.id) ?? (await batchedQueries.findTracking(jobId));
  if (!storedTracking) throw new NotFoundError('Job', jobId);
  const { job, assignments } = storedTracking;
  if (isJobVisible(job, user)) assertRole(user, ['driver']);
  const assignment = listWritableAssignments(assignments, user, receivedAt).at(-1);
  if (!assignment) throw new NotFoundError('Job', jobId);

  const ownInputs = inputs.filter(
    ({ at }) => findAssignmentAt(assignments, Date.parse(at)).driverId === user.id,
  );
  if (assignment.endedAt) {
    return recordHandedInPositions(dependencies, user, job, assignment, ownInputs, receivedAt);
  }
  const positions = filterPositions(ownInputs, receivedAt).filter((position) => isDuringTrip(position, job));
  // Without a write, nothing confirms that a cached status is current.
  if (positions.length === 0) {
    return storedTracking.isCached ? null : { acceptedCount: 0, jobStatus: job.status };
  }

  const write = await applyPositions(dependencies, user, storedTracking, positions, receivedAt);
  const { isSaved, insertedCount } = await batchedQueries.saveTracking(write);
  if (!isSaved) return null;

  if (assignment.isConfirmed) trackingCache.storeTracking(storedTracking, write.tracking.track);
  else await confirmByPosition(dependencies, user, storedTracking, positions.at(-1));
  if (isLateForLaneTrip(job, positions[0])) await scheduleLaneTrip(db, job.id);
  if (insertedCount > 0) eventPublisher.publishPositionUpdated(job.id);
  return { acceptedCount: insertedCount, jobStatus: job.status };
}

/** Uses optimistic locking in place of a transaction, which saves two round trips. */
export async function recordPositions(dependencies, user, jobId, inputs) {
  for (let attemptCount = 0; attemptCount < MAX_WRITE_ATTEMPT_COUNT; attemptCount += 1) {
    const result = await attemptToRecordPositions(dependencies, user, jobId, inputs);
    if (result) return result;
  }
  throw new OverloadError(`Job "${jobId}" had ${MAX_WRITE_ATTEMPT_COUNT} consecutive version conflicts`, 1);
}
