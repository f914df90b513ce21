import { UnsupportedFileError } from '../domain/errors.js';
import { PDF_TYPE } from '../domain/media.js';
import { findProfile } from '../repositories/accounts/users.js';
import { getDeliveryMeasures } from '../repositories/reports/deliveries.js';
import { addLocationDescriptions } from './geography.js';
import { getJobDetail } from './jobs/jobs.js';
import { getJobTrip } from './tracking/trips.js';

const IMAGE_SIDE_PX = 1400;
const MAX_IMAGE_COUNT = 50;

/** Returns null for an image that cannot be decoded, which the record attaches unchanged. */
function renderProofImage({ imageProcessor }, filePath) {
  return imageProcessor.resizeImage(filePath, IMAGE_SIDE_PX).catch((error) => {
    if (error instanceof UnsupportedFileError) return null;
    throw error;
  });
}

/** @returns {Promise<import('../exports/recordFiles.js').ProofFile[]>} */
async function readProofFiles(dependencies, proofs, signal) {
  const { mediaStorage } = dependencies;
  const proofFiles = [];
  let imageCount = 0;
  for (const { mime, objectKey, sizeBytes } of proofs) {
    signal.throwIfAborted();
    const filePath = mediaStorage.getFilePath(objectKey);
    const isPdf = mime === PDF_TYPE;
    const isMissing = !(await mediaStorage.hasFile(objectKey));
    const isPrinted = !isPdf && !isMissing && imageCount < MAX_IMAGE_COUNT;
    const image = isPrinted ? await renderProofImage(dependencies, filePath) : null;
    if (image) imageCount += 1;
    proofFiles.push({ filePath, sizeBytes, isPdf, isMissing, image });
  }
  return proofFiles;
}

/** @returns {Promise<{ fileName: string, content: Buffer }>} */
export async function exportDeliveryRecord(dependencies, user, jobId, signal) {
  const { db, clock, pdfWorkers } = dependencies;
  // The record is in English, whatever the reader's language.
  const job = await getJobDetail(dependencies, { ...user, language: 'en' }, jobId);
  for (const field of ['events', 'issues', 'proofs']) {
    job[field] = await addLocationDescriptions(db, job[field]);
  }
  const [measures, { organisationName, timeZone }, proofFiles, trip] = await Promise.all([
    getDeliveryMeasures(db, jobId),
    findProfile(db, user.id),
    readProofFiles(dependencies, job.proofs, signal),
    getJobTrip(dependencies, user, job),
  ]);

  const record = {
    job,
    measures,
    trip,
    proofFiles,
    organisationName,
    timeZone,
    createdAt: clock.getCurrentTime(),
  };
  return {
    fileName: `delivery-record-${job.ref}.pdf`,
    content: await pdfWorkers.renderPdf('renderDeliveryRecord', record, signal),
  };
}
