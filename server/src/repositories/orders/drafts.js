import { selectPage } from '../../database/pagination.js';
import { filterPeriod } from '../jobs/filters.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { selectJobListItems } from '../jobs/lists.js';
import { queryDuplicateFiles, queryDuplicateTickets, selectDuplicateFlag } from '../proofs/duplicates.js';
import { DELIVERY_SORT } from '../reports/deliveries.js';
import { selectLinePage, selectRateTotals } from './lines.js';
import { LOAD_WEIGHT_SQL } from './orderJobs.js';
import { joinPrices, joinRates, PAID_WEIGHT_SQL, PRICE_SQL_BY_FIELD } from './pricing.js';

/** @typedef {{ transporterId: string, endDate: string }} Draft */

// With a plain join, the planner evaluates every load of the draft before it sorts them for one page.
const ORDER_JOIN_SQL =
  'cross join lateral (select * from orders where id = jobs.order_id offset 0) as orders';

/** The counted proof's ticket number or, without one, that of the newest accepted page of its type. */
function getTicketNoSql(countedProofColumn, type) {
  return `coalesce((select ticket_no from proofs where id = jobs.${countedProofColumn}), (
    select ticket_no from proofs
    where job_id = jobs.id and transporter_id = jobs.transporter_id and type = '${type}'
      and review = 'accepted' and ticket_no is not null
    order by sequence_number desc limit 1
  ))`;
}

const LINE_SQL_BY_FIELD = {
  id: 'jobs.id',
  jobRef: 'jobs.ref',
  orderRef: 'orders.ref',
  customerName: 'orders.customer_name',
  customerRef: 'orders.customer_ref',
  cargo: 'jobs.cargo',
  loadingName: "orders.loading ->> 'name'",
  offloadingName: "orders.offloading ->> 'name'",
  vehicleReg: 'jobs.vehicle_reg',
  deliveredAt: 'jobs.delivered_at',
  loadingTicketNo: getTicketNoSql('loading_proof_id', 'weighbridge_bill'),
  offloadingTicketNo: getTicketNoSql('offloading_proof_id', 'offloading_receipt'),
  loadedWeightT: 'jobs.loaded_weight_t',
  deliveredWeightT: 'jobs.delivered_weight_t',
  paidWeightBasis: 'orders.paid_weight_basis',
  isLoadingStandingWaived: 'jobs.is_loading_standing_waived',
  isOffloadingStandingWaived: 'jobs.is_offloading_standing_waived',
  ...PRICE_SQL_BY_FIELD,
};
export const LINE_FIELDS = Object.keys(LINE_SQL_BY_FIELD);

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
    .joinRaw(ORDER_JOIN_SQL)
    .modify(joinRates);
}

/** Narrows a query on `jobs` to the draft's loads that have no order. */
function filterUnlinkedLoads(query, user, draft) {
  query.modify(filterDraft, user, draft).whereNull('jobs.orderId');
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

/** Selects LINE_FIELDS for each row of `queryDraftLoads`. */
function queryDraftLines(db, user, draft, currency) {
  return queryDraftLoads(db, user, draft)
    .modify(joinPrices, currency)
    .select(LINE_FIELDS.map((field) => ({ [field]: db.raw(LINE_SQL_BY_FIELD[field]) })));
}

/** @param {Draft} draft */
export function queryPayableLines(db, user, draft, currency) {
  return queryDraftLines(db, user, draft, currency).whereRaw('? is null', [selectExclusionReason(db)]);
}

export function selectDraftLinePage(db, user, draft, currency, criteria) {
  return selectLinePage(db.from(queryPayableLines(db, user, draft, currency).as('lines')), criteria);
}

/** Waits for the writes to the draft's loads, and blocks new ones. Returns the IDs of the locked jobs. */
export function lockDraftLoads(transaction, user, draft) {
  return queryUnsettledLoads(transaction, user)
    .modify(filterDraft, user, draft)
    .orderBy('jobs.id')
    .forNoKeyUpdate()
    .pluck('id');
}

/** The rows of `selectRateTotals` for each exclusion `reason`, which is null for payable loads, with their `weightT`. */
export function selectDraftTotals(db, user, draft, currency) {
  const lines = queryDraftLines(db, user, draft, currency).select({
    reason: selectExclusionReason(db),
    loadWeightT: db.raw(LOAD_WEIGHT_SQL),
  });
  return selectRateTotals(db.from(lines.as('lines')))
    .groupBy('reason')
    .select('reason')
    .sum({ weightT: 'loadWeightT' });
}

/** The contract's exclusion for the draft's loads that have no order. */
export function getUnlinkedLoadTotals(db, user, draft) {
  return queryVisibleJobs(db, user)
    .modify(filterUnlinkedLoads, user, draft)
    .count({ loadCount: '*' })
    .first({ reason: db.raw("'no_order'"), weightT: db.raw(`coalesce(sum(${LOAD_WEIGHT_SQL}), 0)`) });
}

export function selectExcludedJobPage(db, user, draft, { reason, ...page }, currentTime) {
  const query = selectJobListItems(db, user, currentTime);
  if (reason === 'no_order') {
    query.modify(filterUnlinkedLoads, user, draft);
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
