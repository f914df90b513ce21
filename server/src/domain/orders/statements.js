import Big from 'big.js';
import { ConflictError } from '../errors.js';
import { getDecimalCount, sumDecimals } from './money.js';

const MINUTES_PER_HOUR = 60;

/** A load has the first reason that applies. */
export const EXCLUSION_REASONS = [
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

/** The load's amount is rounded once. `standingAmount` takes the rounding difference, so that the parts add up. */
function priceLoad(load, decimalCount) {
  const paidStandingMinutes =
    (load.isLoadingStandingWaived ? 0 : load.loadingStandingMinutes) +
    (load.isOffloadingStandingWaived ? 0 : load.offloadingStandingMinutes);
  const haulage = new Big(load.ratePerT).times(load.paidWeightT);
  const standing = new Big(load.standingRatePerHour ?? 0).times(paidStandingMinutes).div(MINUTES_PER_HOUR);
  const amount = haulage.plus(standing).toFixed(decimalCount, Big.roundHalfUp);
  const haulageAmount = haulage.toFixed(decimalCount, Big.roundHalfUp);
  const standingAmount = new Big(amount).minus(haulageAmount).toFixed(decimalCount);
  return { ...load, paidStandingMinutes, haulageAmount, standingAmount, amount };
}

/** Turns loads with their weight, rates and standing minutes into the contract's `StatementLine`. */
export function priceLoads(loads, currency) {
  const decimalCount = getDecimalCount(currency);
  return loads.map((load) => priceLoad(load, decimalCount));
}

function sumField(lines, field) {
  return sumDecimals(lines.map((line) => line[field]));
}

/** `[rate, lines]` for each distinct value of `rateField`, in order of first use. */
function groupByRate(lines, rateField) {
  const rates = [...new Set(lines.map((line) => line[rateField]))];
  return rates.map((rate) => [rate, lines.filter((line) => line[rateField] === rate)]);
}

/** The figures of a statement. Each amount is a sum of rounded lines, never a product of totals. */
export function summarizeLines(lines, currency) {
  const decimalCount = getDecimalCount(currency);
  const haulageCharges = groupByRate(lines, 'ratePerT').map(([rate, rateLines]) => ({
    kind: 'haulage',
    rate,
    weightT: sumField(rateLines, 'paidWeightT').toNumber(),
    amount: sumField(rateLines, 'haulageAmount').toFixed(decimalCount),
  }));
  const standingLines = lines.filter((line) => line.paidStandingMinutes > 0);
  const standingCharges = groupByRate(standingLines, 'standingRatePerHour').map(([rate, rateLines]) => ({
    kind: 'standing',
    rate,
    minutes: sumField(rateLines, 'paidStandingMinutes').toNumber(),
    amount: sumField(rateLines, 'standingAmount').toFixed(decimalCount),
  }));

  return {
    loadCount: lines.length,
    paidWeightT: sumField(lines, 'paidWeightT').toNumber(),
    charges: [...haulageCharges, ...standingCharges],
    totalAmount: sumField(lines, 'amount').toFixed(decimalCount),
  };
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
