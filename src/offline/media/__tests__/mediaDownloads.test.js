import { buildJob, buildProof, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildDocument, serveDocuments } from '../../../../test/documentBuilders';
import { buildPage } from '../../../../test/fakeServer';
import { isFileSaved, startSession, waitForDownload } from '../../../../test/mediaFixtures';
import { AppError } from '../../../utils/errors';

const DOWNLOAD_ERROR = new AppError('download_failed', 'Test download failure');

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
