import { NotFoundError } from '../domain/errors.js';
import { IMAGE_TYPES } from '../domain/media.js';
import { queryVisibleDocuments } from './documents.js';
import { queryVisibleJobs } from './jobs.js';

export async function insertMedia(db, media) {
  await db('media').insert(media);
}

export async function hasMedia(db, objectKey) {
  return Boolean(await db('media').where({ objectKey }).first('objectKey'));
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

/** A document's file does not count: staff can delete it, so a message must not refer to it. */
export async function hasJobPhoto(db, jobId, objectKey) {
  const photo = await db('media')
    .where({ objectKey, jobId })
    .whereIn('mime', IMAGE_TYPES)
    .whereNotExists(db('documents').where({ objectKey }))
    .first('objectKey');
  return Boolean(photo);
}
