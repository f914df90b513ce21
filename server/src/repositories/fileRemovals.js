/** Deletes the `media` rows and records their files for `removePendingFiles`. */
export async function scheduleFileRemovals(transaction, objectKeys) {
  if (objectKeys.length === 0) return;
  await transaction('media').whereIn('objectKey', objectKeys).delete();
  await transaction('pendingFileRemovals').insert(objectKeys.map((objectKey) => ({ objectKey })));
}

export function listPendingFileRemovals(db) {
  return db('pendingFileRemovals').select('objectKey');
}

export async function deletePendingFileRemoval(db, objectKey) {
  await db('pendingFileRemovals').where({ objectKey }).delete();
}
