import { runAfterCommit } from '../../database/transactions.js';
import { listTransporterUserIds } from '../../repositories/accounts/users.js';
import { notifyUsers } from '../notifications/notifications.js';

/** Tells the admins, and the staff of `transporterIds`, that an order or a statement has changed. */
export function publishOrdersAfterCommit({ eventPublisher }, transaction, orgId, transporterIds) {
  runAfterCommit(transaction, () => eventPublisher.publishOrdersUpdated({ orgId, transporterIds }));
}

export async function notifyTransporterStaff(dependencies, transaction, transporterId, content) {
  const staffIds = await listTransporterUserIds(transaction, transporterId, 'transporter');
  await notifyUsers(dependencies, transaction, staffIds, { kind: 'job_changed', ...content });
}

export function notifyAboutAllocation(dependencies, transaction, order, allocation, template) {
  return notifyTransporterStaff(dependencies, transaction, allocation.transporterId, {
    template,
    target: { type: 'order', id: order.id },
    parameters: {
      ref: order.ref,
      cargo: order.cargo,
      weightT: allocation.targetWeightT,
      loadingTown: order.loading.town,
      offloadingTown: order.offloading.town,
    },
  });
}
