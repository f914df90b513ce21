import { addDays, getLocalDate } from '../../domain/expiry.js';
import { describeCurrency } from '../../domain/orders/money.js';
import { estimatePace, sumOrderTotals } from '../../domain/orders/progress.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { listAllocations } from '../../repositories/orders/allocations.js';
import { selectOfficeFigures } from '../../repositories/orders/office.js';
import { selectLoadTotals } from '../../repositories/orders/orderJobs.js';
import { getVisibleOrderRow, selectOrderPage } from '../../repositories/orders/orders.js';
import { getOrganisationCurrency } from '../../repositories/orders/organisations.js';

const OFFICE_ORDER_COUNT = 3;
const EXPIRY_WARNING_DAYS = 30;

/** Adds to each row of `orders` its totals and its `allocations` with theirs. */
export async function addOrderTotals(db, orders) {
  const orderIds = orders.map(({ id }) => id);
  const allocations = await listAllocations(db, orderIds);
  const loadTotals = await selectLoadTotals(db, orderIds);

  return orders.map((order) => {
    const orderTotals = loadTotals.filter(({ orderId }) => orderId === order.id);
    const addTotals = (allocation) => ({
      ...allocation,
      ...sumOrderTotals(
        allocation.targetWeightT,
        orderTotals.filter(({ transporterId }) => transporterId === allocation.transporterId),
      ),
    });
    return {
      ...order,
      ...sumOrderTotals(order.targetWeightT, orderTotals),
      allocations: allocations.filter(({ orderId }) => orderId === order.id).map(addTotals),
    };
  });
}

/** For a transporter, the order consists of their own allocation. */
function restrictToUser(order, user) {
  if (user.role === 'admin') return order;
  const allocations = order.allocations.filter(({ transporterId }) => transporterId === user.transporterId);
  return { ...order, ...sumOrderTotals(allocations[0]?.targetWeightT ?? 0, allocations), allocations };
}

/** Turns rows of `orders` into the contract's `Order`, as `user` may see them. */
export async function describeOrders({ db, clock }, user, rows) {
  if (rows.length === 0) return [];
  const currencyFields = describeCurrency(await getOrganisationCurrency(db, user.orgId));
  const orders = (await addOrderTotals(db, rows)).map((order) => restrictToUser(order, user));
  return orders.map(({ endDateKey, ...order }) => ({
    ...order,
    ...currencyFields,
    ...estimatePace(order, clock.getCurrentTime(), user.timeZone),
    status: order.closedAt ? 'closed' : 'open',
  }));
}

export async function getOrder(dependencies, user, orderId) {
  assertRole(user, STAFF_ROLES);
  const [order] = await describeOrders(dependencies, user, [
    await getVisibleOrderRow(dependencies.db, user, orderId),
  ]);
  return order;
}

export async function listOrders(dependencies, user, criteria) {
  assertRole(user, STAFF_ROLES);
  const { items, nextCursor } = await selectOrderPage(dependencies.db, user, criteria);
  return { items: await describeOrders(dependencies, user, items), nextCursor };
}

export async function getOfficeSummary(dependencies, user) {
  assertRole(user, STAFF_ROLES);
  const { db, clock } = dependencies;
  const date = getLocalDate(clock.getCurrentTime(), user.timeZone);
  const [figures, openOrders, currency] = await Promise.all([
    selectOfficeFigures(db, user, { date, expiryThresholdDate: addDays(date, EXPIRY_WARNING_DAYS) }),
    listOrders(dependencies, user, { status: 'open', limit: OFFICE_ORDER_COUNT }),
    getOrganisationCurrency(db, user.orgId),
  ]);
  return { date, ...figures, ...describeCurrency(currency), openOrders: openOrders.items };
}
