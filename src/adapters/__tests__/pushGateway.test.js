import { Platform } from 'react-native';
import { buildNotification } from '../../../test/builders';
import { createFakeSocket } from '../../../test/fakeSocket';
import { listNotificationTitles, pressNotification } from '../../../test/native/fakeNotifications';
import { phone, startProcess } from '../../../test/native/phoneState';
import '../../../test/native/simulatedPhone';
import { createPushGateway } from '../pushGateway';

let socket;
let gateway;

function collectPresses() {
  const presses = [];
  gateway.onNotificationPress((notification) => presses.push(notification));
  return presses;
}

beforeEach(() => {
  startProcess('active');
  socket = createFakeSocket();
  gateway = createPushGateway(socket);
});

test.each([
  [true, expect.stringMatching(/^local:/)],
  [false, null],
])('registers according to a prompt that is accepted: %s', async (isPromptAccepted, expectedToken) => {
  Object.assign(phone, { notificationPermission: 'undetermined', isPromptAccepted });

  expect(await gateway.register()).toEqual(expectedToken);
});

test('does not request a permission that is granted', async () => {
  await gateway.register();

  expect(phone.permissionRequestCount).toBe(0);
});

test('shows a notification from the socket in the foreground', async () => {
  const presentation = new Promise((resolve) => gateway.onNotification(resolve)).then(
    gateway.presentNotification,
  );

  socket.receiveEvent('notification:new', buildNotification());
  await presentation;

  expect(listNotificationTitles()).toEqual(['New job for you']);
});

test('replaces the previous message of a thread', async () => {
  await gateway.presentNotification(buildNotification({ kind: 'message', title: 'First' }));
  await gateway.presentNotification(buildNotification({ kind: 'message', title: 'Second' }));

  expect(listNotificationTitles()).toEqual(['Second']);
});

test('reports a notification as not presented without permission', async () => {
  phone.notificationPermission = 'denied';

  expect(await gateway.presentNotification(buildNotification())).toBe(false);
});

test.each([
  { isUrgent: true, isPresented: true },
  { isUrgent: false, isPresented: Platform.OS === 'ios' },
])(
  'with the general channel blocked, isUrgent $isUrgent is presented: $isPresented',
  async ({ isUrgent, isPresented }) => {
    phone.blockedChannelIds = ['general'];

    expect(await gateway.presentNotification(buildNotification({ isUrgent }))).toBe(isPresented);
  },
);

test('does not show the reminder in the foreground', async () => {
  await gateway.scheduleReminder({ title: 'Open Haulnote' }, 0);

  expect(listNotificationTitles()).toEqual([]);
});

test('reports a tap with the target of the presented notification', async () => {
  const presses = collectPresses();
  const notification = buildNotification();
  await gateway.presentNotification(notification);

  pressNotification(phone.shownNotifications.get(notification.id));

  const { id, userId, jobId, target } = notification;
  expect(presses).toEqual([{ id, userId, jobId, target }]);
});

test('reports the tap that launched the app to the first subscriber only', () => {
  pressNotification({ content: { data: buildNotification() } });

  expect([collectPresses().length, collectPresses().length]).toEqual([1, 0]);
});

test('ignores a response that has no target', () => {
  pressNotification({ content: { data: {} } });

  expect(collectPresses()).toEqual([]);
});
