import { getDecimalCount } from '../../domain/orders/money.js';
import { getStandingMinutesSql } from './standingTime.js';

// Every amount is computed here, in PostgreSQL's exact `numeric`, whose `round` rounds a half up.

export const PAID_WEIGHT_SQL =
  "case orders.paid_weight_basis when 'loaded' then jobs.loaded_weight_t else jobs.delivered_weight_t end";

/** Adds `rates` to `jobs`: the version in force at the delivery, or, when that has no rate, the first later one that has. */
export function joinRates(query) {
  query.joinRaw(`left join lateral (
    select * from allocation_rates
    where (order_id, transporter_id) = (jobs.order_id, jobs.transporter_id)
      and (replaced_at is null or replaced_at > jobs.delivered_at) and rate_per_t is not null
    order by sequence_number limit 1
  ) as rates on true`);
}

// Without `offset 0`, the planner would repeat these subqueries for each use of their result.
const STANDING_JOIN_SQL = `cross join lateral (
  select ${getStandingMinutesSql('loading')} as loading_minutes,
    ${getStandingMinutesSql('offloading')} as offloading_minutes
  offset 0
) as standing`;

const PAID_JOIN_SQL = `cross join lateral (
  select ${PAID_WEIGHT_SQL} as weight_t,
    case when jobs.is_loading_standing_waived then 0 else standing.loading_minutes end
      + case when jobs.is_offloading_standing_waived then 0 else standing.offloading_minutes end as standing_minutes
) as paid`;

// The divisor's scale gives the quotient 20 decimals.
const AMOUNTS_JOIN_SQL = `cross join lateral (
  select round(haulage, :decimalCount) as haulage, round(haulage + standing, :decimalCount) as total
  from (
    select paid.weight_t * rates.rate_per_t as haulage,
      paid.standing_minutes * coalesce(rates.standing_rate_per_hour, 0) / cast(60 as numeric(22, 20)) as standing
  ) as unrounded
) as amounts`;

/** The load's amount is rounded once. `standingAmount` takes the rounding difference, so that the parts add up. */
export const PRICE_SQL_BY_FIELD = {
  paidWeightT: 'paid.weight_t',
  ratePerT: 'rates.rate_per_t',
  standingRatePerHour: 'rates.standing_rate_per_hour',
  loadingStandingMinutes: 'standing.loading_minutes',
  offloadingStandingMinutes: 'standing.offloading_minutes',
  paidStandingMinutes: 'paid.standing_minutes',
  haulageAmount: 'amounts.haulage',
  standingAmount: 'amounts.total - amounts.haulage',
  amount: 'amounts.total',
};

/** Adds the tables of PRICE_SQL_BY_FIELD to a query on `jobs`, `orders` and `rates`. */
export function joinPrices(query, currency) {
  query
    .joinRaw(STANDING_JOIN_SQL)
    .joinRaw(PAID_JOIN_SQL)
    .joinRaw(AMOUNTS_JOIN_SQL, { decimalCount: getDecimalCount(currency) });
}
