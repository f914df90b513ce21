import { randomUUID } from 'node:crypto';
import { resolveDeviceTime } from '../../domain/deviceTime.js';
import { getOptionalLocation } from '../../domain/geography/geometry.js';
import { assertTransitionAllowed } from '../../domain/jobs/status.js';
import { assertProofPresent } from '../../domain/proofs/proofs.js';
import { normalizeOptionalText } from '../../domain/text.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { hasStatusEvent, insertStatusEvent } from '../../repositories/jobs/statusEvents.js';
import { listProofRows } from '../../repositories/proofs/proofs.js';
import { notifyDriver } from '../notifications/notifications.js';
import { refreshTracking } from '../tracking/state.js';
import { getJobDetail } from './jobs.js';
import { modifyJob } from './modifyJob.js';

export async function changeJobStatus(dependencies, user, jobId, { id = randomUUID(), to, ...input }) {
  const { clock } = dependencies;
  const receivedAt = clock.getCurrentTime();
  const at = resolveDeviceTime(input.at, receivedAt);

  await modifyJob(dependencies, user, jobId, async (transaction, currentJob) => {
    if (currentJob.status === to) return currentJob;
    if (await hasStatusEvent(transaction, jobId, id)) return currentJob;

    assertTransitionAllowed(currentJob, user, to);
    assertProofPresent(await listProofRows(transaction, jobId), to);
    await insertStatusEvent(transaction, {
      id,
      jobId,
      fromStatus: currentJob.status,
      toStatus: to,
      byUserId: user.id,
      at,
      receivedAt,
      note: normalizeOptionalText(input.note),
      ...getOptionalLocation(input),
    });
    if (to === 'cancelled') {
      await notifyDriver(dependencies, transaction, currentJob, { kind: 'cancelled', template: 'cancelled' });
    }
    const changedJob = await updateJob(transaction, jobId, {
      status: to,
      statusChangedAt: at,
      updatedAt: receivedAt,
    });
    await refreshTracking(transaction, jobId, receivedAt);
    return changedJob;
  });
  return getJobDetail(dependencies, user, jobId);
}
