import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildProof, buildUser } from '../../../../test/builders';
import { listQueueItems } from '../../../../test/queueFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';

function renderJobDetail(job, user) {
  return renderApp({ user, jobs: [job], route: { name: 'JobDetail', params: { jobId: job.id } } });
}

test.each([
  ['at_loading', 'Highveld Colliery'],
  ['loaded', 'Dry Bulk Terminal'],
])('puts the current site first for status "%s"', async (status, expectedSiteName) => {
  const { linkOpener } = await renderJobDetail(buildJob({ status }));

  fireEvent.press((await screen.findAllByRole('button', { name: 'Open in maps' }))[0]);

  expect(linkOpener.openMaps.mock.calls).toMatchObject([[{ name: expectedSiteName }]]);
});

test('warns staff of a weight variance', async () => {
  const job = buildJob({ status: 'loaded', loadedWeightT: 29, hasWeightWarning: true });

  await renderJobDetail(job, buildUser({ role: 'transporter' }));

  expect(
    await screen.findByText(/Loaded 29 t, which is more than 10% off the planned 34 t/),
  ).toBeOnTheScreen();
});

test("leads from a rejection's reason to a new proof of that type", async () => {
  const proofs = [buildProof({ type: 'seal_photo', review: 'rejected', rejectReason: 'Not readable.' })];
  await renderJobDetail(buildJob({ status: 'loaded', proofs }));

  await pressButton('Not readable. Retake');

  expect(await screen.findByRole('radio', { name: 'Seal photo' })).toBeChecked();
});

test('opens a PDF proof in the PDF viewer', async () => {
  const job = buildJob({ status: 'loaded' });
  job.proofs = [buildProof({ jobId: job.id, mime: 'application/pdf', objectKey: 'bill' })];
  await renderJobDetail(job);

  await pressButton(/34.18 t/);

  expect(await screen.findByTestId('pdf-view')).toHaveProp('uri', 'file:///documents/media/bill.pdf');
});

test('queues one step for a double tap on Confirm', async () => {
  const runtime = await renderJobDetail(buildJob({ status: 'accepted' }));
  await pressButton('Drive to loading');
  const confirmButton = await screen.findByRole('button', { name: 'Confirm' });

  await act(async () => [1, 2].forEach(() => fireEvent.press(confirmButton)));

  await waitFor(() => expect(listQueueItems(runtime)).toHaveLength(1));
});

test('replaces a job that is reassigned while it is open', async () => {
  const job = buildJob();
  const { server, socket } = await renderJobDetail(job);
  await screen.findByTestId('job-status');
  server.setError(`GET /jobs/${job.id}`, 404, 'not_found');

  await act(async () => socket.receiveEvent('job:updated', { jobId: job.id }));

  expect(await screen.findByText('This job is no longer yours')).toBeOnTheScreen();
});
