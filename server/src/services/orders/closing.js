import { isBeforeDeparture } from '../../domain/jobs/status.js';
import { translateText } from '../../i18n/index.js';
import { listUndepartedJobIds } from '../../repositories/orders/orderJobs.js';
import { updateOrder } from '../../repositories/orders/orders.js';
import { modifyJob } from '../jobs/modifyJob.js';
import { cancelJob } from '../jobs/status.js';
import { notifyAboutAllocation } from './events.js';
import { modifyOrder } from './modifyOrder.js';
import { getOrder } from './orders.js';

/** Each job has its own transaction, because an edit locks a job first and then its order. */
async function cancelUndepartedJobs(dependencies, user, orderId) {
  const note = translateText(user.language, 'orders.cancellationNote');
  for (const jobId of await listUndepartedJobIds(dependencies.db, orderId)) {
    await modifyJob(dependencies, user, jobId, (transaction, job) => {
      const isCancellable = job.orderId === orderId.toLowerCase() && isBeforeDeparture(job.status);
      return isCancellable ? cancelJob(dependencies, transaction, user, job, { note }) : job;
    });
  }
}

export async function closeOrder(dependencies, user, orderId, { isCancellationRequested }) {
  await modifyOrder(dependencies, user, { orderId, role: 'admin' }, async (transaction, order) => {
    if (order.closedAt) return;
    await updateOrder(transaction, orderId, { closedAt: dependencies.clock.getCurrentTime() });
    for (const allocation of order.allocations) {
      await notifyAboutAllocation(dependencies, transaction, order, allocation, 'orderClosed');
    }
  });
  if (isCancellationRequested) await cancelUndepartedJobs(dependencies, user, orderId);
  return getOrder(dependencies, user, orderId);
}

export async function reopenOrder(dependencies, user, orderId) {
  await modifyOrder(dependencies, user, { orderId, role: 'admin' }, async (transaction, order) => {
    if (!order.closedAt) return;
    await updateOrder(transaction, orderId, { closedAt: null });
    for (const allocation of order.allocations) {
      await notifyAboutAllocation(dependencies, transaction, order, allocation, 'orderReopened');
    }
  });
  return getOrder(dependencies, user, orderId);
}
