import { getLocalDate } from '../expiry.js';
import { toKilograms } from '../proofs/weights.js';
import { getDayStart } from '../reports.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_ESTIMATE_MS = 3650 * DAY_MS;
const WEIGHT_FIELDS = ['deliveredWeightT', 'inTransitWeightT', 'assignedWeightT'];
const COUNT_FIELDS = ['deliveredCount', 'inTransitCount', 'assignedCount', 'undepartedCount'];

/** The contract's `OrderTotals` over `loadTotals`, which has one row for each transporter with jobs. */
export function sumOrderTotals(targetWeightT, loadTotals) {
  const totals = { targetWeightT };
  let remainingKg = toKilograms(targetWeightT);
  for (const field of WEIGHT_FIELDS) {
    const weightKg = loadTotals.reduce((sum, row) => sum + toKilograms(row[field]), 0);
    totals[field] = weightKg / 1000;
    remainingKg -= weightKg;
  }
  for (const field of COUNT_FIELDS) totals[field] = loadTotals.reduce((sum, row) => sum + row[field], 0);
  return { ...totals, remainingWeightT: remainingKg / 1000 };
}

/**
 * Extrapolates the weight delivered since `startDate`. Until a load is delivered and a day has passed there is no
 * estimate, and an order is behind only once half of its period is over.
 * @returns {{ pace: 'unknown' | 'on_track' | 'behind' | 'complete', estimatedEndDate: string | null }}
 */
export function estimatePace({ startDate, endDate, targetWeightT, deliveredWeightT }, currentTime, timeZone) {
  if (deliveredWeightT >= targetWeightT) return { pace: 'complete', estimatedEndDate: null };

  const elapsedMs = currentTime - getDayStart(startDate, timeZone);
  if (elapsedMs < DAY_MS) return { pace: 'unknown', estimatedEndDate: null };
  if (deliveredWeightT === 0) {
    const periodMs = Date.parse(endDate) - Date.parse(startDate) + DAY_MS;
    return { pace: elapsedMs > periodMs / 2 ? 'behind' : 'unknown', estimatedEndDate: null };
  }

  const remainingMs = (elapsedMs * (targetWeightT - deliveredWeightT)) / deliveredWeightT;
  if (remainingMs > MAX_ESTIMATE_MS) return { pace: 'behind', estimatedEndDate: null };
  const estimatedEndDate = getLocalDate(new Date(currentTime.getTime() + remainingMs), timeZone);
  return { pace: estimatedEndDate <= endDate ? 'on_track' : 'behind', estimatedEndDate };
}
