import { NotFoundError } from '../domain/errors.js';
import { IMAGE_TYPES } from '../domain/media.js';
import { getRecordFilter } from '../domain/visibility.js';
import { queryVisibleDocuments } from './documents/documents.js';
import { queryVisibleIssues } from './issues.js';
import { queryVisibleJobs } from './jobs/jobs.js';

export async function insertMedia(db, media) {
  await db('media').insert(media);
}

export async function hasMedia(db, objectKey) {
  return Boolean(await db('media').where({ objectKey }).first('objectKey'));
}

/** A file has the visibility of the record that it was uploaded for. */
export async function getVisibleMedia(db, user, objectKey) {
  const visibleJob = queryVisibleJobs(db, user)
    .where('jobs.id', db.ref('media.jobId'))
    .where(getRecordFilter(user, 'media'));
  const visibleIssue = queryVisibleIssues(db, user).whereRaw(
    'issues.job_id = media.job_id and media.object_key = any(issues.photo_keys)',
  );
  const visibleDocument = queryVisibleDocuments(db, user).where('documents.objectKey', objectKey);
  const media = await db('media')
    .where({ objectKey })
    .where((parents) =>
      parents.whereExists(visibleJob).orWhereExists(visibleIssue).orWhereExists(visibleDocument),
    )
    .first();
  if (!media) throw new NotFoundError('Media', objectKey);
  return media;
}

/** A document's file does not count: staff can delete it, so a message must not refer to it. */
export function findJobPhoto(db, jobId, objectKey) {
  return db('media')
    .where({ objectKey, jobId })
    .whereIn('mime', IMAGE_TYPES)
    .whereNotExists(db('documents').where({ objectKey }))
    .first();
}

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
