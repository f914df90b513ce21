import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildJob, buildSite } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { renderApp } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';

const MONTH_ROUTE = 'GET /reports/driver-month';
const WINDOW_END_MS = Date.now() + 60 * 60_000;

function buildMovingJob(delayMinutes) {
  return buildJob({
    status: 'en_route_to_offload',
    offloading: buildSite({ windowEnd: new Date(WINDOW_END_MS).toISOString() }),
    etaAt: new Date(WINDOW_END_MS + delayMinutes * 60_000).toISOString(),
    isLate: delayMinutes > 0,
    lastPosition: { lat: -26.5, lng: 30, at: new Date().toISOString() },
  });
}

test.each([
  [-20, 'On time'],
  [65, '1 h 05 late'],
])('a staff card with an ETA %i minutes after the window says "%s"', async (delayMinutes, expectedText) => {
  await renderStaffApp({ jobs: [buildMovingJob(delayMinutes)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the driver's current job says how late it is", async () => {
  await renderApp({ jobs: [buildMovingJob(65)] });

  expect(await screen.findByText(/^About 1 h 5 min after the window ends/)).toBeOnTheScreen();
});

describe("the driver's Completed", () => {
  const DELIVERY = {
    status: 'delivered',
    loadedWeightT: 34.2,
    deliveredWeightT: 34.1,
    hasPendingProof: false,
  };

  async function renderCompletedJobs(...jobFields) {
    await renderApp({ jobs: jobFields.map((fields) => buildJob({ ...DELIVERY, ...fields })) });
    await pressControl('tab', 'Completed');
  }

  test.each([
    ['The office is checking your papers', { hasPendingProof: true }],
    ['Papers accepted', {}],
    ['Proof rejected', { hasRejectedProof: true }],
  ])('says "%s" for %j', async (expectedText, fields) => {
    await renderCompletedJobs(fields);

    expect(await screen.findByText(/papers|proof/i)).toHaveTextContent(expectedText);
  });

  test("says as of when the month's figures are after a failed refresh", async () => {
    const runtime = createTestRuntime();
    runtime.server.setData(MONTH_ROUTE, {
      startDate: '2026-12-01',
      jobCount: 8,
      deliveredWeightT: 271.4,
      onTimeShare: 1,
    });
    await renderApp({ runtime, jobs: [buildJob(DELIVERY)] });
    await pressControl('tab', 'Completed');
    await screen.findByText('Loads');
    runtime.server.setError(MONTH_ROUTE, 429, 'rate_limited');

    await act(async () => runtime.socket.receiveEvent('job:updated', { jobId: 'job-1' }));

    expect(await screen.findByText(/^Could not refresh/)).toBeOnTheScreen();
  });

  test('has one heading a day', async () => {
    const [today, yesterday] = [0, 1].map((dayCount) => ({
      statusChangedAt: dayjs().subtract(dayCount, 'day').toISOString(),
    }));
    await renderCompletedJobs(today, today, yesterday);

    const headings = await screen.findAllByText(/^(Today|Yesterday)$/);

    expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
  });
});
