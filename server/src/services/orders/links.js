import { assertJobFitsOrder, listLoadMismatches } from '../../domain/orders/orderJobs.js';
import { assertJobNotFrozen } from '../../domain/orders/statements.js';
import { assertRole } from '../../domain/roles.js';
import { getVisibleJob, updateJob } from '../../repositories/jobs/jobs.js';
import { addAllocations } from '../../repositories/orders/allocations.js';
import { lockVisibleOrderForShare, selectOrderPage } from '../../repositories/orders/orders.js';
import { getJobDetail } from '../jobs/jobs.js';
import { modifyJob } from '../jobs/modifyJob.js';
import { describeOrders } from './orders.js';

const MAX_LINKABLE_ORDER_COUNT = 200;

/** The order with its allocations, which stay unchanged until the job that must fit them is committed. */
export async function lockOrderForJob(transaction, user, orderId) {
  return addAllocations(transaction, await lockVisibleOrderForShare(transaction, user, orderId));
}

/** An edit of an order ignores its cancelled jobs, so one that starts to count again may no longer fit it. */
export async function unlinkMismatchedJob(transaction, user, job) {
  if (!job.orderId) return;
  const order = await lockVisibleOrderForShare(transaction, user, job.orderId);
  if (listLoadMismatches(order, job).length > 0) await updateJob(transaction, job.id, { orderId: null });
}

/** A closed order accepts a link too, so that its history can be corrected. */
export async function linkJobToOrder(dependencies, user, jobId, input) {
  const orderId = input.orderId?.toLowerCase() ?? null;

  await modifyJob(dependencies, user, jobId, async (transaction, job) => {
    assertRole(user, ['admin']);
    if (job.orderId === orderId) return job;
    assertJobNotFrozen(job);
    if (orderId) assertJobFitsOrder(await lockOrderForJob(transaction, user, orderId), job, 'orderId');
    return updateJob(transaction, jobId, { orderId, updatedAt: dependencies.clock.getCurrentTime() });
  });
  return getJobDetail(dependencies, user, jobId);
}

export async function listLinkableOrders(dependencies, user, jobId) {
  const { db } = dependencies;
  const job = await getVisibleJob(db, user, jobId);
  assertRole(user, ['admin']);

  const { items } = await selectOrderPage(db, user, {
    transporterId: job.transporterId,
    limit: MAX_LINKABLE_ORDER_COUNT,
  });
  const orders = items.filter((order) => listLoadMismatches(order, job).length === 0);
  return { items: await describeOrders(dependencies, user, orders), nextCursor: null };
}
