import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { buildNotification } from '../../../test/builders';
import { createFakeSocket } from '../../../test/fakeSocket';
import { createPushGateway } from '../pushGateway';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'generated-id' }));
// The mock has no token functions, so a request for a vendor token would throw.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6, MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
let socket;
let gateway;

function setPermission(granted) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function listScheduledRequests() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermission(true);
  socket = createFakeSocket();
  gateway = createPushGateway(socket);
});

test('installs a handler that shows notifications in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('registers with a local token', async () => {
  expect(await gateway.register()).toBe('local:generated-id');
});

test('registers no token when permission is refused', async () => {
  setPermission(false);

  expect(await gateway.register()).toBeNull();
});

test('creates notification channels on Android only', async () => {
  await gateway.register();

  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id, { importance }]) => [
    id,
    importance,
  ]);
  const { MAX, HIGH } = Notifications.AndroidImportance;
  expect(Object.fromEntries(channels)).toEqual(isAndroid ? { urgent: MAX, general: HIGH } : {});
});

test('passes socket notifications to the handler', () => {
  const handler = jest.fn();
  const notification = buildNotification();
  gateway.onNotification(handler);

  socket.receiveEvent('notification:new', notification);

  expect(handler).toHaveBeenCalledWith(notification);
});

test.each([
  { isUrgent: true, channelId: 'urgent' },
  { isUrgent: false, channelId: 'general' },
])('presents on channel $channelId when isUrgent is $isUrgent', async ({ isUrgent, channelId }) => {
  await gateway.presentNotification(buildNotification({ isUrgent, title: 'Job changed' }));

  expect(listScheduledRequests()).toMatchObject([
    { content: { title: 'Job changed' }, trigger: { channelId } },
  ]);
});

test('uses one identifier for the messages of a thread', async () => {
  await gateway.presentNotification(buildNotification({ kind: 'message' }));
  await gateway.presentNotification(buildNotification({ kind: 'message' }));

  expect(listScheduledRequests().map(({ identifier }) => identifier)).toEqual(['chat-job-1', 'chat-job-1']);
});

test('reports a notification as not presented without permission', async () => {
  setPermission(false);

  expect(await gateway.presentNotification(buildNotification())).toBe(false);
});

test('reports a notification as not presented on a blocked Android channel', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await gateway.presentNotification(buildNotification())).toBe(!isAndroid);
});

test('reports a tap with the target of the presented notification', async () => {
  const handler = jest.fn();
  const notification = buildNotification();
  gateway.onNotificationPress(handler);
  await gateway.presentNotification(notification);

  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(buildResponse(listScheduledRequests()[0].content.data));

  const { id, userId, jobId, target } = notification;
  expect(handler).toHaveBeenCalledWith({ id, userId, jobId, target });
});

test('reports the tap that launched the app to the first subscriber only', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(buildNotification()));
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );

  gateway.onNotificationPress(handler);
  gateway.onNotificationPress(handler);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('ignores a response that has no target', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({}));

  gateway.onNotificationPress(handler);

  expect(handler).not.toHaveBeenCalled();
});
