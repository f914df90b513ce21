import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildJob, buildNotification, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildPage } from '../../../../test/fakeServer';
import { pressButton, renderApp } from '../../../../test/renderApp';

const DRIVER = buildUser({ id: 'driver-1' });
const JOB = buildJob({ id: 'job-1' });

function serveNotifications(server, notifications) {
  const unreadCount = notifications.filter(({ read }) => !read).length;
  server.setData('GET /notifications', buildPage(notifications, { unreadCount }));
}

async function renderNotifications(notifications, runtime = createTestRuntime()) {
  serveNotifications(runtime.server, notifications);
  await renderApp({ runtime, user: DRIVER, jobs: [JOB] });
  const tab = await screen.findByRole('tab', { name: /^Alerts/ });
  await act(async () => fireEvent.press(tab));
  return runtime;
}

describe('list', () => {
  test('shows one heading a day', async () => {
    const createdAt = dayjs().subtract(1, 'day').toISOString();
    await renderNotifications([buildNotification(), buildNotification(), buildNotification({ createdAt })]);

    const headings = await screen.findAllByText(/^(Today|Yesterday)$/);

    expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
  });

  test('updates the tab badge when a notification arrives', async () => {
    const { server, pushGateway } = await renderNotifications([]);
    await screen.findByText('No alerts yet');
    const notification = buildNotification();
    serveNotifications(server, [notification]);

    await act(() => pushGateway.emitNotification(notification));

    expect(await screen.findByRole('tab', { name: 'Alerts, 1 new' })).toBeOnTheScreen();
  });

  test('"Mark all read" clears the unread dots', async () => {
    const notification = buildNotification();
    const { server } = await renderNotifications([notification]);
    await screen.findByLabelText('Unread');
    server.setHandler('POST /notifications/read-all', () => {
      serveNotifications(server, [{ ...notification, read: true }]);
      return { status: 204 };
    });

    await pressButton('Mark all read');

    await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
  });

  test('"Mark all read" clears the badge offline', async () => {
    await renderNotifications([buildNotification()]);

    await pressButton('Mark all read');

    expect(await screen.findByLabelText('Alerts')).toBeOnTheScreen();
  });

  test('clears the badge when another device has read the notification', async () => {
    const notification = buildNotification();
    const { server, socket } = await renderNotifications([notification]);
    await screen.findByLabelText('Unread');
    serveNotifications(server, [{ ...notification, read: true }]);

    await act(async () => socket.receiveEvent('notifications:cleared', { items: [notification] }));

    await waitFor(() => expect(screen.queryAllByLabelText('Alerts, 1 new').length).toBe(0));
  });

  test('marks a tapped notification as read', async () => {
    const { server } = await renderNotifications([buildNotification({ id: 'notification-1' })]);

    await pressButton(/New job for you/);

    expect(server.listRequests('POST /notifications/notification-1/read')).toHaveLength(1);
  });

  test("leads to the phone's settings when permission is refused", async () => {
    const runtime = createTestRuntime();
    runtime.pushGateway.isPermitted = false;
    await renderNotifications([], runtime);

    await pressButton(/Alerts are off/);

    expect(runtime.linkOpener.openSettings).toHaveBeenCalled();
  });
});
