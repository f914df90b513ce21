import { QueryObserver } from '@tanstack/query-core';
import { waitFor } from '@testing-library/react-native';
import { buildJob, buildProof, buildUser, PHOTO_FILE } from '../../../test/builders';
import { createTestRuntime, serveJobs, signInUser } from '../../../test/createTestRuntime';
import { buildDocument, serveDocuments } from '../../../test/documentBuilders';
import { buildPage } from '../../../test/fakeServer';
import { getDocumentListQuery } from '../../services/documentQueries';
import { AppError } from '../../utils/errors';

const DOWNLOAD_ERROR = new AppError('download_failed', 'Test download failure');

async function startSession({
  runtime = createTestRuntime(),
  user = buildUser(),
  documents = [],
  jobs = [],
} = {}) {
  serveDocuments(runtime.server, documents);
  serveJobs(runtime.server, jobs);
  await signInUser(runtime, user);
  await runtime.session.synchronizeServices();
  return runtime;
}

/** The query of `useFileUri`. */
function getFileQuery({ mediaCache }, file) {
  return { queryKey: ['media', 'file', file.objectKey], queryFn: () => mediaCache.loadFile(file) };
}

async function isFileSaved({ mediaCache }, file) {
  return (await mediaCache.findLocalUri(file)) !== null;
}

function waitForDownload(runtime, file) {
  return waitFor(async () => expect(await isFileSaved(runtime, file)).toBe(true));
}

function waitForRemoval(runtime, file) {
  return waitFor(async () => expect(await isFileSaved(runtime, file)).toBe(false));
}

describe('downloading ahead', () => {
  test.each(['driver', 'company', 'job'])('saves a driver\'s document with scope "%s"', async (scope) => {
    const document = buildDocument({ scope });

    const runtime = await startSession({ documents: [document] });

    expect(await isFileSaved(runtime, document)).toBe(true);
  });

  test('saves a document on a later page of the list', async () => {
    const runtime = await startSession();
    const document = buildDocument();
    runtime.server.setHandler('GET /documents', ({ params }) => ({
      data: params.cursor ? buildPage([document]) : buildPage([], { nextCursor: 'page-2' }),
    }));

    await runtime.session.synchronizeServices();

    expect(await isFileSaved(runtime, document)).toBe(true);
  });

  test('saves the proofs of an open job', async () => {
    const proof = buildProof();

    const runtime = await startSession({ jobs: [buildJob({ status: 'loaded', proofs: [proof] })] });

    await waitForDownload(runtime, proof);
  });

  test.each(['documents:updated', 'job:updated'])('saves a new document after "%s"', async (event) => {
    const runtime = await startSession();
    const document = buildDocument();
    serveDocuments(runtime.server, [document]);

    runtime.socket.receiveEvent(event, { jobId: 'job-1' });

    await waitForDownload(runtime, document);
  });

  test('downloads a file only once', async () => {
    const runtime = await startSession({ documents: [buildDocument()] });

    await runtime.session.synchronizeServices();

    expect(runtime.fileStore.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('attempts the remaining files after a failed download', async () => {
    const runtime = createTestRuntime();
    runtime.fileStore.downloadFile.mockRejectedValue(DOWNLOAD_ERROR);
    const lastDocument = buildDocument();

    await startSession({ runtime, documents: [buildDocument(), lastDocument] });

    expect(runtime.fileStore.downloadFile).toHaveBeenCalledWith(
      expect.anything(),
      `media/${lastDocument.objectKey}.pdf`,
    );
  });

  test('retries a failed download at the next synchronisation', async () => {
    const runtime = createTestRuntime();
    const { downloadFile } = runtime.fileStore;
    const workingDownload = downloadFile.getMockImplementation();
    const document = buildDocument();
    downloadFile.mockRejectedValue(DOWNLOAD_ERROR);
    await startSession({ runtime, documents: [document] });

    downloadFile.mockImplementation(workingDownload);
    await runtime.session.synchronizeServices();

    expect(await isFileSaved(runtime, document)).toBe(true);
  });

  test('downloads nothing for staff', async () => {
    const runtime = await startSession({ user: buildUser({ role: 'admin' }), documents: [buildDocument()] });

    expect(runtime.fileStore.downloadFile).not.toHaveBeenCalled();
  });
});

describe('eviction', () => {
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
    const observer = new QueryObserver(runtime.queryClient, getFileQuery(runtime, proof));
    const unsubscribe = observer.subscribe(() => {});

    await observer.refetch();
    await runtime.mediaSynchronizer.synchronize();

    expect(await isFileSaved(runtime, proof)).toBe(true);
    unsubscribe();
  });

  test('clears the cached URI of an evicted file', async () => {
    const runtime = await startSession({ user: buildUser({ role: 'admin' }) });
    const proof = buildProof();
    const { queryKey } = getFileQuery(runtime, proof);
    await runtime.fileStore.saveFile(PHOTO_FILE.uri, `media/${proof.objectKey}.jpg`);
    await runtime.queryClient.prefetchQuery(getFileQuery(runtime, proof));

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

  test('keeps the files after a restart with no signal', async () => {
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
});
