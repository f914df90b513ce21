import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { getNotificationTag } from '../domain/notifications';
import { i18n } from '../i18n';
import { generateId } from './generateId';

const URGENT_CHANNEL_ID = 'urgent';
const GENERAL_CHANNEL_ID = 'general';
const URGENT_VIBRATION_PATTERN_MS = [0, 600, 250, 600, 250, 600];
const REMINDER_ID = 'resume-tracking';

/** The reminder asks the user to open the app, so it is not shown in the foreground. */
async function getForegroundBehavior({ request }) {
  const isShown = request.identifier !== REMINDER_ID;
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

/** Idempotent: Android keeps the user's own settings for a channel that exists. */
async function createAndroidChannels() {
  await Notifications.setNotificationChannelAsync(URGENT_CHANNEL_ID, {
    name: i18n.t('notifications.channels.urgent'),
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
    vibrationPattern: URGENT_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync(GENERAL_CHANNEL_ID, {
    name: i18n.t('notifications.channels.general'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isAndroidChannelBlocked(channelId) {
  await createAndroidChannels();
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  // Android 7 has no channels, and returns null.
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission() {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted;
}

/** Requests permission. Resolves with a token of the app's own, never a vendor's, or with null after a refusal. */
async function registerDevice() {
  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();
  // Requesting a granted permission still pauses and resumes Android's activity, which would cause the next request.
  const isGranted = (await hasPermission()) || (await Notifications.requestPermissionsAsync()).granted;
  return isGranted ? `local:${generateId()}` : null;
}

/** Resolves with false when the phone's settings prevent the notification from being shown. */
async function presentNotification(notification) {
  const { id, userId, jobId, target, title, body, isUrgent } = notification;
  const channelId = isUrgent ? URGENT_CHANNEL_ID : GENERAL_CHANNEL_ID;
  if (!(await hasPermission())) return false;
  if (Platform.OS === 'android' && (await isAndroidChannelBlocked(channelId))) return false;

  await Notifications.scheduleNotificationAsync({
    identifier: getNotificationTag(notification),
    content: { title, body, sound: true, data: { id, userId, jobId, target } },
    // A trigger with only a channel fires at once, on iOS too.
    trigger: { channelId },
  });
  return true;
}

async function cancelReminder() {
  await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  await Notifications.dismissNotificationAsync(REMINDER_ID);
}

/** Replaces the one reminder. The system presents it after `delayMs`, also when the app is no longer running. */
async function scheduleReminder({ title, body }, delayMs) {
  await cancelReminder();
  if (!(await hasPermission())) return;
  if (Platform.OS === 'android') await createAndroidChannels();

  const delay = { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: delayMs / 1000 };
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body, sound: true },
    trigger: { channelId: URGENT_CHANNEL_ID, ...(delayMs > 0 && delay) },
  });
}

/** Calls `handler` for each tap, starting with the one that launched the app. Returns a function that unsubscribes. */
function onNotificationPress(handler) {
  function handleResponse(response) {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    // Android also reports other launch intents that have extras.
    if (data?.target) handler(data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Push with no vendor: notifications arrive on the app's own socket, and are shown as local notifications. */
export function createPushGateway(socket) {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  // A cancellation must not precede the last step of an earlier `scheduleReminder`.
  const runInOrder = pLimit(1);

  return {
    register: registerDevice,
    hasPermission,
    onNotification: (handler) => socket.on('notification:new', handler),
    onNotificationPress,
    presentNotification,
    scheduleReminder: (content, delayMs) => runInOrder(scheduleReminder, content, delayMs),
    cancelReminder: () => runInOrder(cancelReminder),
    dismissNotification: (notification) =>
      Notifications.dismissNotificationAsync(getNotificationTag(notification)),
    dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
