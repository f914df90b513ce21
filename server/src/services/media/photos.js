import { randomUUID } from 'node:crypto';
import { NotFoundError } from '../../domain/errors.js';
import { assertPhotoAllowed } from '../../domain/issues.js';
import { IMAGE_TYPES } from '../../domain/media.js';
import { canReferToRecord, getRecordScope } from '../../domain/visibility.js';
import { findIssueRow, updateIssue } from '../../repositories/issues.js';
import { findJobPhoto } from '../../repositories/media.js';
import { publishJobAfterCommit } from '../jobs/modifyJob.js';
import { lockRecordOwner } from '../jobs/records.js';
import { confirmUpload, prepareUpload, storeUpload } from './media.js';

async function attachPhotoToIssue(dependencies, transaction, user, job, { issueId, objectKey }) {
  const issue = await findIssueRow(transaction, job.id, issueId);
  if (!issue || !canReferToRecord(user, job, issue, issue.createdBy)) {
    throw new NotFoundError('issueId', issueId);
  }
  assertPhotoAllowed(issue, user);

  await updateIssue(transaction, issueId, { photoKeys: [...issue.photoKeys, objectKey] });
  publishJobAfterCommit(dependencies, transaction, getRecordScope(job, issue));
  return issue;
}

/** Stores a photo for a message or an issue. Its `id` becomes its `objectKey`, which makes a replay detectable. */
export async function addJobPhoto(dependencies, user, input, uploadPath) {
  const { id = randomUUID(), jobId, issueId } = input;
  // The key is also the file's name, and PostgreSQL returns it in lower case.
  const objectKey = id.toLowerCase();
  const upload = await prepareUpload(dependencies, uploadPath, IMAGE_TYPES);

  await dependencies.db.transaction(async (transaction) => {
    const { job, assignment } = await lockRecordOwner(dependencies, transaction, user, input);
    if ((await findJobPhoto(transaction, jobId, objectKey))?.uploadedBy === user.id) return;

    const { transporterId } = issueId
      ? await attachPhotoToIssue(dependencies, transaction, user, job, { issueId, objectKey })
      : assignment;
    await storeUpload(
      dependencies,
      transaction,
      { ...upload, objectKey },
      { jobId, transporterId, uploadedBy: user.id },
    );
  });
  await confirmUpload(dependencies, objectKey);
  return { objectKey };
}
