import { buffer } from 'node:stream/consumers';
import { createPdfDocument, drawFooters } from './pdfLayout.js';
import { appendPages, prepareProofFiles } from './recordFiles.js';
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
import { drawTrip } from './recordTrip.js';

/**
 * Runs in a worker thread, so `record` holds only data. It also has `measures`, `trip`, `organisationName`, `timeZone`
 * and `createdAt`.
 * @param {object} record
 * @param {object} record.job The contract's `JobDetail`, as the reader may see it.
 * @param {import('./recordFiles.js').ProofFile[]} record.proofFiles One for each of `job.proofs`.
 * @returns {Promise<Uint8Array>} A PDF.
 */
export async function renderDeliveryRecord(record) {
  const { job, timeZone, createdAt } = record;
  const { proofFiles, appendix } = await prepareProofFiles(record.proofFiles);
  const document = createPdfDocument(`Delivery record ${job.ref}`);

  drawHeader(document, record);
  drawWeights(document, record);
  drawWarnings(document, record);
  drawManualDelivery(document, record);
  drawParties(document, record);
  drawSites(document, record);
  drawTimeline(document, record);
  drawTrip(document, record);
  drawChanges(document, record);
  drawIssues(document, record);
  drawProofs(document, { ...record, proofFiles });
  drawFooters(
    document,
    `${job.ref} · Created ${formatInstant(createdAt, timeZone)} · Times are in ${timeZone}`,
  );

  document.end();
  return appendPages(await buffer(document), appendix);
}
