import { getVisibilityFilter } from '../../domain/visibility.js';

/** The weight by which a job counts towards its order. */
export const LOAD_WEIGHT_SQL =
  'coalesce(jobs.delivered_weight_t, jobs.loaded_weight_t, jobs.planned_weight_t)';
export const IS_IN_TRANSIT_SQL = "jobs.status between 'loaded' and 'at_offloading'";
const IS_DELIVERED_SQL = 'jobs.delivered_at is not null';
const IS_ASSIGNED_SQL = "jobs.status < 'loaded'";
const IS_UNDEPARTED_SQL = "jobs.status < 'en_route_to_load'";

const LOAD_TOTAL_COLUMNS = `
  coalesce(sum(${LOAD_WEIGHT_SQL}) filter (where ${IS_DELIVERED_SQL}), 0) as delivered_weight_t,
  coalesce(sum(${LOAD_WEIGHT_SQL}) filter (where ${IS_IN_TRANSIT_SQL}), 0) as in_transit_weight_t,
  coalesce(sum(${LOAD_WEIGHT_SQL}) filter (where ${IS_ASSIGNED_SQL}), 0) as assigned_weight_t,
  count(*) filter (where ${IS_DELIVERED_SQL}) as delivered_count,
  count(*) filter (where ${IS_IN_TRANSIT_SQL}) as in_transit_count,
  count(*) filter (where ${IS_ASSIGNED_SQL}) as assigned_count,
  count(*) filter (where ${IS_UNDEPARTED_SQL}) as undeparted_count`;

/** One row for each order and transporter that has jobs. */
export function selectLoadTotals(db, orderIds) {
  return db('jobs')
    .whereIn('orderId', orderIds)
    .groupBy('orderId', 'transporterId')
    .select('orderId', 'transporterId', db.raw(LOAD_TOTAL_COLUMNS));
}

/** The jobs that count towards the order: all but those that were cancelled without a manual delivery. */
function queryCountedJobs(db, orderId) {
  return db('jobs').where({ orderId }).whereRaw(`(jobs.status <> 'cancelled' or ${IS_DELIVERED_SQL})`);
}

/** The distinct cargoes and site coordinates of the order's counted jobs. */
export function listDistinctLoads(db, orderId) {
  const selectLocation = (column) =>
    db.raw("jsonb_build_object('lat', :column: -> 'lat', 'lng', :column: -> 'lng')", { column });
  return queryCountedJobs(db, orderId)
    .distinct('cargo')
    .select({ loading: selectLocation('loading'), offloading: selectLocation('offloading') });
}

/** Skips the jobs that another transaction has locked, because the caller holds the order's lock. */
export async function unlinkCancelledJobs(transaction, orderId, transporterId) {
  const cancelledJobs = transaction('jobs')
    .where({ orderId, transporterId, status: 'cancelled', deliveredAt: null })
    .forNoKeyUpdate()
    .skipLocked()
    .select('id');
  await transaction('jobs').whereIn('id', cancelledJobs).update({ orderId: null });
}

export async function hasLinkedJob(db, orderId, transporterId) {
  return Boolean(await db('jobs').where({ orderId, transporterId }).first('id'));
}

export function listUndepartedJobIds(db, orderId) {
  return db('jobs').where({ orderId }).whereRaw(IS_UNDEPARTED_SQL).orderBy('ref').pluck('id');
}

export async function hasOpenOrderJob(db, orderId, driverId) {
  return Boolean(
    await db('jobs').where({ orderId, driverId }).whereRaw("segment <> 'completed'").first('id'),
  );
}

export function findLatestDelivery(db, driverId) {
  return db('jobs')
    .where({ driverId })
    .whereNotNull('deliveredAt')
    .orderBy('statusChangedAt', 'desc')
    .first();
}

export function queryVisibleOrderJobIds(db, user, orderId) {
  return queryCountedJobs(db, orderId).where(getVisibilityFilter(user, 'jobs')).select('id');
}
