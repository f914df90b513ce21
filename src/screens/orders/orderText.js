import dayjs from 'dayjs';
import { formatRate } from '../../domain/money';
import { formatWeight } from '../../domain/weights';
import { i18n } from '../../i18n';
import { formatDay, formatDuration } from '../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../utils/text';

const TOTAL_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 3 });
const MIN_WHOLE_TONNES = 50;

// Decimals matter only for about one load.
function roundTotal(weightT) {
  return weightT >= MIN_WHOLE_TONNES ? Math.round(weightT) : weightT;
}

/** "1,428 t" or "34.18 t" */
export function formatTotalWeight(weightT) {
  return formatWeight(roundTotal(weightT));
}

/** "1,428 / 3,000 t" */
export function formatDeliveredShare({ deliveredWeightT, targetWeightT }) {
  return `${TOTAL_FORMAT.format(roundTotal(deliveredWeightT))} / ${formatWeight(targetWeightT)}`;
}

/** "208 t left" or "4 t over" */
export function formatRemainder({ remainingWeightT }) {
  return i18n.t(remainingWeightT < 0 ? 'orders.over' : 'orders.left', {
    weight: formatTotalWeight(Math.abs(remainingWeightT)),
  });
}

/** "Coal to Richards Bay" */
export function formatOrderTitle({ cargo, offloading }) {
  return i18n.t('orders.orderTitle', { cargo, town: offloading.town });
}

/** The sentence that says whether an open order's pace meets its end date. */
export function describePace({ pace, endDate, estimatedEndDate }) {
  if (!estimatedEndDate) return i18n.t(`orders.pace.${pace}`);

  const lateDayCount = dayjs(estimatedEndDate).diff(endDate, 'day');
  const day = formatDay(estimatedEndDate, { isInline: true });
  if (lateDayCount === 0) return i18n.t('orders.pace.onTime', { day });
  return i18n.t(lateDayCount < 0 ? 'orders.pace.early' : 'orders.pace.late', {
    day,
    count: Math.abs(lateDayCount),
  });
}

/** "R 410 a tonne" or "No rate yet" */
export function formatHaulageRate({ ratePerT }, currencyFields) {
  return ratePerT
    ? i18n.t('orders.ratePerTonne', { rate: formatRate(ratePerT, currencyFields) })
    : i18n.t('orders.noRate');
}

/** "18 h", "1 h 30 min" or "45 min" */
export function formatMinutes(minutes) {
  return minutes > 0 && minutes % 60 === 0
    ? i18n.t('orders.hours', { hours: minutes / 60 })
    : formatDuration(minutes * 60_000);
}

/** "R 350 an hour after 2 h", "2 h free at a site", or null without either. */
export function formatStandingTerms({ freeSiteMinutes, standingRatePerHour }, currencyFields) {
  const duration = formatMinutes(freeSiteMinutes ?? 0);
  if (standingRatePerHour) {
    return i18n.t('orders.standingTerms', {
      rate: formatRate(standingRatePerHour, currencyFields),
      duration,
    });
  }
  return freeSiteMinutes === null ? null : i18n.t('orders.freeTime', { duration });
}

/** "O-000012 · Indlovu Energy · PO 7741" */
export function formatOrderIdentity({ ref, customerName, customerRef, status }) {
  return joinDetails(ref, customerName, customerRef, status === 'closed' && i18n.t('orders.status.closed'));
}

/** "42 delivered · 15 on the road · 8 assigned" */
export function formatLoadCounts(totals) {
  const fields = ['deliveredCount', 'inTransitCount', 'assignedCount'].filter((field) => totals[field] > 0);
  return joinDetails(
    ...fields.map((field) =>
      preventLineBreaks(i18n.t(`orders.loadCount.${field}`, { loadCount: totals[field] })),
    ),
  );
}
