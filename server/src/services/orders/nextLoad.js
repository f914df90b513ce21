import { randomUUID } from 'node:crypto';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import { buildNextLoad, getNextLoadErrorCode } from '../../domain/orders/orderJobs.js';
import { assertRole } from '../../domain/roles.js';
import { findVisibleJobRow } from '../../repositories/jobs/jobs.js';
import { updateAllocation } from '../../repositories/orders/allocations.js';
import { findLatestDelivery, hasOpenOrderJob } from '../../repositories/orders/orderJobs.js';
import { getVisibleOrderRow, lockVisibleOrderForShare } from '../../repositories/orders/orders.js';
import { insertAssignedJobs, runJobCreation } from '../jobs/creation.js';
import { resolveJobFields } from '../jobs/fields.js';
import { getJobDetail } from '../jobs/jobs.js';
import { notifyResponsibleStaff } from '../notifications/notifications.js';
import { modifyOrder } from './modifyOrder.js';
import { addOrderTotals, getOrder } from './orders.js';

export async function setSelfAssignment(dependencies, user, orderId, { canSelfAssign }) {
  await modifyOrder(dependencies, user, { orderId, role: 'transporter' }, (transaction) =>
    updateAllocation(transaction, orderId, user.transporterId, { canSelfAssign }),
  );
  return getOrder(dependencies, user, orderId);
}

/** The code of `getNextLoadErrorCode`, or null. `orderRow` is null for a job without an order. */
async function validateNextLoad(db, job, orderRow) {
  if (!orderRow) return getNextLoadErrorCode(job, null, false);
  const [order] = await addOrderTotals(db, [orderRow]);
  return getNextLoadErrorCode(job, order, await hasOpenOrderJob(db, order.id, job.driverId));
}

export async function getNextLoadOffer({ db }, user) {
  assertRole(user, ['driver']);
  const job = await findLatestDelivery(db, user.id);
  if (!job?.orderId) return { jobId: null };

  const errorCode = await validateNextLoad(db, job, await getVisibleOrderRow(db, user, job.orderId));
  return { jobId: errorCode ? null : job.id };
}

export async function takeNextLoad(dependencies, user, previousJobId, { id = randomUUID() }) {
  await runJobCreation(dependencies, user, async (transaction) => {
    const previousJob = await findVisibleJobRow(transaction, user, previousJobId);
    if (!previousJob) throw new NotFoundError('Job', previousJobId);
    assertRole(user, ['driver']);
    if (await findVisibleJobRow(transaction, user, id)) return;

    const { orderId, transporterId, driverId, vehicleReg, trailerReg, createdBy } = previousJob;
    const order = orderId && (await lockVisibleOrderForShare(transaction, user, orderId));
    const errorCode = await validateNextLoad(transaction, previousJob, order);
    if (errorCode) throw new ConflictError(errorCode, `Job ${previousJob.ref} has no next load`);

    const load = buildNextLoad(previousJob, order, dependencies.clock.getCurrentTime());
    const fields = await resolveJobFields(transaction, user, { ...load, vehicleReg, trailerReg });
    const [job] = await insertAssignedJobs(dependencies, transaction, user.orgId, [
      { ...fields, id, orderId, transporterId, driverId, createdBy },
    ]);
    await notifyResponsibleStaff(
      dependencies,
      transaction,
      { job, actor: user },
      {
        kind: 'job_changed',
        template: 'nextLoadTaken',
        parameters: { driverName: user.name },
        subjectUserId: user.id,
      },
    );
  });
  return getJobDetail(dependencies, user, id);
}
