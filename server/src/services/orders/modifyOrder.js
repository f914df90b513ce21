import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { addAllocations, listAllocations } from '../../repositories/orders/allocations.js';
import { lockVisibleOrder } from '../../repositories/orders/orders.js';
import { publishOrdersAfterCommit } from './events.js';

/**
 * Locks an order that `user` may see, requires `role`, runs `applyChange(transaction, order)` and publishes
 * `orders:updated` after the commit. `order` has all its allocations.
 */
export function modifyOrder(dependencies, user, { orderId, role }, applyChange) {
  assertRole(user, STAFF_ROLES);
  return dependencies.db.transaction(async (transaction) => {
    const order = await addAllocations(transaction, await lockVisibleOrder(transaction, user, orderId));
    assertRole(user, [role]);
    await applyChange(transaction, order);

    const allocations = [...order.allocations, ...(await listAllocations(transaction, [order.id]))];
    publishOrdersAfterCommit(
      dependencies,
      transaction,
      order.orgId,
      allocations.map(({ transporterId }) => transporterId),
    );
  });
}
