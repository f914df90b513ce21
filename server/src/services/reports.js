import { assertValidPeriod, listPeriodDates } from '../domain/reportPeriod.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { renderDeliveriesCsv } from '../exports/deliveriesCsv.js';
import { renderDeliveryRecord } from '../exports/deliveryRecord.js';
import { getDeliveryMeasures, iterateExportPages, selectDeliveryPage } from '../repositories/deliveries.js';
import { selectDeliveryTotals } from '../repositories/deliveryTotals.js';
import { findProfile } from '../repositories/users.js';
import { getJobDetail } from './jobs.js';

function assertReportAllowed(user, period) {
  assertRole(user, STAFF_ROLES);
  assertValidPeriod(period);
}

export async function getDeliveryReport({ db }, user, { startDate, endDate }) {
  const period = { startDate, endDate };
  assertReportAllowed(user, period);

  const breakdownBy = user.role === 'admin' ? 'transporter' : 'driver';
  const { totals, breakdown, days } = await selectDeliveryTotals(db, user, period, breakdownBy);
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
export function exportDeliveries({ db }, user, period) {
  assertReportAllowed(user, period);
  return {
    fileName: `deliveries-${period.startDate}-to-${period.endDate}.csv`,
    content: renderDeliveriesCsv(iterateExportPages(db, user, period)),
  };
}

/** @returns {Promise<{ fileName: string, content: Buffer }>} */
export async function exportDeliveryRecord(dependencies, user, jobId) {
  const { db, clock, mediaStorage } = dependencies;
  const job = await getJobDetail(dependencies, user, jobId);
  const [measures, { organisationName, timeZone }] = await Promise.all([
    getDeliveryMeasures(db, jobId),
    findProfile(db, user.id),
  ]);

  const record = { job, measures, organisationName, timeZone, createdAt: clock.getCurrentTime() };
  return {
    fileName: `delivery-record-${job.ref}.pdf`,
    content: await renderDeliveryRecord(record, mediaStorage),
  };
}
