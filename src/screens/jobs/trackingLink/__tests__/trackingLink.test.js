import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../../../test/builders';
import { buildErrorResponse } from '../../../../../test/fakeServer';
import { pressButton } from '../../../../../test/renderApp';
import { renderStaffApp } from '../../../../../test/renderStaffApp';

const job = buildJob({ status: 'en_route_to_offload' });
const LINK_PATH = `/jobs/${job.id}/tracking-link`;

async function openSheet(response = { data: { path: '/track/0123abcd' } }) {
  const runtime = await renderStaffApp({
    jobs: [job],
    route: { name: 'JobDetail', params: { jobId: job.id } },
  });
  runtime.server.setHandler(`POST ${LINK_PATH}`, () => response);
  await pressButton('Share tracking link');
  return runtime;
}

test('shares a message that ends with the absolute URL', async () => {
  const { apiUrl, linkOpener } = await openSheet();
  await screen.findByText(/0123abcd/);

  await pressButton('Send link');

  expect(linkOpener.shareText).toHaveBeenCalledWith(
    `Follow your load ${job.ref} (Coal) to ${job.offloading.name}: ${apiUrl}/track/0123abcd`,
  );
});

test('does not revoke the link without confirmation', async () => {
  const { server } = await openSheet();
  await screen.findByText(/0123abcd/);

  await pressButton('Stop sharing');
  await pressButton('Keep sharing');

  expect(server.listRequests(`DELETE ${LINK_PATH}`)).toEqual([]);
});

test('explains why an old job has no link', async () => {
  await openSheet(buildErrorResponse(409, 'tracking_expired'));

  expect(await screen.findByText(/more than 14 days ago/)).toBeOnTheScreen();
});
