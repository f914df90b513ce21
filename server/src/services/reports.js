import { Readable } from 'node:stream';
import { assertValidPeriod, listPeriodDates } from '../domain/reports.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { renderDeliveriesCsv } from '../exports/deliveriesCsv.js';
import { iterateExportPages, selectDeliveryPage } from '../repositories/reports/deliveries.js';
import { selectDeliveryTotals } from '../repositories/reports/totals.js';

function assertReportAllowed(user, period) {
  assertRole(user, STAFF_ROLES);
  assertValidPeriod(period);
}

export async function getDeliveryReport({ longRunningDb }, user, { startDate, endDate }) {
  const period = { startDate, endDate };
  assertReportAllowed(user, period);

  const breakdownBy = user.role === 'admin' ? 'transporter' : 'driver';
  const { totals, breakdown, days } = await selectDeliveryTotals(longRunningDb, user, period, breakdownBy);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  return {
    ...period,
    timeZone: user.timeZone,
    ...totals,
    days: listPeriodDates(period).map(
      (date) => daysByDate.get(date) ?? { date, jobCount: 0, deliveredWeightT: 0 },
    ),
    breakdownBy,
    breakdown,
  };
}

export function listDeliveries({ db, clock }, user, criteria) {
  assertReportAllowed(user, criteria);
  return selectDeliveryPage(db, user, criteria, clock.getCurrentTime());
}

/** @returns {{ fileName: string, content: AsyncIterable<string> }} */
export function exportDeliveries({ longRunningDb }, user, period) {
  assertReportAllowed(user, period);
  // The stream reads one page ahead, so that PostgreSQL works while the previous page is rendered.
  const pages = Readable.from(iterateExportPages(longRunningDb, user, period), { highWaterMark: 1 });
  return {
    fileName: `deliveries-${period.startDate}-to-${period.endDate}.csv`,
    content: renderDeliveriesCsv(pages),
  };
}
