import { selectPage } from '../../database/pagination.js';
import { summarizeTickets } from '../../domain/proofs/tickets.js';
import { getDayEnd, getDayStart } from '../../domain/reports.js';
import { filterByIds, filterPeriod, HAS_ROUTE_WARNING_SQL } from '../jobs/filters.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { NEWEST_FIRST_SORT, selectJobListItems } from '../jobs/lists.js';
import { selectTicketProofs } from '../proofs/proofs.js';

const EXPORT_ORDER = ['jobs.deliveredAt', 'jobs.id'];
export const DELIVERY_SORT = { table: 'jobs', field: 'deliveredAt', direction: 'desc' };
// The rows of a larger page outlive minor garbage collections, which grows the heap.
const EXPORT_PAGE_SIZE = 250;

/** The contract's `DeliveryGroup`, as conditions on `jobs`. */
export const DELIVERY_GROUPS = {
  missing_weight: 'jobs.delivered_weight_t is null',
  unreviewed_proof: 'jobs.has_pending_proof',
  rejected_proof: 'jobs.has_rejected_proof',
  shortfall: 'jobs.has_weight_shortfall',
  surplus: 'jobs.has_weight_surplus',
  route_warning: HAS_ROUTE_WARNING_SQL,
};

/**
 * Adds `steps` and `measures` to a query on `jobs`. The report, the CSV and the PDF all read these.
 * A measure is null when an input is missing, or when a phone's clock did not put a departure after its arrival.
 */
export function joinDeliveryMeasures(query) {
  query.joinRaw(`
    cross join lateral (
      select
        min(at) filter (where to_status = 'at_loading') as loading_arrival_at,
        min(at) filter (where to_status = 'loaded') as loaded_at,
        min(at) filter (where to_status = 'at_offloading') as offloading_arrival_at,
        min(at) filter (where to_status = 'delivered') as offloaded_at
      from status_events
      where job_id = jobs.id and new_driver_id is null
    ) as steps
    cross join lateral (
      select
        offloading_arrival_at <= (jobs.offloading ->> 'windowEnd')::timestamptz as is_on_time,
        case when loaded_at > loading_arrival_at
          then round(date_part('epoch', loaded_at - loading_arrival_at) / 60)::integer
        end as loading_minutes,
        case when offloaded_at > offloading_arrival_at
          then round(date_part('epoch', offloaded_at - offloading_arrival_at) / 60)::integer
        end as offloading_minutes,
        case when jobs.delivered_weight_t > jobs.loaded_weight_t
          then 0
          else jobs.loaded_weight_t - jobs.delivered_weight_t
        end as shortfall_t
    ) as measures`);
}

/** `searchCondition` comes from `buildSearchCondition`. */
function filterByCriteria(query, { searchCondition, ...criteria }) {
  query.modify(filterByIds, criteria);
  if (searchCondition) query.where(searchCondition);
}

/** The loads that were delivered in the period of `criteria`, by their driver or by a manual delivery. */
export function filterDeliveries(query, timeZone, criteria) {
  query.modify(filterPeriod, 'jobs.deliveredAt', timeZone, criteria).modify(filterByCriteria, criteria);
}

/** Cancelled jobs that have a receipt and do not count yet, in each period from the cancellation to its arrival. */
export function filterCancelledWithReceipt(query, timeZone, criteria) {
  query
    .whereRaw(
      "jobs.status = 'cancelled' and jobs.delivered_at is null and jobs.receipt_received_at is not null",
    )
    .whereRaw('greatest(jobs.status_changed_at, jobs.receipt_received_at) >= ?', [
      getDayStart(criteria.startDate, timeZone),
    ])
    .where('jobs.statusChangedAt', '<', getDayEnd(criteria.endDate, timeZone))
    .modify(filterByCriteria, criteria);
}

export function selectDeliveryPage(db, user, { group, ...criteria }, currentTime) {
  const query = selectJobListItems(db, user, currentTime);
  if (group === 'cancelled_with_receipt') {
    return selectPage(
      query.modify(filterCancelledWithReceipt, user.timeZone, criteria),
      NEWEST_FIRST_SORT,
      criteria,
    );
  }
  if (group) query.whereRaw(DELIVERY_GROUPS[group]);
  return selectPage(query.modify(filterDeliveries, user.timeZone, criteria), DELIVERY_SORT, criteria);
}

export function getDeliveryMeasures(db, jobId) {
  return db('jobs').where('jobs.id', jobId).modify(joinDeliveryMeasures).first('measures.*');
}

function selectExportRows(db, timeZone, jobsQuery) {
  const formatLocalTime = (column) =>
    db.raw("to_char(?? at time zone ?, 'YYYY-MM-DD HH24:MI')", [column, timeZone]);
  return db
    .from(jobsQuery.as('jobs'))
    .orderBy(EXPORT_ORDER)
    .join('transporters', 'transporters.id', 'jobs.transporterId')
    .leftJoin('orders', 'orders.id', 'jobs.orderId')
    .modify(joinDeliveryMeasures)
    .select(...EXPORT_ORDER, 'jobs.ref', 'jobs.cargo', 'jobs.vehicleReg', 'jobs.trailerReg')
    .select('jobs.plannedWeightT', 'jobs.loadedWeightT', 'jobs.deliveredWeightT')
    .select('jobs.hasPendingProof', 'jobs.hasRejectedProof', 'measures.*')
    .select({
      transporterName: 'transporters.name',
      // A join would hash every user again for each page.
      driverName: db('users').where('users.id', db.ref('jobs.driverId')).select('users.name'),
      loadingName: db.raw("jobs.loading ->> 'name'"),
      loadingTown: db.raw("jobs.loading ->> 'town'"),
      offloadingName: db.raw("jobs.offloading ->> 'name'"),
      offloadingTown: db.raw("jobs.offloading ->> 'town'"),
      loadedAt: formatLocalTime('steps.loadedAt'),
      localDeliveredAt: formatLocalTime('jobs.deliveredAt'),
      ticketProofs: selectTicketProofs(db),
      isManuallyDelivered: db.raw('jobs.manual_delivery_at is not null'),
      orderRef: 'orders.ref',
      customerName: 'orders.customerName',
      customerRef: 'orders.customerRef',
    });
}

/** Yields pages of deliveries, oldest first. It holds no connection between pages, however slow the reader. */
export async function* iterateExportPages(db, user, criteria) {
  let rows = [];
  do {
    // The limit is in a subquery, so that no query plan can compute the measures of jobs beyond this page.
    const jobsQuery = queryVisibleJobs(db, user)
      .modify(filterDeliveries, user.timeZone, criteria)
      .orderBy(EXPORT_ORDER)
      .limit(EXPORT_PAGE_SIZE);
    const lastRow = rows.at(-1);
    if (lastRow) {
      jobsQuery.whereRaw('(delivered_at, id) > (?, ?)', [lastRow.deliveredAt, lastRow.id]);
    }

    rows = await selectExportRows(db, user.timeZone, jobsQuery);
    yield rows.map((row) => Object.assign(row, summarizeTickets(row.ticketProofs)));
  } while (rows.length === EXPORT_PAGE_SIZE);
}
