import { deletePendingFileRemoval, listPendingFileRemovals } from '../repositories/fileRemovals.js';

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
