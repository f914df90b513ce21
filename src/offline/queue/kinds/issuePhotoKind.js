import { updateCachedJob } from '../../../queries/jobs';
import { assertAcknowledged, uploadQueuedFile } from './transport';

/** Merges `getChanges(issue)` into the item's issue, unless that has the photo: its key is the item's ID. */
function updateIssueOfPhoto(job, { id, payload }, getChanges) {
  const issues = job.issues.map((issue) =>
    issue.id === payload.issueId && !issue.photoKeys.includes(id)
      ? { ...issue, ...getChanges(issue) }
      : issue,
  );
  return { ...job, issues };
}

/** Payload: `{ issueId }`, with a file. */
export const issuePhotoKind = {
  async sendItem(dependencies, item, options) {
    const { id, jobId, payload, file } = item;
    const { objectKey } = await uploadQueuedFile(dependencies, file, (filePart) =>
      dependencies.api.media.addJobPhoto({ id, jobId, ...payload, file: filePart }, options),
    );
    assertAcknowledged(objectKey, id);
    await updateCachedJob(dependencies.queryClient, jobId, (job) =>
      updateIssueOfPhoto(job, item, ({ photoKeys }) => ({ photoKeys: [...photoKeys, objectKey] })),
    );
  },

  applyToJob(job, item) {
    return updateIssueOfPhoto(job, item, ({ photoItems = [] }) => ({ photoItems: [...photoItems, item] }));
  },
};
