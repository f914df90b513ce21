import { runAfterCommit } from '../../database/transactions.js';
import { buildAssignment } from '../../domain/jobs/assignments.js';
import { transferAdminDocuments } from '../../repositories/documents/documents.js';
import { insertAssignments, updateCurrentAssignment } from '../../repositories/jobs/assignments.js';
import { insertStatusEvent } from '../../repositories/jobs/statusEvents.js';
import { deleteMessageNotifications } from '../../repositories/notifications/notifications.js';
import { listResponsibleStaffIds } from '../../repositories/notifications/recipients.js';
import { deleteTrackingLink } from '../../repositories/trackingLinks.js';
import { refreshIssueSummary } from '../issues.js';
import { notifyAboutJob, notifyDriver } from '../notifications/notifications.js';
import { restartTracking } from '../tracking/state.js';

async function handOverToTransporter(dependencies, transaction, user, previousJob, job) {
  await transferAdminDocuments(transaction, job);
  await deleteTrackingLink(transaction, job.id);
  await refreshIssueSummary(transaction, job, job.updatedAt);

  const newStaffIds = await listResponsibleStaffIds(transaction, job);
  const previousStaffIds = await listResponsibleStaffIds(transaction, previousJob);
  const recipientIdsByTemplate = {
    transferredIn: newStaffIds,
    transferredOut: previousStaffIds.filter((id) => !newStaffIds.includes(id)),
  };
  for (const [template, staffIds] of Object.entries(recipientIdsByTemplate)) {
    const recipientIds = staffIds.filter((id) => id !== user.id);
    await notifyAboutJob(dependencies, transaction, job, recipientIds, { kind: 'job_changed', template });
  }
  for (const { orgId, transporterId } of [previousJob, job]) {
    runAfterCommit(transaction, () =>
      dependencies.eventPublisher.publishDocumentsUpdated({ orgId, transporterId, driverIds: [] }),
    );
  }
}

async function handOverToDriver(dependencies, transaction, previousJob, job) {
  await restartTracking(transaction, job.id, job.updatedAt);
  await deleteMessageNotifications(transaction, job.id, [previousJob.driverId]);
  await notifyDriver(dependencies, transaction, previousJob, {
    kind: 'job_changed',
    template: 'unassigned',
    isUrgent: true,
  });
  await notifyDriver(dependencies, transaction, job, {
    kind: 'assigned',
    template: job.status === 'assigned' ? 'assigned' : 'takeoverRequested',
  });
  runAfterCommit(transaction, () => dependencies.eventPublisher.publishAccessLost(previousJob, job));
}

/** Ends the assignment of `previousJob` and starts that of `job`, which the caller has locked and updated. */
export async function startNextAssignment(dependencies, transaction, user, previousJob, job) {
  const previousAssignment = await updateCurrentAssignment(transaction, job.id, {
    endedAt: job.updatedAt,
    endStatus: job.status,
    endLoadingTown: previousJob.loading.town,
    endOffloadingTown: previousJob.offloading.town,
  });
  const [assignment] = await insertAssignments(transaction, [buildAssignment(job, previousAssignment)]);
  if (job.driverId === previousJob.driverId) return;

  await insertStatusEvent(transaction, {
    jobId: job.id,
    assignmentId: assignment.id,
    fromStatus: job.status,
    toStatus: job.status,
    newDriverId: job.driverId,
    byUserId: user.id,
    at: job.updatedAt,
    receivedAt: job.updatedAt,
  });
  await handOverToDriver(dependencies, transaction, previousJob, job);
  if (job.transporterId !== previousJob.transporterId) {
    await handOverToTransporter(dependencies, transaction, user, previousJob, job);
  }
}
