import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildJob, buildSite } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';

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

  test('has one heading a day', async () => {
    const [today, yesterday] = [0, 1].map((dayCount) => ({
      statusChangedAt: dayjs().subtract(dayCount, 'day').toISOString(),
    }));
    await renderCompletedJobs(today, today, yesterday);

    const headings = await screen.findAllByText(/^(Today|Yesterday)$/);

    expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
  });
});
