import { Readable } from 'node:stream';
import { getLocalDate } from '../domain/expiry.js';
import { assertValidPeriod, listPeriodDates } from '../domain/reports.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { renderDeliveriesCsv } from '../exports/deliveriesCsv.js';
import { buildSearchCondition } from '../repositories/jobs/search.js';
import { iterateExportPages, selectDeliveryPage } from '../repositories/reports/deliveries.js';
import { selectDeliveryTotals, selectDriverTotals } from '../repositories/reports/totals.js';

/** Validates the request, and replaces its `query` with the `searchCondition` that `filterDeliveries` takes. */
async function resolveCriteria(db, user, { query: searchText, ...criteria }) {
  assertRole(user, STAFF_ROLES);
  assertValidPeriod(criteria);
  if (!searchText?.trim()) return criteria;
  return {
    ...criteria,
    searchCondition: await buildSearchCondition(db, user, searchText, { isOpenSegment: false }),
  };
}

export async function getDeliveryReport({ db, longRunningDb }, user, input) {
  const criteria = await resolveCriteria(db, user, input);
  const period = { startDate: input.startDate, endDate: input.endDate };

  const breakdownBy = user.role === 'admin' && !input.transporterId ? 'transporter' : 'driver';
  const { totals, breakdown, days } = await selectDeliveryTotals(longRunningDb, user, criteria, breakdownBy);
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

export async function getDriverMonth({ db, clock }, user) {
  assertRole(user, ['driver']);
  const endDate = getLocalDate(clock.getCurrentTime(), user.timeZone);
  const period = { startDate: endDate.replace(/\d\d$/, '01'), endDate };
  return { ...period, ...(await selectDriverTotals(db, user, period)) };
}

export async function listDeliveries({ db, clock }, user, input) {
  const criteria = await resolveCriteria(db, user, input);
  return selectDeliveryPage(db, user, criteria, clock.getCurrentTime());
}

/** @returns {Promise<{ fileName: string, content: AsyncIterable<string> }>} */
export async function exportDeliveries({ db, longRunningDb }, user, input) {
  const criteria = await resolveCriteria(db, user, input);
  // The stream reads one page ahead, so that PostgreSQL works while the previous page is rendered.
  const pages = Readable.from(iterateExportPages(longRunningDb, user, criteria), { highWaterMark: 1 });
  return {
    fileName: `deliveries-${input.startDate}-to-${input.endDate}.csv`,
    content: renderDeliveriesCsv(pages),
  };
}
