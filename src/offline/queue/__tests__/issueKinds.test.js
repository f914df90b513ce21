import { PHOTO_FILE } from '../../../../test/builders';
import { createOfflineFixture, listQueueItems, reconnectRuntime } from '../../../../test/queueFixtures';
import { buildIssue } from '../../../../test/reviewFixtures';
import { listIssuePhotos } from '../../../domain/issues';
import { applyPendingWrites } from '../pendingWrites';

async function createQueuedIssueFixture(jobFields) {
  const { runtime, job } = await createOfflineFixture(jobFields);
  const { enqueueWrite } = runtime.offlineQueue;
  const issueId = await enqueueWrite({
    kind: 'issue',
    job,
    payload: { category: 'delay', severity: 'high' },
  });
  const photoId = await enqueueWrite({
    kind: 'issuePhoto',
    job,
    payload: { issueId },
    sourceFile: PHOTO_FILE,
    dependsOnId: issueId,
  });
  return { runtime, job, issueId, photoId };
}

test('uploads the photo for its issue once that is acknowledged', async () => {
  const { runtime, job, issueId } = await createQueuedIssueFixture();
  runtime.server.setData(`POST /jobs/${job.id}/issues`, buildIssue(job, { id: issueId }));
  runtime.server.setHandler('POST /media', ({ body }) => ({ data: { objectKey: body.id } }));

  await reconnectRuntime(runtime, [job]);

  expect(runtime.server.listRequests('POST /media')).toMatchObject([{ body: { issueId } }]);
  expect(listQueueItems(runtime)).toEqual([]);
});

test('does not upload the photo of an issue that the API refused', async () => {
  const { runtime, job } = await createQueuedIssueFixture();
  runtime.server.setError(`POST /jobs/${job.id}/issues`, 400, 'validation_failed');

  await reconnectRuntime(runtime, [job]);

  expect(runtime.server.listRequests('POST /media')).toEqual([]);
});

test('shows a photo once when the server has stored a report that is still queued', async () => {
  const { runtime, job, issueId, photoId } = await createQueuedIssueFixture();
  const serverJob = { ...job, issues: [buildIssue(job, { id: issueId, photoKeys: [photoId] })] };

  const { issues } = applyPendingWrites(serverJob, listQueueItems(runtime));

  expect(issues.flatMap(listIssuePhotos)).toHaveLength(1);
});

test.each([
  ['low', 'delay'],
  ['critical', 'accident'],
])('after a queued high issue, openIssue of a job with a %s accident is "%s"', async (severity, category) => {
  const { runtime, job } = await createQueuedIssueFixture({ openIssue: { category: 'accident', severity } });

  expect(applyPendingWrites(job, listQueueItems(runtime)).openIssue.category).toBe(category);
});
