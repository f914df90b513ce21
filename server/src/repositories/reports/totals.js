import { selectUserName } from '../accounts/userNames.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import {
  DELIVERY_GROUPS,
  filterCancelledWithReceipt,
  filterDeliveries,
  joinDeliveryMeasures,
} from './deliveries.js';

const BREAKDOWNS = {
  transporter: { table: 'transporters', column: 'jobs.transporterId', selectName: () => 'parties.name' },
  driver: {
    table: 'users',
    column: 'jobs.driverId',
    selectName: (db, user) => selectUserName(db, user, 'parties'),
  },
};

const LOAD_COLUMNS = 'count(*) as job_count, coalesce(sum(jobs.delivered_weight_t), 0) as delivered_weight_t';

const ON_TIME_COLUMN = 'round(avg(measures.is_on_time::integer), 4) as on_time_share';

// A rejection that requires no replacement sets no flag, also when it leaves the job without a bill or a receipt.
const HAS_ACCEPTED_PROOF_SQL = `not (jobs.has_pending_proof or jobs.has_rejected_proof)
  and jobs.loading_proof_id is not null and jobs.offloading_proof_id is not null`;

// The contract's `DeliveryTotals`. Aggregates skip nulls, so an unknown value never counts as zero.
const TOTAL_COLUMNS = `
  ${LOAD_COLUMNS},
  count(*) filter (where ${HAS_ACCEPTED_PROOF_SQL}) as accepted_proof_count,
  count(*) filter (where ${DELIVERY_GROUPS.missing_weight}) as missing_weight_count,
  count(*) filter (where ${DELIVERY_GROUPS.unreviewed_proof}) as unreviewed_proof_count,
  count(*) filter (where ${DELIVERY_GROUPS.rejected_proof}) as rejected_proof_count,
  count(*) filter (where ${DELIVERY_GROUPS.shortfall}) as shortfall_count,
  count(*) filter (where ${DELIVERY_GROUPS.surplus}) as surplus_count,
  count(*) filter (where ${DELIVERY_GROUPS.route_warning}) as route_warning_count,
  coalesce(sum(jobs.delivered_weight_t) filter (where ${DELIVERY_GROUPS.unreviewed_proof}), 0) as unreviewed_weight_t,
  coalesce(sum(measures.shortfall_t), 0) as shortfall_t,
  ${ON_TIME_COLUMN},
  round(avg(measures.loading_minutes + measures.offloading_minutes)) as average_site_minutes`;

function queryDeliveries(db, user, criteria) {
  return queryVisibleJobs(db, user).modify(filterDeliveries, user.timeZone, criteria);
}

function selectDays(db, user, criteria) {
  return queryDeliveries(db, user, criteria)
    .select({ date: db.raw('(jobs.delivered_at at time zone ?)::date', [user.timeZone]) })
    .select(db.raw(LOAD_COLUMNS))
    .groupBy('date');
}

/** The first row is the grand total, whose `id` is null. The others follow, heaviest first. */
function selectRollup(db, user, criteria, { table, column, selectName }) {
  const totals = queryDeliveries(db, user, criteria)
    .modify(joinDeliveryMeasures)
    .select({ id: column }, db.raw(TOTAL_COLUMNS))
    .groupByRaw('rollup (??)', [column]);
  return db
    .from(totals.as('totals'))
    .leftJoin(`${table} as parties`, 'parties.id', 'totals.id')
    .select('totals.*', { name: selectName(db, user) })
    .orderByRaw('totals.id is not null, totals.delivered_weight_t desc, parties.name');
}

/**
 * Reads one snapshot, so that the days add up to the totals. `days` omits dates with no delivery.
 * @param {'transporter' | 'driver'} breakdownBy
 */
export function selectDeliveryTotals(db, user, criteria, breakdownBy) {
  return db.transaction(
    async (transaction) => {
      const [{ id, name, ...totals }, ...breakdown] = await selectRollup(
        transaction,
        user,
        criteria,
        BREAKDOWNS[breakdownBy],
      );
      const cancelledCounts = await queryVisibleJobs(transaction, user)
        .modify(filterCancelledWithReceipt, user.timeZone, criteria)
        .count({ cancelledWithReceiptCount: '*' })
        .first();
      return {
        totals: { ...totals, ...cancelledCounts },
        breakdown,
        days: await selectDays(transaction, user, criteria),
      };
    },
    { isolationLevel: 'repeatable read', readOnly: true },
  );
}

/** The figures of the contract's `DriverMonth`. */
export function selectDriverTotals(db, driver, period) {
  return queryDeliveries(db, driver, period)
    .modify(joinDeliveryMeasures)
    .first(db.raw(`${LOAD_COLUMNS}, ${ON_TIME_COLUMN}`));
}
