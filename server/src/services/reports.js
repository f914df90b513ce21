import { Readable } from 'node:stream';
import { IMAGE_TYPES } from '../domain/media.js';
import { assertValidPeriod, listPeriodDates } from '../domain/reports.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { renderDeliveriesCsv } from '../exports/deliveriesCsv.js';
import { findProfile } from '../repositories/accounts/users.js';
import {
  getDeliveryMeasures,
  iterateExportPages,
  selectDeliveryPage,
} from '../repositories/reports/deliveries.js';
import { selectDeliveryTotals } from '../repositories/reports/totals.js';
import { getJobDetail } from './jobs/jobs.js';

const RECORD_IMAGE_SIDE_PX = 1400;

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
  // The stream reads one page ahead, so that PostgreSQL works while the previous page is rendered.
  const pages = Readable.from(iterateExportPages(db, user, period), { highWaterMark: 1 });
  return {
    fileName: `deliveries-${period.startDate}-to-${period.endDate}.csv`,
    content: renderDeliveriesCsv(pages),
  };
}

/** `image` is null for a PDF, and for an image that cannot be decoded. Those are attached unchanged. */
async function readProofFile(mediaStorage, { mime, objectKey }) {
  const image = IMAGE_TYPES.includes(mime)
    ? await mediaStorage.resizeImage(objectKey, RECORD_IMAGE_SIDE_PX).catch(() => null)
    : null;
  return { image, filePath: mediaStorage.getFilePath(objectKey) };
}

/** @returns {Promise<{ fileName: string, content: Buffer }>} */
export async function exportDeliveryRecord(dependencies, user, jobId) {
  const { db, clock, mediaStorage, recordRenderer } = dependencies;
  // The record is in English, whatever the reader's language.
  const job = await getJobDetail(dependencies, { ...user, language: 'en' }, jobId);
  const [measures, { organisationName, timeZone }] = await Promise.all([
    getDeliveryMeasures(db, jobId),
    findProfile(db, user.id),
  ]);
  const proofFiles = [];
  for (const proof of job.proofs) proofFiles.push(await readProofFile(mediaStorage, proof));

  const record = { job, measures, proofFiles, organisationName, timeZone, createdAt: clock.getCurrentTime() };
  return {
    fileName: `delivery-record-${job.ref}.pdf`,
    content: await recordRenderer.renderRecord(record),
  };
}
