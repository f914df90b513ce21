import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { listQueueItems } from '../../../../test/queueFixtures';
import { fillField, pressButton, renderJobDetail } from '../../../../test/renderApp';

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

  await renderJobDetail(job, { user: buildUser({ role: 'transporter' }) });

  expect(
    await screen.findByText(/Loaded 29 t, which is more than 10% off the planned 34 t/),
  ).toBeOnTheScreen();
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

test('shows a skeleton while a job that is not cached loads', async () => {
  const job = buildJob();
  const runtime = createTestRuntime();
  runtime.server.setHandler(`GET /jobs/${job.id}`, () => new Promise(() => {}));

  await renderJobDetail(job, { runtime, jobs: [] });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('loads the job on Retry after a failed request', async () => {
  const job = buildJob();
  const { server } = await renderJobDetail(job, { jobs: [] });
  await screen.findByText('Could not load this');
  server.setData(`GET /jobs/${job.id}`, job);

  await pressButton('Retry');

  expect(await screen.findByTestId('job-status')).toHaveTextContent('Assigned');
});

test('keeps the typed cancellation reason after a tap on the scrim', async () => {
  await renderJobDetail(buildJob(), { user: buildUser({ role: 'transporter' }) });
  await pressButton('More actions');
  await pressButton('Cancel job');
  await fillField('Reason', 'Mine closed');
  await pressButton('Close');

  await pressButton('More actions');
  await pressButton('Cancel job');

  expect(screen.getByDisplayValue('Mine closed')).toBeOnTheScreen();
});
