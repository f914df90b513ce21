import { screen } from '@testing-library/react-native';
import { buildJob, buildProof } from '../../../../test/builders';
import { serveJobWrites } from '../../../../test/fakeJobServer';
import { pressButton, renderJobDetail } from '../../../../test/renderApp';

async function renderArrivedJob() {
  const job = buildJob({ status: 'at_offloading', proofs: [buildProof({ type: 'offloading_receipt' })] });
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
