import { buffer } from 'node:stream/consumers';
import { createPdfDocument, drawFooters } from './pdfLayout.js';
import { drawChanges, drawIssues, drawTimeline } from './recordHistory.js';
import { drawProofs } from './recordProofs.js';
import {
  drawHeader,
  drawManualDelivery,
  drawParties,
  drawSites,
  drawWarnings,
  drawWeights,
} from './recordSummary.js';
import { formatInstant } from './recordText.js';

/**
 * Runs in a worker thread, so `record` holds only data. It also has `measures`, `organisationName`, `timeZone`
 * and `createdAt`.
 * @param {object} record
 * @param {object} record.job The contract's `JobDetail`, as the reader may see it.
 * @param {{ filePath: string, image: Uint8Array | null }[]} record.proofFiles One for each of `job.proofs`.
 * @returns {Promise<Buffer>} A PDF.
 */
export async function renderDeliveryRecord(record) {
  const { job, timeZone, createdAt } = record;
  const document = createPdfDocument(`Delivery record ${job.ref}`);

  drawHeader(document, record);
  drawWeights(document, record);
  drawWarnings(document, record);
  drawManualDelivery(document, record);
  drawParties(document, record);
  drawSites(document, record);
  drawTimeline(document, record);
  drawChanges(document, record);
  drawIssues(document, record);
  drawProofs(document, record);
  drawFooters(
    document,
    `${job.ref} · Created ${formatInstant(createdAt, timeZone)} · Times are in ${timeZone}`,
  );

  document.end();
  return buffer(document);
}
