import { invalidateNotifications, setCachedNotificationRead } from '../queries/notifications';
import { isClientError } from '../utils/errors';
import { serializeRuns } from '../utils/promises';

const STORAGE_KEY = 'session/unsentNotificationReadIds';

/** A session service that lists notifications and marks them as read, offline too. */
export function createNotificationInbox({ api, keyValueStore, pushGateway, queryClient }) {
  let unsentReadIds = [];

  function saveUnsentReadIds(ids) {
    unsentReadIds = ids;
    return ids.length > 0
      ? keyValueStore.setItem(STORAGE_KEY, JSON.stringify(ids))
      : keyValueStore.removeItem(STORAGE_KEY);
  }

  async function loadUnsentReadIds() {
    unsentReadIds = JSON.parse(await keyValueStore.getItem(STORAGE_KEY)) ?? [];
  }

  const sendReadIds = serializeRuns(async () => {
    for (const notificationId of unsentReadIds) {
      await api.notifications.markNotificationRead(notificationId).catch((error) => {
        // A notification that a newer message has replaced is not found.
        if (!isClientError(error)) throw error;
      });
      await saveUnsentReadIds(unsentReadIds.filter((id) => id !== notificationId));
    }
  });

  async function listNotifications(params) {
    // Otherwise the response would show those notifications as unread again.
    await sendReadIds();
    return api.notifications.listNotifications(params);
  }

  async function markRead(notification) {
    setCachedNotificationRead(queryClient, notification.id);
    await saveUnsentReadIds([...unsentReadIds, notification.id]);
    await pushGateway.dismissNotification(notification);
    await sendReadIds();
    await invalidateNotifications(queryClient);
  }

  async function markAllRead() {
    await api.notifications.markAllNotificationsRead();
    await pushGateway.dismissAllNotifications();
    await invalidateNotifications(queryClient);
  }

  return {
    listNotifications,
    markRead,
    markAllRead,
    start: loadUnsentReadIds,
    synchronize: sendReadIds,
    stop: () => saveUnsentReadIds([]),
  };
}
