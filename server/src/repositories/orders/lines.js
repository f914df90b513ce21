import { orderRows, selectPage } from '../../database/pagination.js';

// Each `query` of this module reads the lines of a draft or of a statement, with the alias `lines`.

const LINE_SORT = { table: 'lines', field: 'deliveredAt', direction: 'asc' };
const RATE_FIELDS = ['ratePerT', 'standingRatePerHour'];
const MONEY_FIELDS = [...RATE_FIELDS, 'haulageAmount', 'standingAmount', 'amount'];

/** Selects each of `fields` as text, which replaces an earlier column that the driver would read as a float. */
export function selectAsText(query, fields) {
  for (const field of fields) query.select({ [field]: query.client.raw('??::text', [field]) });
}

function selectLines(query) {
  return query.select('lines.*').modify(selectAsText, MONEY_FIELDS);
}

/** A page of the contract's `StatementLine`. */
export function selectLinePage(query, { hasStandingTime, ...page }) {
  if (hasStandingTime) {
    query.whereRaw('lines.loading_standing_minutes + lines.offloading_standing_minutes > 0');
  }
  return selectPage(selectLines(query), LINE_SORT, page);
}

/** Oldest first. */
export function listLines(query) {
  return selectLines(query).modify(orderRows, LINE_SORT);
}

/** The rows that `summarizeRateTotals` takes: the sums of the lines with each pair of rates, in order of first use. */
export function selectRateTotals(query) {
  return query
    .groupBy(RATE_FIELDS.map((field) => `lines.${field}`))
    .orderByRaw('min(lines.delivered_at), lines.rate_per_t, lines.standing_rate_per_hour')
    .modify(selectAsText, RATE_FIELDS)
    .count({ loadCount: '*' })
    .sum({ paidWeightT: 'paidWeightT' })
    .sum({ paidStandingMinutes: 'paidStandingMinutes' })
    .select({
      haulageAmount: query.client.raw('sum(haulage_amount)::text'),
      standingAmount: query.client.raw('sum(standing_amount)::text'),
    });
}
