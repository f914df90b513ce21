import { orderRows, selectPage } from '../../database/pagination.js';
import { filterPeriod } from '../jobs/filters.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { selectJobListItems } from '../jobs/lists.js';
import { queryDuplicateFiles, queryDuplicateTickets, selectDuplicateFlag } from '../proofs/duplicates.js';
import { DELIVERY_SORT } from '../reports/deliveries.js';
import { LOAD_WEIGHT_SQL } from './orderJobs.js';
import { getStandingMinutesSql } from './standingTime.js';

/** @typedef {{ transporterId: string, endDate: string }} Draft */

export const LINE_SORT = { table: 'lines', field: 'deliveredAt', direction: 'asc' };

const PAID_WEIGHT_SQL =
  "case orders.paid_weight_basis when 'loaded' then jobs.loaded_weight_t else jobs.delivered_weight_t end";

// The version in force at the delivery, or, when that has no rate, the first later one that has.
const RATES_JOIN_SQL = `left join lateral (
  select * from allocation_rates
  where (order_id, transporter_id) = (jobs.order_id, jobs.transporter_id)
    and (replaced_at is null or replaced_at > jobs.delivered_at) and rate_per_t is not null
  order by sequence_number limit 1
) as rates on true`;

/** The delivered loads of orders that are in no statement. */
export function queryUnsettledLoads(db, user) {
  return queryVisibleJobs(db, user)
    .where('jobs.orgId', user.orgId)
    .whereRaw('jobs.order_id is not null and jobs.delivered_at is not null and jobs.statement_id is null');
}

/** @param {Draft} draft */
function filterDraft(query, user, { transporterId, endDate }) {
  query
    .where('jobs.transporterId', transporterId)
    .modify(filterPeriod, 'jobs.deliveredAt', user.timeZone, { endDate });
}

/** The draft's loads that have an order, joined with `orders` and `rates`. */
function queryDraftLoads(db, user, draft) {
  return queryUnsettledLoads(db, user)
    .modify(filterDraft, user, draft)
    .join('orders', 'orders.id', 'jobs.orderId')
    .joinRaw(RATES_JOIN_SQL);
}

/** The contract's `ExclusionReason` for a row of `queryDraftLoads`, or null. With nothing pending, a counted proof is accepted. */
function selectExclusionReason(db) {
  return db.raw(
    `case
      when rates.rate_per_t is null then 'no_rate'
      when jobs.has_rejected_proof then 'rejected_proof'
      when jobs.has_pending_proof then 'unreviewed_proof'
      when jobs.loading_proof_id is null or jobs.offloading_proof_id is null then 'missing_proof'
      when ${PAID_WEIGHT_SQL} is null then 'missing_weight'
      when ? then 'duplicate_ticket'
      when ? then 'duplicate_file'
    end`,
    [selectDuplicateFlag(db, queryDuplicateTickets(db)), selectDuplicateFlag(db, queryDuplicateFiles(db))],
  );
}

/** The loads that `priceLoads` takes, with the alias `lines`. */
function selectPayableLoads(db, user, draft) {
  const selectTicketNo = (column) => db('proofs').where('proofs.id', db.ref(column)).select('ticketNo');
  const loads = queryDraftLoads(db, user, draft)
    .whereRaw('? is null', [selectExclusionReason(db)])
    .select(
      'jobs.id',
      'jobs.cargo',
      'jobs.vehicleReg',
      'jobs.deliveredAt',
      'jobs.loadedWeightT',
      'jobs.deliveredWeightT',
    )
    .select('jobs.isLoadingStandingWaived', 'jobs.isOffloadingStandingWaived')
    .select('orders.customerName', 'orders.customerRef', 'orders.paidWeightBasis')
    .select({
      jobRef: 'jobs.ref',
      orderRef: 'orders.ref',
      loadingName: db.raw("orders.loading ->> 'name'"),
      offloadingName: db.raw("orders.offloading ->> 'name'"),
      loadingTicketNo: selectTicketNo('jobs.loadingProofId'),
      offloadingTicketNo: selectTicketNo('jobs.offloadingProofId'),
      paidWeightT: db.raw(PAID_WEIGHT_SQL),
      ratePerT: db.raw('rates.rate_per_t::text'),
      standingRatePerHour: db.raw('rates.standing_rate_per_hour::text'),
      loadingStandingMinutes: db.raw(getStandingMinutesSql('loading')),
      offloadingStandingMinutes: db.raw(getStandingMinutesSql('offloading')),
    });
  return db.from(loads.as('lines'));
}

/** Pages a query on the alias `lines`. */
export function selectLinePage(query, { hasStandingTime, ...page }) {
  if (hasStandingTime) {
    query.whereRaw('lines.loading_standing_minutes + lines.offloading_standing_minutes > 0');
  }
  return selectPage(query, LINE_SORT, page);
}

/** Oldest first. @param {Draft} draft */
export function listPayableLoads(db, user, draft) {
  return selectPayableLoads(db, user, draft).modify(orderRows, LINE_SORT);
}

export function selectPayableLoadPage(db, user, draft, criteria) {
  return selectLinePage(selectPayableLoads(db, user, draft), criteria);
}

/** Waits for the writes to the draft's loads, and blocks new ones. Returns the IDs of the locked jobs. */
export function lockDraftLoads(transaction, user, draft) {
  return queryUnsettledLoads(transaction, user)
    .modify(filterDraft, user, draft)
    .orderBy('jobs.id')
    .forNoKeyUpdate()
    .pluck('id');
}

/** The `loadCount` and `weightT` of the draft's other loads, by `reason`. */
export function selectExclusions(db, user, draft, payableJobIds) {
  const weightColumn = db.raw(`${LOAD_WEIGHT_SQL} as weight_t`);
  const excludedLoads = db.unionAll(
    [
      queryDraftLoads(db, user, draft)
        .whereRaw('jobs.id <> all(?)', [payableJobIds])
        .select({ reason: selectExclusionReason(db) }, weightColumn),
      queryVisibleJobs(db, user)
        .modify(filterDraft, user, draft)
        .whereNull('jobs.orderId')
        .select({ reason: db.raw("'no_order'") }, weightColumn),
    ],
    true,
  );
  return db
    .from(excludedLoads.as('loads'))
    .groupBy('reason')
    .select('reason')
    .count({ loadCount: '*' })
    .sum({ weightT: 'weightT' });
}

export function selectExcludedJobPage(db, user, draft, { reason, ...page }, currentTime) {
  const query = selectJobListItems(db, user, currentTime);
  if (reason === 'no_order') {
    query.modify(filterDraft, user, draft).whereNull('jobs.orderId');
  } else {
    const excludedJobs = queryDraftLoads(db, user, draft)
      .where(selectExclusionReason(db), reason)
      .select('jobs.id');
    query.whereRaw('jobs.id = any(array ?)', [excludedJobs]);
  }
  return selectPage(query, DELIVERY_SORT, page);
}

/** The contract's `StatementDraftSummary` for each transporter with unsettled loads, by name. */
export function selectDraftSummaries(db, user) {
  const totals = queryUnsettledLoads(db, user)
    .groupBy('jobs.transporterId')
    .select('jobs.transporterId', { weightT: db.raw(`sum(${LOAD_WEIGHT_SQL})`) })
    .count({ loadCount: '*' })
    .min({ firstDeliveredAt: 'jobs.deliveredAt' });
  return db
    .from(totals.as('totals'))
    .join('transporters', 'transporters.id', 'totals.transporterId')
    .select('totals.*', { transporterName: 'transporters.name' })
    .orderBy('transporters.name');
}
