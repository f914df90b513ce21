import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, buildProof } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildDocument, serveDocuments } from '../../../../test/documentBuilders';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { AppError } from '../../../utils/errors';

const DOCUMENTS_TAB = { name: 'Tabs', params: { screen: 'Documents' } };
const SAVED_TEXT = 'Saved on this phone. They open without signal.';

function renderWithDocuments(
  documents,
  { runtime = createTestRuntime(), route = DOCUMENTS_TAB, jobs = [] } = {},
) {
  serveDocuments(runtime.server, documents);
  return renderApp({ runtime, route, jobs });
}

async function renderOwnDocuments(documents, options) {
  const runtime = await renderWithDocuments(documents, options);
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Mine' })));
  return runtime;
}

test('lists only the documents of the selected scope', async () => {
  await renderOwnDocuments([buildDocument(), buildDocument({ scope: 'company', title: 'Operator card' })]);

  expect(await screen.findByText('Driving permit')).toBeOnTheScreen();
  expect(screen.queryByText('Operator card')).toBeNull();
});

test('shows "Expired" for a document that expired after it was cached', async () => {
  await renderOwnDocuments([buildDocument({ expiresOn: '2020-01-07', isExpired: false })]);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('shows a type that the upload form does not offer verbatim', async () => {
  await renderOwnDocuments([buildDocument({ type: 'Hazmat: class 3' })]);

  expect(await screen.findByText('Hazmat: class 3 · no expiry')).toBeOnTheScreen();
});

test('reports downloaded documents as saved', async () => {
  await renderOwnDocuments([buildDocument()]);

  expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
});

test('reports a failed download in place of the saved text', async () => {
  const runtime = createTestRuntime();
  runtime.fileStore.downloadFile.mockRejectedValue(new AppError('download_failed', 'Test download failure'));

  await renderOwnDocuments([buildDocument()], { runtime });

  expect(await screen.findByText(/1 document is not on this phone yet/)).toBeOnTheScreen();
  expect(screen.queryByText(SAVED_TEXT)).toBeNull();
});

test('shows the empty state without documents', async () => {
  await renderOwnDocuments([]);

  expect(await screen.findByText(/Ask Ridgeway Haulage to add your licence/)).toBeOnTheScreen();
});

test('shows the error state when the list was never loaded', async () => {
  await renderApp({ jobs: [], route: DOCUMENTS_TAB });

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

test('opens the saved PDF while the API is unreachable', async () => {
  const document = buildDocument();
  await renderOwnDocuments([document]);

  await pressButton(/Driving permit/);

  expect(await screen.findByTestId('pdf-view')).toHaveProp(
    'uri',
    expect.stringContaining(document.objectKey),
  );
});

test('shares the saved file under its title', async () => {
  const { fileStore } = await renderOwnDocuments([buildDocument()]);
  await pressButton(/Driving permit/);

  await pressButton('Share');

  expect(fileStore.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/Driving permit\.pdf$/),
    mime: 'application/pdf',
  });
});

test('hides a cached document for which the API returns 404', async () => {
  const document = buildDocument();
  const { server } = await renderOwnDocuments([document]);
  server.setError(`GET /documents/${document.id}`, 404, 'not_found');

  await pressButton(/Driving permit/);

  expect(await screen.findByText('Document not found')).toBeOnTheScreen();
});

test("lists an open job's weighbridge bill under Job", async () => {
  const job = buildJob({ status: 'loaded' });

  await renderWithDocuments([], { jobs: [{ ...job, proofs: [buildProof({ jobId: job.id })] }] });

  expect(await screen.findByText('Weighbridge bill')).toBeOnTheScreen();
});

test("lists only the job's own documents on Job detail", async () => {
  const job = buildJob();
  const documents = [
    buildDocument({ scope: 'job', jobId: job.id, title: 'Gate pass' }),
    buildDocument({ scope: 'job', jobId: 'job-2', title: 'Loading order' }),
  ];

  await renderWithDocuments(documents, {
    jobs: [job],
    route: { name: 'JobDetail', params: { jobId: job.id } },
  });

  expect(await screen.findByText('Gate pass')).toBeOnTheScreen();
  expect(screen.queryByText('Loading order')).toBeNull();
});
