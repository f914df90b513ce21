import { act, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildProof } from '../../../../test/builders';
import { pressButton, renderJobDetail } from '../../../../test/renderApp';

function listStatusRequests({ server }, job) {
  return server.listRequests(`POST /jobs/${job.id}/status`).map((request) => request.body);
}

test('sends a confirmed step with its GPS position', async () => {
  const job = buildJob({ status: 'en_route_to_load' });
  const runtime = await renderJobDetail(job);

  await pressButton('Arrived at loading');
  await pressButton('Confirm');

  await waitFor(() =>
    expect(listStatusRequests(runtime, job)[0]).toMatchObject({ to: 'at_loading', lat: -25.87, lng: 29.23 }),
  );
});

test('blocks "Loaded" when the only weighbridge bill is rejected', async () => {
  const proofs = [buildProof({ review: 'rejected', rejectReason: 'Blurred' })];
  await renderJobDetail(buildJob({ status: 'at_loading', proofs }));

  await pressButton(/^Loaded$/);

  expect(await screen.findByText('Add the weighbridge bill')).toBeOnTheScreen();
});

test("withdraws a step's toast when its job turns out to be cancelled", async () => {
  const job = buildJob({ status: 'accepted' });
  const { offlineQueue, server, toastStore } = await renderJobDetail(job);
  await pressButton('Drive to loading');
  await pressButton('Confirm');
  server.setError(`POST /jobs/${job.id}/status`, 409, 'job_cancelled');

  await act(() => offlineQueue.flushQueue());

  expect(toastStore.getState().toast).toBeNull();
});
