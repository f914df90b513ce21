import { buffer } from 'node:stream/consumers';
import { createPdfDocument, drawFooters } from './pdfLayout.js';
import { drawIssues, drawTimeline } from './recordHistory.js';
import { drawProofs } from './recordProofs.js';
import { drawHeader, drawParties, drawSites, drawWarnings, drawWeights } from './recordSummary.js';
import { formatInstant } from './recordText.js';

/**
 * @param {{ job: object, measures: object, organisationName: string, timeZone: string, createdAt: Date }} record
 *   `job` is the contract's `JobDetail`, as the reader may see it.
 * @returns {Promise<Buffer>} A PDF.
 */
export async function renderDeliveryRecord(record, mediaStorage) {
  const { job, timeZone, createdAt } = record;
  const document = createPdfDocument(`Delivery record ${job.ref}`);

  drawHeader(document, record);
  drawWeights(document, record);
  drawWarnings(document, record);
  drawParties(document, record);
  drawSites(document, record);
  drawTimeline(document, record);
  drawIssues(document, record);
  await drawProofs(document, record, mediaStorage);
  drawFooters(
    document,
    `${job.ref} · Created ${formatInstant(createdAt, timeZone)} · Times are in ${timeZone}`,
  );

  document.end();
  return buffer(document);
}
