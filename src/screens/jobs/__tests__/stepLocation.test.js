import { act } from '@testing-library/react-native';
import { buildJob } from '../../../../test/builders';
import { listQueueItems } from '../../../../test/queueFixtures';
import { pressButton, renderApp, renderJobDetail } from '../../../../test/renderApp';
import { buildFix } from '../../../../test/trackingFixtures';

const GPS_TIMEOUT_MS = 4000;

beforeEach(() => jest.useFakeTimers());

async function openConfirmation(positionPromise) {
  const job = buildJob({ status: 'en_route_to_load' });
  const runtime = await renderApp({ jobs: [job] });
  runtime.locationProvider.getCurrentPosition.mockReturnValue(positionPromise);
  await pressButton('Arrived at loading');
  return runtime;
}

test('saves a step with a null location when the GPS request never settles', async () => {
  const runtime = await openConfirmation(new Promise(() => {}));
  await pressButton('Confirm');

  await act(() => jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS));

  expect(listQueueItems(runtime)).toMatchObject([{ payload: { to: 'at_loading', lat: null, lng: null } }]);
});

test('saves a step at once when the app enters the background before the GPS fix', async () => {
  const runtime = await openConfirmation(new Promise(() => {}));
  await pressButton('Confirm');

  await act(async () => runtime.appStateMonitor.emitChange(false));

  expect(listQueueItems(runtime)).toHaveLength(1);
});

test('saves an acceptance without waiting for the GPS fix', async () => {
  const runtime = await renderJobDetail(buildJob({ status: 'assigned' }));
  runtime.locationProvider.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  await pressButton('Accept job');

  await pressButton('Confirm');

  expect(listQueueItems(runtime)).toMatchObject([{ payload: { to: 'accepted', lat: null, lng: null } }]);
});

test('requests a new fix for a confirmation that has been open for 10 minutes', async () => {
  const runtime = await openConfirmation(Promise.resolve({ lat: -26.2, lng: 28.04 }));
  jest.setSystemTime(Date.now() + 10 * 60_000);
  runtime.locationProvider.getCurrentPosition.mockResolvedValue({ lat: -25.87, lng: 29.23 });

  await pressButton('Confirm');

  expect(listQueueItems(runtime)).toMatchObject([{ payload: { lat: -25.87, lng: 29.23 } }]);
});

test("takes the tracker's position at Confirm, not the fix from when the sheet opened", async () => {
  const runtime = await openConfirmation(Promise.resolve({ lat: -25.88, lng: 29.23 }));
  await act(() => runtime.tracker.handleFixes([buildFix()]));

  await pressButton('Confirm');

  expect(listQueueItems(runtime)).toMatchObject([{ payload: { lat: -25.87, lng: 29.23 } }]);
});
