import { assertManualDeliveryAllowed, isFinalStatus } from '../../domain/jobs/status.js';
import { assertJobNotFrozen } from '../../domain/orders/statements.js';
import { assertProofPresent } from '../../domain/proofs/proofs.js';
import { assertRole } from '../../domain/roles.js';
import { insertJobChanges } from '../../repositories/jobs/changes.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { listProofRows } from '../../repositories/proofs/proofs.js';
import { notifyDriver, notifyResponsibleStaff } from '../notifications/notifications.js';
import { unlinkMismatchedJob } from '../orders/links.js';
import { getJobDetail } from './jobs.js';
import { modifyJob } from './modifyJob.js';
import { recordStep } from './status.js';

/** Stores or removes a manual delivery, with its entry in the job's history, and notifies the responsible staff. */
async function saveManualDelivery(dependencies, transaction, user, job, { deliveredAt, note, template }) {
  const updatedAt = dependencies.clock.getCurrentTime();
  await insertJobChanges(
    transaction,
    [{ field: 'manualDelivery', oldValue: job.manualDeliveryAt, newValue: deliveredAt }],
    {
      jobId: job.id,
      transporterId: job.transporterId,
      byUserId: user.id,
      at: updatedAt,
    },
  );
  await notifyResponsibleStaff(
    dependencies,
    transaction,
    { job, actor: user },
    { kind: 'job_changed', template },
  );
  return updateJob(transaction, job.id, {
    manualDeliveryAt: deliveredAt,
    manualDeliveryNote: note,
    manualDeliveryBy: deliveredAt && user.id,
    updatedAt,
  });
}

/** An open job ends as `cancelled`, because only its driver may set `delivered`. A second request has no effect. */
export async function recordManualDelivery(dependencies, user, jobId, input) {
  const deliveredAt = new Date(input.deliveredAt);
  const note = input.note.trim();
  const template = 'manuallyDelivered';

  await modifyJob(dependencies, user, jobId, async (transaction, job) => {
    assertRole(user, ['admin']);
    if (job.manualDeliveryAt) return job;
    assertManualDeliveryAllowed(job, deliveredAt, dependencies.clock.getCurrentTime());
    const proofs = await listProofRows(transaction, job);
    for (const status of ['loaded', 'delivered']) assertProofPresent(proofs, status);

    await unlinkMismatchedJob(transaction, user, job);
    const isOpen = !isFinalStatus(job.status);
    if (isOpen) await recordStep(dependencies, transaction, user, job, { to: 'cancelled', note });
    await notifyDriver(dependencies, transaction, job, {
      kind: isOpen ? 'cancelled' : 'job_changed',
      template,
    });
    return saveManualDelivery(dependencies, transaction, user, job, { deliveredAt, note, template });
  });
  return getJobDetail(dependencies, user, jobId);
}

/** The job stays `cancelled`. */
export async function withdrawManualDelivery(dependencies, user, jobId) {
  const template = 'manualDeliveryWithdrawn';

  await modifyJob(dependencies, user, jobId, async (transaction, job) => {
    assertRole(user, ['admin']);
    if (!job.manualDeliveryAt) return job;
    assertJobNotFrozen(job);

    await notifyDriver(dependencies, transaction, job, { kind: 'job_changed', template });
    return saveManualDelivery(dependencies, transaction, user, job, {
      deliveredAt: null,
      note: null,
      template,
    });
  });
  return getJobDetail(dependencies, user, jobId);
}
