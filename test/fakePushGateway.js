import { getNotificationTag } from '../src/domain/notifications';

/** `shownNotifications` is the notification tray, by tag. A test refuses permission by clearing `isPermitted`. */
export function createFakePushGateway() {
  let notificationHandler;
  let pressHandler = null;
  let launchNotification = null;

  const gateway = {
    isPermitted: true,
    shownNotifications: new Map(),
    register: jest.fn(async () => (gateway.isPermitted ? 'test-push-token' : null)),
    hasPermission: async () => gateway.isPermitted,
    presentNotification: jest.fn(async (notification) => {
      if (gateway.isPermitted) gateway.shownNotifications.set(getNotificationTag(notification), notification);
      return gateway.isPermitted;
    }),
    scheduleReminder: async () => {},
    cancelReminder: async () => {},
    dismissNotification: async (notification) =>
      gateway.shownNotifications.delete(getNotificationTag(notification)),
    dismissAllNotifications: async () => gateway.shownNotifications.clear(),

    onNotification(handler) {
      notificationHandler = handler;
    },

    onNotificationPress(handler) {
      pressHandler = handler;
      if (launchNotification) handler(launchNotification);
      launchNotification = null;
      return () => {
        pressHandler = null;
      };
    },

    /** Resolves once the app has handled the notification. */
    emitNotification: (notification) => notificationHandler(notification),

    /** Before the app has rendered, this is the tap that launches it. */
    pressNotification(notification) {
      if (pressHandler) pressHandler(notification);
      else launchNotification = notification;
    },
  };
  return gateway;
}
