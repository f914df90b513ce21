import { buildNotification, buildUser } from '../../../test/builders';
import { createTestRuntime, signInUser } from '../../../test/createTestRuntime';
import { buildPage } from '../../../test/fakeServer';
import { getNotificationsQuery } from '../../queries/notifications';

const NOTIFICATION = buildNotification({ id: 'notification-1' });
const READ_ROUTE = 'POST /notifications/notification-1/read';

async function markReadOffline() {
  const runtime = createTestRuntime();
  await signInUser(runtime, buildUser({ id: NOTIFICATION.userId }));
  await expect(runtime.notificationInbox.markRead(NOTIFICATION)).rejects.toThrow();
  return runtime;
}

/** Returns the server's copy of the notification. */
function serveNotification(server) {
  const notification = { ...NOTIFICATION };
  server.setHandler('GET /notifications', () => ({ data: buildPage([{ ...notification }]) }));
  server.setHandler(READ_ROUTE, () => {
    notification.read = true;
    return { status: 204 };
  });
  return notification;
}

describe('a notification that was read offline', () => {
  test('is read in the next list from the server', async () => {
    const { notificationInbox, server } = await markReadOffline();
    serveNotification(server);

    const { items } = await notificationInbox.listNotifications();

    expect(items).toMatchObject([{ read: true }]);
  });

  test('is marked as read on the server after a restart', async () => {
    const { device } = await markReadOffline();
    const { server, session } = createTestRuntime({ device });
    const notification = serveNotification(server);

    await session.restoreSession();
    await session.synchronizeServices();

    expect(notification.read).toBe(true);
  });

  test.each([
    [404, 'not_found'],
    [500, 'internal_error'],
  ])('does not block the list when its request gets %i', async (status, errorCode) => {
    const { notificationInbox, server } = await markReadOffline();
    server.setError(READ_ROUTE, status, errorCode);
    server.setData('GET /notifications', buildPage([]));

    await expect(notificationInbox.listNotifications()).resolves.toMatchObject({ items: [] });
  });

  test("is not sent in the next user's session", async () => {
    const runtime = await markReadOffline();
    await runtime.session.endSession();
    const notification = serveNotification(runtime.server);

    await signInUser(runtime, buildUser());
    await runtime.session.synchronizeServices();

    expect(notification.read).toBe(false);
  });
});

test('an offline "Mark all read" is sent after a restart, up to the newest notification on the phone', async () => {
  const runtime = createTestRuntime();
  serveNotification(runtime.server);
  await signInUser(runtime, buildUser({ id: NOTIFICATION.userId }));
  await runtime.queryClient.prefetchInfiniteQuery(getNotificationsQuery(runtime.notificationInbox));
  await expect(runtime.notificationInbox.markAllRead()).rejects.toThrow();
  const { server, session } = createTestRuntime({ device: runtime.device });

  await session.restoreSession();
  await session.synchronizeServices();

  expect(server.listRequests('POST /notifications/read-all')[0].params).toEqual({
    until: NOTIFICATION.createdAt,
  });
});
