import { act, screen } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { buildFix } from '../../../../test/trackingFixtures';

const DRIVER = buildUser();
const JOB = buildJob({ status: 'en_route_to_load' });

async function renderPhoneCheck(preparePhone = () => {}, user = DRIVER) {
  const runtime = createTestRuntime();
  runtime.server.setData('GET /me', user);
  preparePhone(runtime);
  return renderApp({ runtime, user, jobs: [JOB], route: { name: 'PhoneCheck' } });
}

/** Resolves with the report of a phone that has failed to send a position and a message. */
async function shareReportAfterFailures() {
  const { device, fileStore, offlineQueue, tracker } = await renderPhoneCheck();
  await act(async () => {
    await tracker.handleFixes([buildFix()]);
    await offlineQueue.enqueueWrite({ kind: 'message', job: JOB, payload: { text: 'Stuck at the gate' } });
    await offlineQueue.flushQueue();
  });
  await pressButton('Send report');
  return device.files.get(fileStore.shareFile.mock.lastCall[0].uri.replace(device.documentDirectory, ''));
}

test('reports a phone that is ready', async () => {
  await renderPhoneCheck();

  expect(await screen.findByText('This phone is ready')).toBeOnTheScreen();
});

test.each([
  [
    /Allow location for Haulnote/,
    ({ locationProvider }) => Object.assign(locationProvider, { access: 'blocked' }),
  ],
  [/only a rough area/, ({ locationProvider }) => Object.assign(locationProvider, { access: 'approximate' })],
  [/only when you open Haulnote/, ({ pushGateway }) => Object.assign(pushGateway, { isPermitted: false })],
  [/Only 84 MB is free/, ({ fileStore }) => fileStore.getFreeSpaceBytes.mockResolvedValue(84_000_000)],
])('gives the advice %s', async (expectedText, preparePhone) => {
  await renderPhoneCheck(preparePhone);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("clears a failed check on the return from the phone's settings", async () => {
  const runtime = await renderPhoneCheck(({ pushGateway }) =>
    Object.assign(pushGateway, { isPermitted: false }),
  );
  await pressButton('Allow notifications');

  runtime.pushGateway.isPermitted = true;
  await act(async () => runtime.appStateMonitor.emitChange(true));

  expect(await screen.findByText('This phone is ready')).toBeOnTheScreen();
});

test('does not ask staff for their location', async () => {
  await renderPhoneCheck(
    ({ locationProvider }) => Object.assign(locationProvider, { access: 'blocked' }),
    buildUser({ role: 'admin' }),
  );

  expect(await screen.findByText('This phone is ready')).toBeOnTheScreen();
});

test('counts unsent positions', async () => {
  const { tracker } = await renderPhoneCheck();

  await act(() =>
    tracker.handleFixes([buildFix({ distanceM: 5000, offsetSeconds: -30 }), buildFix({ distanceM: 6000 })]),
  );

  expect(await screen.findByText(/2 route points on this phone/)).toBeOnTheScreen();
});

test('names the failed requests in the report', async () => {
  expect(await shareReportAfterFailures()).toContain('POST /jobs/…/messages failed: unreachable');
});

test('leaves private data out of the report', async () => {
  expect(await shareReportAfterFailures()).not.toMatch(/token-|Sipho|825550142|Stuck at the gate|-25\.87/);
});
