import { NotFoundError } from '../domain/errors.js';
import { fitMapBounds } from '../domain/geography/mapProjection.js';
import { toPublicJob } from '../domain/trackingPage.js';
import { findAcceptedReceipt } from '../repositories/trackingLinks.js';
import { describeLocations, getBasemap } from './geography.js';
import { getTrackingDetail } from './tracking/vehicles.js';
import { getLinkedJob } from './trackingLinks.js';

/** The customer sees a receipt only once the load counts as delivered. */
async function findPublicReceipt(db, job) {
  return job.deliveredAt ? await findAcceptedReceipt(db, job) : undefined;
}

/** The content of the page of `token`. */
export async function getTrackingPage(dependencies, token) {
  const { clock, db } = dependencies;
  const linkedJob = await getLinkedJob(dependencies, token);
  const job = toPublicJob(linkedJob, await getTrackingDetail(dependencies, linkedJob));
  const bounds = fitMapBounds([job.loading, job.offloading, job.vehicle ?? [], job.route ?? []].flat());

  const [basemap, [locationDescription], receipt] = await Promise.all([
    getBasemap(dependencies, bounds),
    describeLocations(db, [job.vehicle]),
    findPublicReceipt(db, linkedJob),
  ]);
  return {
    job,
    map: { bounds, ...basemap },
    locationDescription,
    receipt: receipt && { ticketNo: receipt.ticketNo },
    currentTime: clock.getCurrentTime(),
  };
}

export async function getReceiptFile(dependencies, token) {
  const { db, mediaStorage } = dependencies;
  const job = await getLinkedJob(dependencies, token);
  const receipt = await findPublicReceipt(db, job);
  if (!receipt) throw new NotFoundError('Accepted receipt of job', job.id);
  return { jobRef: job.ref, mime: receipt.mime, filePath: mediaStorage.getFilePath(receipt.objectKey) };
}
