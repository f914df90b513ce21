import { selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';

const END_DATE_SORT = { table: 'orders', field: 'endDateKey', direction: 'asc', type: 'text' };
const NEWEST_FIRST_SORT = { table: 'orders', field: 'createdAt', direction: 'desc' };
const SEARCH_SQL = `concat_ws(
  ' ', to_search_key(ref), to_search_key(customer_name), to_search_key(customer_ref), to_search_key(cargo),
  to_search_key(loading ->> 'town'), to_search_key(offloading ->> 'town')
) like '%' || to_search_key(?) || '%'`;

/** Every query for orders on behalf of a user starts here. A transporter sees those with an allocation for it. */
export function queryVisibleOrders(db, user) {
  const query = db('orders').where('orders.orgId', user.orgId);
  if (user.role === 'admin') return query;
  return query.whereIn(
    'orders.id',
    db('orderAllocations').where({ transporterId: user.transporterId }).select('orderId'),
  );
}

async function getOrderRow(query, orderId) {
  const order = await query.where('orders.id', orderId).first();
  if (!order) throw new NotFoundError('Order', orderId);
  return order;
}

export function getVisibleOrderRow(db, user, orderId) {
  return getOrderRow(queryVisibleOrders(db, user), orderId);
}

/** For a change to the order or its allocations. The holder must not wait for a job's lock. */
export function lockVisibleOrder(transaction, user, orderId) {
  return getOrderRow(queryVisibleOrders(transaction, user).forNoKeyUpdate(), orderId);
}

/** Keeps the order and its allocations unchanged until the transaction ends. */
export function lockVisibleOrderForShare(transaction, user, orderId) {
  return getOrderRow(queryVisibleOrders(transaction, user).forShare(), orderId);
}

export function selectOrderPage(db, user, { status, query: searchText, transporterId, ...page }) {
  const orders = queryVisibleOrders(db, user).select('orders.*', { endDateKey: db.raw('end_date::text') });
  if (status === 'open') orders.whereNull('closedAt');
  if (status === 'closed') orders.whereNotNull('closedAt');
  if (searchText) orders.whereRaw(SEARCH_SQL, [searchText]);
  if (transporterId) orders.whereIn('id', db('orderAllocations').where({ transporterId }).select('orderId'));
  return selectPage(
    db.from(orders.as('orders')),
    status === 'open' ? END_DATE_SORT : NEWEST_FIRST_SORT,
    page,
  );
}

export async function hasOrder(db, filter) {
  return Boolean(await db('orders').where(filter).first('id'));
}

export async function insertOrder(db, order) {
  const [row] = await db('orders').insert(order).returning('*');
  return row;
}

export async function updateOrder(db, orderId, changes) {
  const [row] = await db('orders').where({ id: orderId }).update(changes).returning('*');
  return row;
}
