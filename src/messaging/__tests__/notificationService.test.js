import { buildNotification, buildUser } from '../../../test/builders';
import { createTestRuntime, signInUser } from '../../../test/createTestRuntime';
import { buildPage } from '../../../test/fakeServer';

const DRIVER = buildUser({ id: 'driver-1' });

async function createSignedInRuntime({ isPermitted = true, isForeground = true } = {}) {
  const runtime = createTestRuntime();
  runtime.pushGateway.isPermitted = isPermitted;
  runtime.appStateMonitor.isForeground = () => isForeground;
  runtime.server.setHandler('POST /notifications/acknowledge', () => ({ status: 204 }));
  runtime.server.setData('PUT /me/push-token', DRIVER);
  await signInUser(runtime, DRIVER);
  await runtime.session.synchronizeServices();
  return runtime;
}

function serveNotifications({ server }, notifications) {
  server.setData('GET /notifications', buildPage(notifications, { unreadCount: notifications.length }));
}

function listAcknowledgedIds({ server }) {
  return server.listRequests('POST /notifications/acknowledge').flatMap(({ body }) => body.ids);
}

function listStoredTokens({ server }) {
  return server.listRequests('PUT /me/push-token').map(({ body }) => body.pushToken);
}

describe('presentation', () => {
  test('presents once when the socket and a poll deliver the same notification', async () => {
    const runtime = await createSignedInRuntime();
    const notification = buildNotification();
    serveNotifications(runtime, [notification]);

    await Promise.all([
      runtime.notificationService.poll(),
      runtime.pushGateway.emitNotification(notification),
    ]);

    expect(runtime.pushGateway.presentNotification.mock.calls).toEqual([[notification]]);
  });

  test('does not present again after a restart when the acknowledgement was lost', async () => {
    const runtime = await createSignedInRuntime();
    serveNotifications(runtime, [buildNotification()]);
    await runtime.notificationService.poll();

    const restartedRuntime = createTestRuntime({ device: runtime.device, server: runtime.server });
    await restartedRuntime.session.restoreSession();
    await restartedRuntime.notificationService.poll();

    expect(restartedRuntime.pushGateway.presentNotification).not.toHaveBeenCalled();
  });

  test('presents missed notifications oldest first when the location task polls', async () => {
    const runtime = await createSignedInRuntime();
    serveNotifications(runtime, [buildNotification({ id: 'newer' }), buildNotification({ id: 'older' })]);

    await runtime.session.pollServices();

    expect([...runtime.pushGateway.shownNotifications.keys()]).toEqual(['older', 'newer']);
  });

  test.each([
    ['read', { read: true }],
    ['acknowledged', { acknowledgedAt: new Date().toISOString() }],
    ['more than a day old', { createdAt: '2020-01-01T00:00:00.000Z' }],
  ])('does not present a polled notification that is %s', async (description, fields) => {
    const runtime = await createSignedInRuntime();
    serveNotifications(runtime, [buildNotification(fields)]);

    await runtime.notificationService.poll();

    expect(runtime.pushGateway.presentNotification).not.toHaveBeenCalled();
  });

  test.each([
    { openJobId: 'job-1', isForeground: true, expectedCount: 0 },
    { openJobId: 'job-1', isForeground: false, expectedCount: 1 },
    { openJobId: 'job-2', isForeground: true, expectedCount: 1 },
  ])(
    'presents $expectedCount for a message of job-1 when $openJobId is open and isForeground is $isForeground',
    async ({ openJobId, isForeground, expectedCount }) => {
      const { chatService, pushGateway } = await createSignedInRuntime({ isForeground });
      chatService.subscribeToThread(openJobId);

      await pushGateway.emitNotification(buildNotification({ kind: 'message', jobId: 'job-1' }));

      expect(pushGateway.shownNotifications.size).toBe(expectedCount);
    },
  );

  test("does not present another user's notification", async () => {
    const { pushGateway } = await createSignedInRuntime();

    await pushGateway.emitNotification(buildNotification({ userId: 'previous-user' }));

    expect(pushGateway.presentNotification).not.toHaveBeenCalled();
  });

  test('clears the shown notifications at sign-out', async () => {
    const { pushGateway, session } = await createSignedInRuntime();
    await pushGateway.emitNotification(buildNotification());

    await session.endSession();

    expect(pushGateway.shownNotifications.size).toBe(0);
  });
});

describe('acknowledgement', () => {
  test('acknowledges a presented notification', async () => {
    const runtime = await createSignedInRuntime();

    await runtime.pushGateway.emitNotification(buildNotification({ id: 'notification-1' }));

    expect(listAcknowledgedIds(runtime)).toEqual(['notification-1']);
  });

  test('does not acknowledge without permission', async () => {
    const runtime = await createSignedInRuntime({ isPermitted: false });

    await runtime.pushGateway.emitNotification(buildNotification());

    expect(listAcknowledgedIds(runtime)).toEqual([]);
  });

  test('repeats an acknowledgement that the server has not recorded', async () => {
    const runtime = await createSignedInRuntime();
    const notification = buildNotification();
    await runtime.pushGateway.emitNotification(notification);
    serveNotifications(runtime, [notification]);

    await runtime.notificationService.poll();

    expect(listAcknowledgedIds(runtime)).toEqual([notification.id, notification.id]);
  });
});

describe('registration', () => {
  test('stores the push token once a session', async () => {
    const runtime = await createSignedInRuntime();

    await runtime.session.synchronizeServices();

    expect(listStoredTokens(runtime)).toEqual(['test-push-token']);
  });

  test('does not prompt again after a refusal', async () => {
    const runtime = await createSignedInRuntime({ isPermitted: false });

    await runtime.session.synchronizeServices();

    expect(runtime.pushGateway.register).toHaveBeenCalledTimes(1);
  });

  test("stores the push token once permission is granted in the phone's settings", async () => {
    const runtime = await createSignedInRuntime({ isPermitted: false });

    runtime.pushGateway.isPermitted = true;
    await runtime.session.synchronizeServices();

    expect(listStoredTokens(runtime)).toEqual(['test-push-token']);
  });

  test('does not prompt from a background task', async () => {
    const runtime = await createSignedInRuntime({ isForeground: false });

    expect(runtime.pushGateway.register).not.toHaveBeenCalled();
  });
});
