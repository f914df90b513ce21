import { hasMedia } from '../repositories/media.js';
import { acquireAdvisoryLock } from '../repositories/transactions.js';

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
