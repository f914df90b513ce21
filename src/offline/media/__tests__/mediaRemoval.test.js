import { QueryObserver } from '@tanstack/query-core';
import { buildJob, buildProof, buildUser, PHOTO_FILE } from '../../../../test/builders';
import { createTestRuntime, serveJobs } from '../../../../test/createTestRuntime';
import { buildDocument, serveDocuments } from '../../../../test/documentBuilders';
import { isFileSaved, startSession, waitForDownload, waitForRemoval } from '../../../../test/mediaFixtures';
import { getDocumentListQuery } from '../../../queries/documents';
import { getFileQuery } from '../../../queries/media';

test('removes the file of a deleted document', async () => {
  const document = buildDocument();
  const runtime = await startSession({ documents: [document] });
  serveDocuments(runtime.server, []);

  runtime.socket.receiveEvent('documents:updated');

  await waitForRemoval(runtime, document);
});

test.each(['documents:updated', 'connect'])('removes a deleted file from staff on "%s"', async (event) => {
  const document = buildDocument();
  const runtime = await startSession({ user: buildUser({ role: 'admin' }), documents: [document] });
  await runtime.queryClient.prefetchInfiniteQuery(getDocumentListQuery(runtime.api, { scope: 'driver' }));
  await runtime.mediaCache.loadFile(document);
  await runtime.mediaSynchronizer.synchronize();
  await waitForDownload(runtime, document);
  serveDocuments(runtime.server, []);

  runtime.socket.receiveEvent(event);

  await waitForRemoval(runtime, document);
});

test('keeps a file that is on screen without a cached record', async () => {
  const runtime = await startSession({ user: buildUser({ role: 'admin' }) });
  const proof = buildProof();
  const observer = new QueryObserver(runtime.queryClient, getFileQuery(runtime.mediaCache, proof));
  const unsubscribe = observer.subscribe(() => {});

  await observer.refetch();
  await runtime.mediaSynchronizer.synchronize();

  expect(await isFileSaved(runtime, proof)).toBe(true);
  unsubscribe();
});

test('clears the cached URI of an evicted file', async () => {
  const runtime = await startSession({ user: buildUser({ role: 'admin' }) });
  const proof = buildProof();
  const { queryKey } = getFileQuery(runtime.mediaCache, proof);
  await runtime.fileStore.saveFile(PHOTO_FILE.uri, `media/${proof.objectKey}.jpg`);
  await runtime.queryClient.prefetchQuery(getFileQuery(runtime.mediaCache, proof));

  await runtime.mediaSynchronizer.synchronize();

  expect(runtime.queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('removes the proofs of a reassigned job', async () => {
  const proof = buildProof();
  const job = buildJob({ status: 'loaded', proofs: [proof] });
  const runtime = await startSession({ jobs: [job] });
  await waitForDownload(runtime, proof);
  serveJobs(runtime.server, []);
  runtime.server.setError(`GET /jobs/${job.id}`, 404, 'not_found');

  runtime.socket.receiveEvent('job:updated', { jobId: job.id });

  await waitForRemoval(runtime, proof);
});

test('keeps the files after a restart offline', async () => {
  const document = buildDocument();
  const { device } = await startSession({ documents: [document] });

  const restartedRuntime = createTestRuntime({ device });
  await restartedRuntime.session.restoreSession();
  await restartedRuntime.session.synchronizeServices();

  expect(await isFileSaved(restartedRuntime, document)).toBe(true);
});

test('keeps the copy of an upload whose record is not cached yet', async () => {
  const runtime = await startSession();
  const proof = buildProof();

  await runtime.mediaCache.keepUploadedFile(PHOTO_FILE.uri, proof);
  await runtime.mediaSynchronizer.synchronize();

  expect(await isFileSaved(runtime, proof)).toBe(true);
});

test('removes the files at sign-out', async () => {
  const document = buildDocument();
  const runtime = await startSession({ documents: [document] });

  await runtime.session.endSession();

  expect(await isFileSaved(runtime, document)).toBe(false);
});

test('removes a download that completes after sign-out', async () => {
  const runtime = await startSession();
  const document = buildDocument();
  runtime.fileStore.downloadFile.mockImplementationOnce(async (...parameters) => {
    await runtime.session.endSession();
    return runtime.fileStore.downloadFile(...parameters);
  });

  await expect(runtime.mediaCache.loadFile(document)).rejects.toMatchObject({ code: 'download_failed' });

  expect(await isFileSaved(runtime, document)).toBe(false);
});

test('removes the shared copy of a deleted document', async () => {
  const document = buildDocument();
  const runtime = await startSession({ documents: [document] });
  await runtime.mediaCache.shareFile(document, document.title);
  serveDocuments(runtime.server, []);

  await runtime.session.synchronizeServices();

  expect(await runtime.fileStore.listFileNames('shared')).toEqual([]);
});

test('removes shared copies at sign-out', async () => {
  const document = buildDocument();
  const runtime = await startSession({ documents: [document] });
  await runtime.mediaCache.shareFile(document, document.title);

  await runtime.session.endSession();

  expect(await runtime.fileStore.listFileNames('shared')).toEqual([]);
});
