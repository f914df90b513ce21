import { screen } from '@testing-library/react-native';
import { buildJob, buildProof } from '../../../../test/builders';
import { serveJobWrites } from '../../../../test/fakeJobServer';
import { pressButton, renderJobDetail } from '../../../../test/renderApp';

async function renderArrivedJob(rejectedProofs = []) {
  const job = buildJob({
    status: 'at_offloading',
    hasRejectedProof: rejectedProofs.length > 0,
    proofs: [...rejectedProofs, buildProof({ type: 'offloading_receipt' })],
  });
  const runtime = await renderJobDetail(job);
  await pressButton(/^Delivered$/);
  return { ...runtime, serverJob: { ...job, events: [] } };
}

test('says that the server has everything once the delivery is acknowledged', async () => {
  const { server, serverJob } = await renderArrivedJob();
  serveJobWrites(server, [serverJob]);

  await pressButton('Confirm');

  expect(await screen.findByText(/The office has all/)).toBeOnTheScreen();
});

test('says what is unsent while the server is unreachable', async () => {
  await renderArrivedJob();

  await pressButton('Confirm');

  expect(await screen.findByText(/1 item is saved on this phone/)).toBeOnTheScreen();
});

test('offers Retake for a rejected bill in place of saying that the server has everything', async () => {
  const bill = buildProof({ review: 'rejected', rejectReason: 'Blurred.', isAwaitingReplacement: true });
  const { server, serverJob } = await renderArrivedJob([bill]);
  serveJobWrites(server, [serverJob]);

  await pressButton('Confirm');

  expect(
    await screen.findByRole('button', { name: 'Weighbridge bill was rejected: Blurred. Retake' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/The office has all/)).toBeNull();
});

test("returns to the job's detail when it turns out to be cancelled", async () => {
  const { server, serverJob } = await renderArrivedJob();
  serveJobWrites(server, [{ ...serverJob, status: 'cancelled' }]);

  await pressButton('Confirm');
  await pressButton('Got it');

  expect(await screen.findByTestId('job-status')).toHaveTextContent('Cancelled');
});

test('gives a haptic with no toast over the screen', async () => {
  const { haptics, toastStore } = await renderArrivedJob();

  await pressButton('Confirm');
  await screen.findByText('Delivery complete');

  expect(haptics.signalSuccess).toHaveBeenCalledTimes(1);
  expect(toastStore.getState().toast).toBeNull();
});
