import Big from 'big.js';
import { ConflictError } from '../errors.js';
import { getDecimalCount, sumDecimals } from './money.js';

/** A load has the first reason that applies. */
const EXCLUSION_REASONS = [
  'no_order',
  'no_rate',
  'rejected_proof',
  'unreviewed_proof',
  'missing_proof',
  'missing_weight',
  'duplicate_ticket',
  'duplicate_file',
];

export function assertJobNotFrozen(job) {
  if (job.statementId) {
    throw new ConflictError('statement_closed', `Job ${job.ref} is in closed statement "${job.statementId}"`);
  }
}

function sumField(rows, field) {
  return sumDecimals(rows.map((row) => row[field]));
}

/** `[rate, rows]` for each distinct value of `rateField`, in the order of `rows`. */
function groupByRate(rows, rateField) {
  const rates = [...new Set(rows.map((row) => row[rateField]))];
  return rates.map((rate) => [rate, rows.filter((row) => row[rateField] === rate)]);
}

/** The `paidWeightT` and `totalAmount` of `rows`, which are lines or sums of lines. */
export function sumLines(rows, currency) {
  const totalAmount = sumField(rows, 'haulageAmount').plus(sumField(rows, 'standingAmount'));
  return {
    paidWeightT: sumField(rows, 'paidWeightT').toNumber(),
    totalAmount: totalAmount.toFixed(getDecimalCount(currency)),
  };
}

/**
 * The figures of a statement. Each amount is a sum of rounded lines, never a product of totals.
 * @param {object[]} rateTotals The `loadCount` and the sums of the lines with each pair of rates.
 */
export function summarizeRateTotals(rateTotals, currency) {
  const decimalCount = getDecimalCount(currency);
  const haulageCharges = groupByRate(rateTotals, 'ratePerT').map(([rate, rows]) => ({
    kind: 'haulage',
    rate,
    weightT: sumField(rows, 'paidWeightT').toNumber(),
    amount: sumField(rows, 'haulageAmount').toFixed(decimalCount),
  }));
  const standingTotals = rateTotals.filter((row) => row.paidStandingMinutes > 0);
  const standingCharges = groupByRate(standingTotals, 'standingRatePerHour').map(([rate, rows]) => ({
    kind: 'standing',
    rate,
    minutes: sumField(rows, 'paidStandingMinutes').toNumber(),
    amount: sumField(rows, 'standingAmount').toFixed(decimalCount),
  }));

  return {
    ...sumLines(rateTotals, currency),
    loadCount: sumField(rateTotals, 'loadCount').toNumber(),
    charges: [...haulageCharges, ...standingCharges],
  };
}

/** The `loadCount` and `weightT` for each `reason` of `totals` that excludes a load. */
export function summarizeExclusions(totals) {
  const exclusions = EXCLUSION_REASONS.map((reason) => {
    const rows = totals.filter((row) => row.reason === reason);
    return {
      reason,
      loadCount: sumField(rows, 'loadCount').toNumber(),
      weightT: sumField(rows, 'weightT').toNumber(),
    };
  });
  return exclusions.filter(({ loadCount }) => loadCount > 0);
}

export function assertStatementClosable({ loadCount, totalAmount }, expectedTotalAmount) {
  if (!new Big(totalAmount).eq(expectedTotalAmount)) {
    throw new ConflictError(
      'statement_changed',
      `expectedTotalAmount is "${expectedTotalAmount}", but the total is "${totalAmount}"`,
    );
  }
  if (loadCount === 0) {
    throw new ConflictError('statement_empty', 'No load up to endDate is ready for a statement');
  }
}
