import { NotFoundError } from '../domain/errors.js';
import { IMAGE_TYPES } from '../domain/media.js';
import { queryVisibleDocuments } from './documents.js';
import { queryVisibleJobs } from './jobs.js';

export async function insertMedia(db, media) {
  await db('media').insert(media);
}

/** A file has the visibility of the record that it was uploaded for. */
export async function getVisibleMedia(db, user, objectKey) {
  const visibleJob = queryVisibleJobs(db, user).where('jobs.id', db.ref('media.jobId'));
  const visibleDocument = queryVisibleDocuments(db, user).where('documents.objectKey', objectKey);
  const media = await db('media')
    .where({ objectKey })
    .where((parents) => parents.whereExists(visibleJob).orWhereExists(visibleDocument))
    .first();
  if (!media) throw new NotFoundError('Media', objectKey);
  return media;
}

export async function hasJobPhoto(db, jobId, objectKey) {
  return Boolean(
    await db('media').where({ objectKey, jobId }).whereIn('mime', IMAGE_TYPES).first('objectKey'),
  );
}
