import { Platform } from 'react-native';
import { buildJob, buildNotification } from '../../../test/builders';
import { buildErrorResponse, buildPage } from '../../../test/fakeServer';
import { listNotificationTitles } from '../../../test/native/fakeNotifications';
import { phone } from '../../../test/native/phoneState';
import {
  advanceTime,
  flushPromises,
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
import { acceptPositions, getPositionsRoute } from '../../../test/trackingFixtures';
import { listCachedSegment } from '../../queries/jobs';

const MINUTE_MS = 60_000;
const FIX_INTERVAL_MS = Platform.select({ android: 6000, ios: 1000 });
const REMINDER_TITLE = 'Open Haulnote to resume sharing';

describe('a runtime that is destroyed after each task', () => {
  /** Android does this after it has restarted the foreground service. */
  async function startHeadlessTrip() {
    const fixture = await startLockedTrip();
    Object.assign(phone, { canUpdatesSurviveKill: true, requestCount: 0, runtimeCount: 0 });
    killProcess();
    return fixture;
  }

  test('makes 2 requests for its first fix', async () => {
    await startHeadlessTrip();

    await advanceTime(FIX_INTERVAL_MS);

    expect(phone).toMatchObject({ runtimeCount: 1, requestCount: 2 });
  });

  test('opens no socket', async () => {
    const { job, server } = await startHeadlessTrip();
    server.setHandler(getPositionsRoute(job), () => new Promise(() => {}));

    await advanceTime(FIX_INTERVAL_MS);

    expect(phone.process.runtime.socket.connect).not.toHaveBeenCalled();
  });

  test('sends the positions of several runtimes in one request', async () => {
    const { batches } = await startHeadlessTrip();

    await advanceTime(MINUTE_MS + FIX_INTERVAL_MS);

    expect(batches).toHaveLength(3);
  });

  test('samples a parked vehicle once in 30 s across runtimes', async () => {
    phone.coords.speed = 0;
    const { batches } = await startHeadlessTrip();

    await advanceTime(80_000);

    expect(batches.flat()).toHaveLength(3);
  });

  test('waits for Retry-After across runtimes', async () => {
    const { job, server } = await startHeadlessTrip();
    server.setHandler(getPositionsRoute(job), () => ({
      ...buildErrorResponse(503, 'overloaded'),
      headers: { 'retry-after': '120' },
    }));

    await advanceTime(2 * MINUTE_MS);

    expect(server.listRequests(getPositionsRoute(job))).toHaveLength(1);
  });

  test('stores the job of a missed assignment for use offline', async () => {
    const { server } = await startHeadlessTrip();
    const newJob = buildJob();
    server.setData(`GET /jobs/${newJob.id}`, newJob);
    server.setData('GET /notifications', buildPage([buildNotification({ jobId: newJob.id })]));
    server.setHandler('POST /notifications/acknowledge', () => ({ status: 204 }));
    await advanceTime(FIX_INTERVAL_MS);

    await setOnline(false);
    const { queryClient } = await openApp();

    expect(listCachedSegment(queryClient, 'assigned')).toEqual([newJob]);
  });

  async function cancelHeadlessTrip() {
    const { job, server } = await startHeadlessTrip();
    acceptPositions(server, job, 'cancelled');
    await advanceTime(15 * MINUTE_MS);
  }

  test('starts no more runtimes after a cancellation', async () => {
    await cancelHeadlessTrip();

    expect(phone.runtimeCount).toBe(1);
  });

  test('shows no reminder after a cancellation', async () => {
    await cancelHeadlessTrip();

    expect(listNotificationTitles()).toEqual([]);
  });
});

describe('the reminder to resume sharing', () => {
  test('does not show while updates run', async () => {
    await startLockedTrip();

    await advanceTime(20 * MINUTE_MS);
    await runPeriodicTask();

    expect(listNotificationTitles()).toEqual([]);
  });

  test('shows within 10 minutes of a reboot, with no task', async () => {
    await startLockedTrip();
    await advanceTime(3 * MINUTE_MS);

    rebootPhone(MINUTE_MS);
    await advanceTime(9 * MINUTE_MS);

    expect(listNotificationTitles()).toEqual([REMINDER_TITLE]);
  });

  test('shows from the periodic task after the phone was off for an hour', async () => {
    await startLockedTrip();
    rebootPhone(60 * MINUTE_MS);

    await runPeriodicTask();

    expect(listNotificationTitles()).toEqual([REMINDER_TITLE]);
  });

  test('does not show again after the driver has dismissed it', async () => {
    await startLockedTrip();
    rebootPhone(60 * MINUTE_MS);
    await runPeriodicTask();
    phone.shownNotifications.clear();

    await advanceTime(15 * MINUTE_MS);
    await runPeriodicTask();

    expect(listNotificationTitles()).toEqual([]);
  });

  test('is removed when the driver opens the app', async () => {
    await startLockedTrip();
    rebootPhone(60 * MINUTE_MS);
    await runPeriodicTask();

    await openApp();

    expect(listNotificationTitles()).toEqual([]);
  });

  async function acceptOnLockedPhone() {
    const { job, runtime } = await startJobOnPhone('assigned');
    await lockPhone();
    await enqueueStep(runtime, job, 'accepted');
    await flushPromises();
  }

  test('shows when the phone was locked before an acceptance was stored', async () => {
    await acceptOnLockedPhone();

    await advanceTime(15_000);

    expect(listNotificationTitles()).toEqual([REMINDER_TITLE]);
  });

  test('does not show when the app returns to the foreground just after that acceptance', async () => {
    await acceptOnLockedPhone();

    await openApp().then(lockPhone);
    await advanceTime(20_000);

    expect(listNotificationTitles()).toEqual([]);
  });

  test('does not show after a sign-out', async () => {
    const { runtime } = await startJobOnPhone('en_route_to_offload');
    await runtime.session.endSession();
    await lockPhone();

    await advanceTime(15 * MINUTE_MS);

    expect(listNotificationTitles()).toEqual([]);
  });
});

test('resumes sharing when the app is opened after a reboot', async () => {
  const { batches } = await startLockedTrip();
  rebootPhone(MINUTE_MS);
  await advanceTime(MINUTE_MS);
  expect(batches).toEqual([]);

  await openApp().then(lockPhone);
  await advanceTime(30_000);

  expect(batches).toHaveLength(1);
});

test('only polls in a periodic task within an hour of a full synchronisation', async () => {
  await startJobOnPhone('assigned');
  killProcess();
  await runPeriodicTask();
  await advanceTime(15 * MINUTE_MS);
  phone.requestCount = 0;

  await runPeriodicTask();

  expect(phone.requestCount).toBe(1);
});

test('stores a fatal error before React Native ends the process', async () => {
  let storedLog;
  global.ErrorUtils.setGlobalHandler(() => {
    storedLog = phone.storedValues.get('diagnostics');
  });
  await openApp();

  await global.ErrorUtils.getGlobalHandler()(new TypeError("Cannot read property 'ref' of null"), true);

  expect(storedLog).toContain("App crashed: TypeError: Cannot read property 'ref' of null");
});

test('excludes its files from iCloud backups', async () => {
  await openApp();

  expect(phone.backupExcludedPaths).toEqual(Platform.select({ ios: ['/container/Documents'], android: [] }));
});
