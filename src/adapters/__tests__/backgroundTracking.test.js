import { Platform } from 'react-native';
import { buildNotification } from '../../../test/builders';
import { buildPage } from '../../../test/fakeServer';
import { buildImageContent, writeCacheFile } from '../../../test/native/fakeImages';
import { findLocationTask } from '../../../test/native/fakeLocation';
import { listNotificationTitles } from '../../../test/native/fakeNotifications';
import { phone } from '../../../test/native/phoneState';
import {
  advanceTime,
  killProcess,
  lockPhone,
  openApp,
  rebootPhone,
  runPeriodicTask,
  setOnline,
  startJobOnPhone,
  startLockedTrip,
} from '../../../test/native/simulatedPhone';
import { enqueueStep } from '../../../test/queueFixtures';
import { getPositionsRoute } from '../../../test/trackingFixtures';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function listGapsSeconds(batches) {
  const times = batches
    .flat()
    .map(({ at }) => Date.parse(at))
    .sort();
  return times.slice(1).map((timeMs, index) => (timeMs - times[index]) / 1000);
}

describe('a locked phone during a job', () => {
  test('sends one batch in 30 s', async () => {
    const { batches } = await startLockedTrip();

    await advanceTime(9 * MINUTE_MS);

    expect(batches).toHaveLength(Platform.select({ android: 18, ios: 20 }));
  });

  test('records the first fix after each 200 m at 90 km/h', async () => {
    const { batches } = await startLockedTrip();

    await advanceTime(5 * MINUTE_MS);

    expect(Math.max(...listGapsSeconds(batches))).toBeLessThanOrEqual(12);
  });

  test('records a position every 30 s while parked', async () => {
    phone.coords.speed = 0;
    const { batches } = await startLockedTrip();

    await advanceTime(5 * MINUTE_MS);

    expect(new Set(listGapsSeconds(batches))).toEqual(new Set([30]));
  });

  test('shows an urgent notification within 30 s without a socket', async () => {
    const { server } = await startLockedTrip();
    await advanceTime(MINUTE_MS + 1000);
    server.setData('GET /notifications', buildPage([buildNotification()]));

    await advanceTime(30_000);

    expect(listNotificationTitles()).toEqual(['New job for you']);
  });

  test('polls notifications once in 2 minutes while its socket is connected', async () => {
    const { runtime, server } = await startLockedTrip();
    Object.assign(runtime.socket, { connected: true, id: 'socket-1' });
    const initialCount = server.listRequests('GET /notifications').length;

    await advanceTime(10 * MINUTE_MS);

    expect(server.listRequests('GET /notifications').length - initialCount).toBe(5);
  });

  test('sends the whole of an hour offline when no event reports the connection', async () => {
    const { batches } = await startLockedTrip();
    await advanceTime(MINUTE_MS);
    await setOnline(false, { isReported: false });
    await advanceTime(HOUR_MS);

    await setOnline(true, { isReported: false });
    await advanceTime(3 * MINUTE_MS);

    expect(
      listGapsSeconds(batches)
        .filter((gapSeconds) => gapSeconds <= 12)
        .reduce((sum, gapSeconds) => sum + gapSeconds),
    ).toBeGreaterThan(63 * 60);
  });

  test('ends its task after 5 s when a request hangs', async () => {
    const { job, server } = await startLockedTrip();
    server.setHandler(getPositionsRoute(job), () => new Promise(() => {}));
    await advanceTime(30_000);
    expect(phone.process.runningTaskCount).toBe(1);

    // Timers do run while a task is running (TaskService.java).
    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.process.runningTaskCount).toBe(0);
  });
});

describe('a delivery that is confirmed offline', () => {
  async function deliverOffline() {
    const fixture = await startJobOnPhone('at_offloading');
    await setOnline(false, { isReported: false });
    await fixture.runtime.offlineQueue.enqueueWrite({
      kind: 'proof',
      job: fixture.job,
      payload: { type: 'offloading_receipt' },
      sourceFile: { uri: writeCacheFile(buildImageContent()).uri, mime: 'image/jpeg' },
    });
    await enqueueStep(fixture.runtime, fixture.job, 'delivered');
    await lockPhone();
    return fixture;
  }

  test.each([
    ['the same process', () => {}],
    [
      'a reopened app',
      () => {
        killProcess();
        return openApp().then(lockPhone);
      },
    ],
  ])('is sent from %s within 30 s of a connection', async (description, interruptApp) => {
    const { job } = await deliverOffline();
    await interruptApp();
    await advanceTime(20 * MINUTE_MS);

    await setOnline(true, { isReported: false });
    await advanceTime(30_000);

    expect(job).toMatchObject({ status: 'delivered', proofs: [{ type: 'offloading_receipt' }] });
  });

  test('stops location updates once it is sent', async () => {
    await deliverOffline();

    await setOnline(true, { isReported: false });
    await advanceTime(30_000);

    expect(findLocationTask()).toBeUndefined();
  });

  test('shares no position from after the delivery', async () => {
    const { batches } = await deliverOffline();
    await advanceTime(5 * MINUTE_MS);

    await setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(batches).toEqual([]);
  });

  test("says in the service's notification that sharing has ended", async () => {
    await deliverOffline();

    expect(findLocationTask().options.foregroundService.notificationBody).toContain('no longer shared');
  });

  test('stops location updates after 6 hours offline', async () => {
    await deliverOffline();
    await advanceTime(6 * HOUR_MS - MINUTE_MS);
    expect(findLocationTask()).toBeDefined();

    await advanceTime(2 * MINUTE_MS);

    expect(findLocationTask()).toBeUndefined();
  });

  test('is sent by the periodic task after a reboot', async () => {
    const { job } = await deliverOffline();
    rebootPhone(MINUTE_MS);
    await setOnline(true);

    await runPeriodicTask();

    expect(job.status).toBe('delivered');
  });
});
