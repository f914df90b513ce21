import { acquireAdvisoryLock } from '../../database/transactions.js';
import { deletePendingFileRemoval, hasMedia, listPendingFileRemovals } from '../../repositories/media.js';

// Longer than any request may take.
const ABANDONMENT_AGE_MS = 60 * 60 * 1000;

/**
 * Removes what a crash or a failed commit left. A missing row alone never removes a stored file, because the
 * database may be empty or restored from an older backup: the file must also be one that no client had acknowledged.
 */
export async function removeAbandonedUploads({ db, clock, mediaStorage }) {
  const thresholdTime = new Date(clock.getCurrentTime() - ABANDONMENT_AGE_MS);
  await mediaStorage.removeUploadsBefore(thresholdTime);

  for (const objectKey of await mediaStorage.listUnconfirmedKeysBefore(thresholdTime)) {
    await db.transaction(async (transaction) => {
      // A retried photo is stored under the same key.
      await acquireAdvisoryLock(transaction, objectKey);
      if (!(await hasMedia(transaction, objectKey))) await mediaStorage.removeFile(objectKey);
      await mediaStorage.removeUnconfirmedMarker(objectKey);
    });
  }
}

/** Runs after each commit that deletes media, and on a schedule for the files that a failure or crash left. */
export async function removePendingFiles({ db, logger, mediaStorage }) {
  for (const { objectKey } of await listPendingFileRemovals(db)) {
    try {
      await mediaStorage.removeFile(objectKey);
      await deletePendingFileRemoval(db, objectKey);
    } catch (error) {
      logger.warn({ err: error, objectKey }, 'Cannot remove a file; the next run retries it');
    }
  }
}
