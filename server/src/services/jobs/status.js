import { randomUUID } from 'node:crypto';
import { getOptionalLocation } from '../../domain/geography/geometry.js';
import {
  assertTransitionAllowed,
  getStepDistanceM,
  getStepTime,
  MAX_STEP_DISTANCE_M,
} from '../../domain/jobs/status.js';
import { assertProofPresent } from '../../domain/proofs/proofs.js';
import { isStaff } from '../../domain/roles.js';
import { normalizeOptionalText } from '../../domain/text.js';
import { confirmCurrentAssignment, getCurrentAssignment } from '../../repositories/jobs/assignments.js';
import { markEditsAfterDeparture } from '../../repositories/jobs/changes.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { hasStatusEvent, insertStatusEvent } from '../../repositories/jobs/statusEvents.js';
import { listProofRows } from '../../repositories/proofs/proofs.js';
import { notifyAboutJob, notifyDriver } from '../notifications/notifications.js';
import { refreshTracking } from '../tracking/state.js';
import { getJobDetail } from './jobs.js';
import { modifyJob } from './modifyJob.js';

/** An edit needs a job that has not departed, but a departure that was recorded offline can arrive after it. */
async function flagEditsAfterDeparture(dependencies, transaction, job, departureTime) {
  const editorIds = await markEditsAfterDeparture(transaction, job, departureTime);
  if (editorIds.length === 0) return;
  await updateJob(transaction, job.id, { hasEditAfterDeparture: true });
  await notifyAboutJob(dependencies, transaction, job, editorIds, {
    kind: 'job_changed',
    template: 'editedAfterDeparture',
  });
}

/** Stores a status change that the caller has validated, for a job that it has locked. Returns the changed job. */
export async function recordStep(dependencies, transaction, user, job, { id, to, ...input }) {
  const receivedAt = dependencies.clock.getCurrentTime();
  const at = getStepTime(job, input.at, receivedAt);
  const location = getOptionalLocation(input);
  const siteDistanceM = getStepDistanceM(job, to, location);
  const assignment = isStaff(user)
    ? await getCurrentAssignment(transaction, job.id)
    : await confirmCurrentAssignment(transaction, job.id, at);

  await insertStatusEvent(transaction, {
    id,
    jobId: job.id,
    assignmentId: assignment.id,
    fromStatus: job.status,
    toStatus: to,
    byUserId: user.id,
    codeIssuedBy: user.codeIssuedBy,
    at,
    receivedAt,
    note: normalizeOptionalText(input.note),
    siteDistanceM,
    ...location,
  });
  if (to === 'en_route_to_load') await flagEditsAfterDeparture(dependencies, transaction, job, at);
  const changedJob = await updateJob(transaction, job.id, {
    status: to,
    statusChangedAt: at,
    hasDistantStep: job.hasDistantStep || siteDistanceM > MAX_STEP_DISTANCE_M,
    updatedAt: receivedAt,
  });
  await refreshTracking(transaction, job.id, receivedAt);
  return changedJob;
}

/** Cancels an open job that the caller has locked, and tells its driver. Returns the changed job. */
export async function cancelJob(dependencies, transaction, user, job, input) {
  await notifyDriver(dependencies, transaction, job, { kind: 'cancelled', template: 'cancelled' });
  return recordStep(dependencies, transaction, user, job, { ...input, to: 'cancelled' });
}

export async function changeJobStatus(dependencies, user, jobId, { id = randomUUID(), to, ...input }) {
  await modifyJob(dependencies, user, jobId, async (transaction, job) => {
    if (job.status === to || (await hasStatusEvent(transaction, jobId, id))) return job;

    assertTransitionAllowed(job, user, to);
    assertProofPresent(await listProofRows(transaction, job), to);
    if (to === 'cancelled') return cancelJob(dependencies, transaction, user, job, { id, ...input });
    return recordStep(dependencies, transaction, user, job, { id, to, ...input });
  });
  return getJobDetail(dependencies, user, jobId);
}
