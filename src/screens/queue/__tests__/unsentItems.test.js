import { screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime, signInUser } from '../../../../test/createTestRuntime';
import { serveJobWrites } from '../../../../test/fakeJobServer';
import { enqueueProof } from '../../../../test/queueFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';

async function renderRefusedProof() {
  const runtime = createTestRuntime();
  const job = buildJob();
  runtime.server.setError('POST /proofs', 415, 'unsupported_file');
  await runtime.session.restoreSession();
  await signInUser(runtime, buildUser());
  await enqueueProof(runtime, job);
  await runtime.offlineQueue.flushQueue();

  await renderApp({ runtime, user: null, jobs: [] });
  await pressButton(/1 could not be sent/);
  return { runtime, job };
}

test('says why an item failed', async () => {
  await renderRefusedProof();

  expect(await screen.findByText('That file is not a photo or a PDF that can be read.')).toBeOnTheScreen();
});

test('sends a failed item on Retry', async () => {
  const { runtime, job } = await renderRefusedProof();
  serveJobWrites(runtime.server, [job]);

  await pressButton('Retry');

  await waitFor(() => expect(job.proofs).toHaveLength(1));
});

test("shares a failed item's file", async () => {
  const { runtime } = await renderRefusedProof();

  await pressButton('Share');

  expect(runtime.fileStore.shareFile.mock.calls).toMatchObject([
    [{ uri: expect.stringContaining('/queue/') }],
  ]);
});

test('discards an item after confirmation', async () => {
  await renderRefusedProof();

  await pressButton('Discard');
  await pressButton('Discard for good');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
