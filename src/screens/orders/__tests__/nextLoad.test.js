import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButton, renderApp } from '../../../../test/renderApp';

const job = buildJob({ status: 'delivered' });
const nextJob = buildJob({ ref: 'J-004822' });
const route = `POST /jobs/${job.id}/next-load`;

function renderDeliveryComplete() {
  const runtime = createTestRuntime();
  runtime.server.setData('GET /next-load-offer', { jobId: job.id });
  return renderApp({
    runtime,
    jobs: [job, nextJob],
    route: { name: 'DeliveryComplete', params: { jobId: job.id } },
  });
}

test('repeats the job ID when the next load is retried after a lost response', async () => {
  const { server } = await renderDeliveryComplete();
  await pressButton('Take the next load');
  await screen.findByText(/Cannot reach Haulnote/);
  server.setData(route, nextJob);

  await pressButton('Take the next load');

  await screen.findByText('J-004822 is yours');
  const [firstRequest, secondRequest] = server.listRequests(route);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('says so when another driver took the last load', async () => {
  const { server } = await renderDeliveryComplete();
  server.setError(route, 409, 'order_filled');

  await pressButton('Take the next load');

  expect(await screen.findByText('No whole load is left on this order.')).toBeOnTheScreen();
});
