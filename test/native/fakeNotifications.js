import { Platform } from 'react-native';
import { isAppInForeground, phone } from './phoneState';

const IMPORTANCE = { NONE: 2, HIGH: 6, MAX: 7 };

function getChannel(channelId) {
  const channel = phone.notificationChannels.get(channelId) ?? null;
  return channel && phone.blockedChannelIds.includes(channelId)
    ? { ...channel, importance: IMPORTANCE.NONE }
    : channel;
}

function getPermission() {
  return { granted: phone.notificationPermission === 'granted' };
}

async function showNotification(request) {
  const behavior = await phone.process?.notificationHandler?.handleNotification({ request });
  if (!isAppInForeground() || behavior?.shouldShowList) {
    phone.shownNotifications.set(request.identifier, request);
  }
}

export async function showDueNotifications() {
  for (const { request, dueTimeMs } of [...phone.scheduledNotifications.values()]) {
    if (dueTimeMs > Date.now()) continue;
    phone.scheduledNotifications.delete(request.identifier);
    await showNotification(request);
  }
}

export function listNotificationTitles() {
  return [...phone.shownNotifications.values()].map(({ content }) => content.title);
}

export function pressNotification(request) {
  const response = { notification: { request } };
  phone.lastNotificationResponse = response;
  for (const listener of phone.process.notificationResponseListeners) listener(response);
}

/** expo-notifications. It has no token functions, so a request for a vendor's token would throw. */
export const fakeNotifications = {
  AndroidImportance: IMPORTANCE,
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: async () => getPermission(),

  async requestPermissionsAsync() {
    phone.permissionRequestCount += 1;
    // Android 13 prompts only once a channel exists.
    const canPrompt = Platform.OS === 'ios' || phone.notificationChannels.size > 0;
    if (canPrompt && phone.notificationPermission === 'undetermined') {
      phone.notificationPermission = phone.isPromptAccepted ? 'granted' : 'denied';
    }
    return getPermission();
  },

  setNotificationChannelAsync: async (channelId, channel) =>
    phone.notificationChannels.set(channelId, channel),
  getNotificationChannelAsync: async (channelId) => getChannel(channelId),
  setNotificationHandler: (notificationHandler) => Object.assign(phone.process, { notificationHandler }),

  async scheduleNotificationAsync(request) {
    const { type, seconds } = request.trigger;
    if (type === 'timeInterval') {
      phone.scheduledNotifications.set(request.identifier, {
        request,
        dueTimeMs: Date.now() + seconds * 1000,
      });
    } else {
      await showNotification(request);
    }
  },

  cancelScheduledNotificationAsync: async (identifier) => phone.scheduledNotifications.delete(identifier),
  dismissNotificationAsync: async (identifier) => phone.shownNotifications.delete(identifier),
  dismissAllNotificationsAsync: async () => phone.shownNotifications.clear(),
  getLastNotificationResponse: () => phone.lastNotificationResponse,
  clearLastNotificationResponse: () => Object.assign(phone, { lastNotificationResponse: null }),

  addNotificationResponseReceivedListener(listener) {
    const listeners = phone.process.notificationResponseListeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
