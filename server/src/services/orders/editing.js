import { randomUUID } from 'node:crypto';
import { acquireAdvisoryLock } from '../../database/transactions.js';
import { listChangedKeys } from '../../domain/edits.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import {
  assertDistinctAllocations,
  findAllocation,
  mergeOrderEdit,
  normalizeOrderValues,
  RATE_FIELDS,
} from '../../domain/orders/fields.js';
import { listLoadMismatches } from '../../domain/orders/orderJobs.js';
import { assertDatesInOrder } from '../../domain/reports.js';
import { assertRole } from '../../domain/roles.js';
import {
  deleteAllocation,
  insertRateVersion,
  upsertAllocation,
} from '../../repositories/orders/allocations.js';
import { hasLinkedJob, listDistinctLoads, unlinkCancelledJobs } from '../../repositories/orders/orderJobs.js';
import { hasOrder, insertOrder, updateOrder } from '../../repositories/orders/orders.js';
import {
  getNextReference,
  getOrganisationCurrency,
  lockTransporterIds,
  setOrganisationCurrency,
} from '../../repositories/orders/organisations.js';
import { resolveSites } from '../jobs/fields.js';
import { notifyAboutAllocation, publishOrdersAfterCommit } from './events.js';
import { modifyOrder } from './modifyOrder.js';
import { getOrder } from './orders.js';

/** The fields of `input` that an admin enters, as they would be stored. */
async function resolveOrderValues(db, user, input, currency) {
  const values = normalizeOrderValues(input, currency);
  return { ...values, ...(await resolveSites(db, user, values)) };
}

async function assertTransportersExist(transaction, user, allocations) {
  const transporterIds = allocations.map(({ transporterId }) => transporterId);
  const knownIds = await lockTransporterIds(transaction, user.orgId, transporterIds);
  const index = transporterIds.findIndex((id) => !knownIds.includes(id));
  if (index !== -1) throw new NotFoundError(`allocations.${index}.transporterId`, transporterIds[index]);
}

async function addAllocation(dependencies, transaction, order, allocation) {
  await upsertAllocation(transaction, order.id, allocation);
  await insertRateVersion(transaction, order.id, allocation, null);
  await notifyAboutAllocation(dependencies, transaction, order, allocation, 'orderAllocated');
}

async function removeAllocation(dependencies, transaction, order, allocation) {
  const { transporterId } = allocation;
  await unlinkCancelledJobs(transaction, order.id, transporterId);
  if (await hasLinkedJob(transaction, order.id, transporterId)) {
    throw new ConflictError('allocation_in_use', `The allocation of transporter "${transporterId}" has jobs`);
  }
  await deleteAllocation(transaction, order.id, transporterId);
  await notifyAboutAllocation(dependencies, transaction, order, allocation, 'allocationRemoved');
}

async function changeAllocation(
  dependencies,
  transaction,
  order,
  { previousAllocation, allocation, isRetroactive, hasOrderChanged },
) {
  const changedFields = listChangedKeys(allocation, previousAllocation);
  if (changedFields.length > 0) await upsertAllocation(transaction, order.id, allocation);
  if (isRetroactive || changedFields.some((field) => RATE_FIELDS.includes(field))) {
    await insertRateVersion(
      transaction,
      order.id,
      allocation,
      isRetroactive ? null : dependencies.clock.getCurrentTime(),
    );
  }
  if (isRetroactive || hasOrderChanged || changedFields.length > 0) {
    await notifyAboutAllocation(dependencies, transaction, order, allocation, 'orderChanged');
  }
}

async function assertJobsStillFit(transaction, order) {
  const loads = await listDistinctLoads(transaction, order.id);
  const [mismatch] = loads.flatMap((load) => listLoadMismatches(order, load));
  if (mismatch) throw new ConflictError('order_has_jobs', `${mismatch.path} must still fit the order's jobs`);
}

export async function createOrder(dependencies, user, { id = randomUUID(), ...input }) {
  assertRole(user, ['admin']);
  assertDistinctAllocations(input.allocations);
  assertDatesInOrder(input);
  const { orgId } = user;

  await dependencies.db.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, `order-creation:${orgId}`);
    if (await hasOrder(transaction, { id, orgId })) return;

    const currency = await getOrganisationCurrency(transaction, orgId);
    const { allocations, ...fields } = await resolveOrderValues(transaction, user, input, currency);
    await assertTransportersExist(transaction, user, allocations);
    await setOrganisationCurrency(transaction, orgId, currency);
    const ref = await getNextReference(transaction, orgId, { table: 'orders', prefix: 'O' });
    const order = await insertOrder(transaction, {
      ...fields,
      id,
      ref,
      orgId,
      createdAt: dependencies.clock.getCurrentTime(),
    });
    for (const allocation of allocations) await addAllocation(dependencies, transaction, order, allocation);
    publishOrdersAfterCommit(
      dependencies,
      transaction,
      orgId,
      allocations.map(({ transporterId }) => transporterId),
    );
  });
  return getOrder(dependencies, user, id);
}

async function saveOrderValues(
  dependencies,
  transaction,
  previousOrder,
  { allocations, ...fields },
  retroactiveIds,
) {
  const changedFields = listChangedKeys(fields, previousOrder);
  const order = await updateOrder(transaction, previousOrder.id, fields);
  if (changedFields.some((field) => ['cargo', 'loading', 'offloading'].includes(field))) {
    await assertJobsStillFit(transaction, order);
  }

  // A transporter does not see the order's total.
  const hasOrderChanged = changedFields.some((field) => field !== 'targetWeightT');
  for (const allocation of allocations) {
    const previousAllocation = findAllocation(previousOrder, allocation.transporterId);
    const isRetroactive = retroactiveIds.includes(allocation.transporterId);
    if (previousAllocation) {
      await changeAllocation(dependencies, transaction, order, {
        previousAllocation,
        allocation,
        isRetroactive,
        hasOrderChanged,
      });
    } else {
      await addAllocation(dependencies, transaction, order, allocation);
    }
  }
  const removedAllocations = previousOrder.allocations.filter(
    ({ transporterId }) => !findAllocation({ allocations }, transporterId),
  );
  for (const allocation of removedAllocations) {
    await removeAllocation(dependencies, transaction, order, allocation);
  }
}

/** `original` holds the values that the editor started from. Without it, `changes` overwrite the current ones. */
export async function editOrder(
  dependencies,
  user,
  orderId,
  { original, retroactiveTransporterIds = [], ...changes },
) {
  await modifyOrder(dependencies, user, { orderId, role: 'admin' }, async (transaction, order) => {
    assertDistinctAllocations(changes.allocations);

    const currency = await getOrganisationCurrency(transaction, user.orgId);
    const resolveVersion = (version) => resolveOrderValues(transaction, user, version, currency);
    const values = mergeOrderEdit({
      original: await resolveVersion({ ...order, ...original }),
      edited: await resolveVersion({ ...order, ...original, ...changes }),
      current: await resolveVersion(order),
    });
    assertDatesInOrder(values);
    await assertTransportersExist(transaction, user, values.allocations);
    await saveOrderValues(
      dependencies,
      transaction,
      order,
      values,
      retroactiveTransporterIds.map((id) => id.toLowerCase()),
    );
  });
  return getOrder(dependencies, user, orderId);
}
