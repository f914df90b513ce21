import { randomUUID } from 'node:crypto';
import { resolveDeviceTime } from '../../domain/deviceTime.js';
import { ConflictError, ValidationError } from '../../domain/errors.js';
import { assertDeclineAllowed } from '../../domain/jobs/assignments.js';
import { assertRole } from '../../domain/roles.js';
import { normalizeOptionalText } from '../../domain/text.js';
import {
  confirmCurrentAssignment,
  getCurrentAssignment,
  listAssignmentRows,
  updateCurrentAssignment,
} from '../../repositories/jobs/assignments.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { notifyResponsibleStaff } from '../notifications/notifications.js';
import { refreshTracking } from '../tracking/state.js';
import { getJobDetail } from './jobs.js';
import { modifyJob } from './modifyJob.js';
import { recordStep } from './status.js';

async function declineAssignment(dependencies, transaction, user, job, { reason, at }) {
  const assignment = await getCurrentAssignment(transaction, job.id);
  assertDeclineAllowed(job, assignment);
  const declineReason = normalizeOptionalText(reason);
  if (!declineReason) {
    throw new ValidationError({ path: 'reason', message: 'is required for decision "declined"' });
  }
  if (assignment.declinedAt) return;

  const declinedAt = new Date(Math.max(at, assignment.startedAt));
  await updateCurrentAssignment(transaction, job.id, { confirmedAt: null, declinedAt, declineReason });
  await notifyResponsibleStaff(
    dependencies,
    transaction,
    { job, actor: user },
    {
      kind: 'job_changed',
      template: 'declined',
      parameters: { driverName: user.name, reason: declineReason },
      subjectUserId: user.id,
    },
  );
}

/** A driver takes a job over or declines it. For status `assigned`, accepting is the step `accepted`. */
export async function respondToAssignment(
  dependencies,
  user,
  jobId,
  { id = randomUUID(), decision, reason, ...input },
) {
  const receivedAt = dependencies.clock.getCurrentTime();
  const at = resolveDeviceTime(input.at, receivedAt);

  await modifyJob(dependencies, user, jobId, async (transaction, job) => {
    assertRole(user, ['driver']);
    const assignments = await listAssignmentRows(transaction, jobId);
    if (assignments.some(({ responseIds }) => responseIds.includes(id.toLowerCase()))) return job;
    if (job.status === 'cancelled') {
      throw new ConflictError('job_cancelled', `Cannot record decision "${decision}": the job is cancelled`);
    }

    await updateCurrentAssignment(transaction, jobId, {
      responseIds: [...assignments.at(-1).responseIds, id],
    });
    if (decision === 'declined') {
      await declineAssignment(dependencies, transaction, user, job, { reason, at });
    } else if (job.status === 'assigned') {
      await recordStep(dependencies, transaction, user, job, { to: 'accepted', at });
    } else {
      await confirmCurrentAssignment(transaction, jobId, at);
      // The no-signal timeout starts when the phone starts to share its location.
      if (!assignments.at(-1).confirmedAt) {
        await refreshTracking(transaction, jobId, receivedAt, { startedAt: receivedAt });
      }
    }
    return updateJob(transaction, jobId, { updatedAt: receivedAt });
  });
  return getJobDetail(dependencies, user, jobId);
}
