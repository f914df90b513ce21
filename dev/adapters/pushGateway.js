import { getNotificationTag } from '../../src/domain/notifications';
import { removeBanner, showBanner } from './notificationBanner';

/** Blocking notifications for the site in the browser represents a refusal on the phone. */
async function hasPermission() {
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state !== 'denied';
}

/** The scripted fake. A test or the console emits a notification with `pushGateway.emitNotification(notification)`. */
export function createPushGateway(socket) {
  let pressHandler = null;

  return {
    register: async () => ((await hasPermission()) ? 'preview-push-token' : null),
    hasPermission,

    onNotification(handler) {
      socket.on('notification:new', handler);
      window.pushGateway = { emitNotification: handler };
    },

    onNotificationPress(handler) {
      pressHandler = handler;
      return () => {
        pressHandler = null;
      };
    },

    async presentNotification(notification) {
      if (!(await hasPermission())) return false;
      const { title, body } = notification;
      showBanner({
        tag: getNotificationTag(notification),
        title,
        body,
        onPress: () => pressHandler?.(notification),
      });
      return true;
    },

    // A closed browser tab cannot show a reminder.
    scheduleReminder: async () => {},
    cancelReminder: async () => {},

    dismissNotification: async (notification) => removeBanner(getNotificationTag(notification)),
    dismissAllNotifications: async () => removeBanner(),
  };
}
