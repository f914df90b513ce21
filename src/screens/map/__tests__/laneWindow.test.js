import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildJob, buildSite } from '../../../../test/builders';
import { pressButton } from '../../../../test/renderApp';
import { renderStaffApp } from '../../../../test/renderStaffApp';

function buildWindow(startHour, endHour) {
  const [windowStart, windowEnd] = [startHour, endHour].map((hour) =>
    dayjs().add(1, 'day').hour(hour).startOf('hour').toISOString(),
  );
  return { windowStart, windowEnd };
}

function renderRepeatedJob(offloadingWindow, lane = { tripCount: 4, durationSeconds: 8 * 60 * 60 }) {
  const job = buildJob({
    loading: buildSite(buildWindow(6, 9)),
    offloading: buildSite({ name: 'Terminal', ...offloadingWindow }),
  });
  return renderStaffApp({
    jobs: [job],
    route: { name: 'JobForm', params: { repeatJobId: job.id } },
    responses: { 'GET /lane': lane },
  });
}

// A repeated job takes the next loading window, which is then tomorrow's.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));
afterEach(() => jest.useRealTimers());

test('the job form replaces an offloading window that cannot be met with the suggested one', async () => {
  const { server } = await renderRepeatedJob(buildWindow(10, 13));

  await pressButton(/will miss the offloading window/);
  await pressButton('Assign job');

  expect(server.listRequests('POST /job-batches')[0].body.offloading).toMatchObject(buildWindow(15, 18));
});

test.each([
  ['a window that can be met', buildWindow(14, 16), undefined],
  ['sites without a lane', buildWindow(10, 13), { tripCount: 0, durationSeconds: null }],
])('the job form has no warning for %s', async (description, offloadingWindow, lane) => {
  const { queryClient } = await renderRepeatedJob(offloadingWindow, lane);

  await waitFor(() => expect(queryClient.getQueriesData({ queryKey: ['lane'] }).at(-1)[1]).toBeDefined());

  expect(screen.queryByText(/usually takes/)).toBeNull();
});

test("the offloading site's form suggests a window", async () => {
  await renderRepeatedJob(buildWindow(14, 16));

  await pressButton(/^Terminal/);

  expect(await screen.findByRole('button', { name: /Use Tomorrow 15:00–18:00/ })).toBeOnTheScreen();
});
