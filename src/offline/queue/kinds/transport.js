import { AppError } from '../../../utils/errors';
import { logUnexpectedError } from '../../../utils/logging';

/** An item leaves the queue only when the response carries its ID: a captive portal can send JSON too. */
export function assertAcknowledged(receivedId, expectedId) {
  if (receivedId !== expectedId) {
    throw new AppError(
      'unreachable',
      `Expected a response with ID "${expectedId}", received "${receivedId}"`,
    );
  }
}

/** Calls `sendUpload(filePart)` and resolves with its response body, which has the file's `objectKey`. */
export async function uploadQueuedFile({ fileStore, mediaCache }, { relativePath, mime }, sendUpload) {
  const uri = await fileStore.findFileUri(relativePath);
  if (!uri) throw new AppError('file_missing', `Queued file "${relativePath}" does not exist`);

  const record = await sendUpload(await fileStore.getUploadPart({ uri, mime }));
  if (!record.objectKey) throw new AppError('unreachable', 'The upload response has no objectKey');

  // Without space for the copy, the file is downloaded when it is next needed.
  await mediaCache.keepUploadedFile(uri, { objectKey: record.objectKey, mime }).catch(logUnexpectedError);
  return record;
}

/** The API also responds with `job_cancelled` after a manual delivery, of which the driver is told differently. */
export async function refineCancellationError(api, jobId, error) {
  if (error.code !== 'job_cancelled' || !(await api.jobs.getJob(jobId)).isManuallyDelivered) return error;
  return new AppError('job_manually_delivered', error.message, { status: error.status });
}
