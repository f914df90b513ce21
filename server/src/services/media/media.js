import { randomUUID } from 'node:crypto';
import { acquireAdvisoryLock } from '../../database/transactions.js';
import { NotFoundError } from '../../domain/errors.js';
import { assertFileAllowed, IMAGE_TYPES, PDF_TYPE } from '../../domain/media.js';
import { getVisibleMedia, insertMedia } from '../../repositories/media.js';

const THUMBNAIL_SIDE_PX = 480;

/** Validates an uploaded file by its content and assigns its `objectKey`. */
export async function prepareUpload({ imageProcessor, mediaStorage, pdfWorkers }, uploadPath, allowedTypes) {
  const file = await mediaStorage.inspectUpload(uploadPath);
  assertFileAllowed(file, allowedTypes);
  if (file.mime === PDF_TYPE) await pdfWorkers.assertPdfReadable(uploadPath);
  else await imageProcessor.assertImageReadable(uploadPath);
  return { ...file, uploadPath, objectKey: randomUUID() };
}

/**
 * Stores a prepared upload. Call it last in the transaction: an earlier failure then leaves no file, and the
 * commit follows a durable file. Call `confirmUpload` after the commit.
 * @param {{ jobId?: string, uploadedBy: string }} owner
 */
export async function storeUpload({ clock, mediaStorage }, transaction, { uploadPath, ...file }, owner) {
  await acquireAdvisoryLock(transaction, file.objectKey);
  await insertMedia(transaction, { ...file, ...owner, createdAt: clock.getCurrentTime() });
  await mediaStorage.storeUpload(uploadPath, file.objectKey);
}

/** Exempts a file from `removeAbandonedUploads`. It precedes every acknowledgement, that of a replay too. */
export async function confirmUpload({ mediaStorage }, objectKey) {
  await mediaStorage.removeUnconfirmedMarker(objectKey);
}

export async function getMediaFile({ db, mediaStorage }, user, objectKey) {
  const media = await getVisibleMedia(db, user, objectKey);
  return { mime: media.mime, filePath: mediaStorage.getFilePath(media.objectKey) };
}

/** Returns a JPEG. */
export async function getThumbnail({ db, imageProcessor, mediaStorage }, user, objectKey) {
  const media = await getVisibleMedia(db, user, objectKey);
  assertFileAllowed(media, IMAGE_TYPES);
  if (!(await mediaStorage.hasFile(media.objectKey))) throw new NotFoundError('File', objectKey);
  return imageProcessor.resizeImage(mediaStorage.getFilePath(media.objectKey), THUMBNAIL_SIDE_PX);
}
