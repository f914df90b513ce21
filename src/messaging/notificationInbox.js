import {
  invalidateNotifications,
  listCachedNotifications,
  setAllCachedNotificationsRead,
  setCachedNotificationRead,
} from '../queries/notifications';
import { isClientError } from '../utils/errors';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';

const READ_IDS_STORAGE_KEY = 'session/unsentNotificationReadIds';
const READ_UNTIL_STORAGE_KEY = 'session/unsentNotificationReadUntil';

// A notification that a newer message has replaced is not found. A read mark that kept getting 500 would block the list.
function ignoreFinalError(error) {
  if (!isClientError(error) && error.status !== 500) throw error;
}

/** A session service that lists notifications and marks them as read, offline too. */
export function createNotificationInbox({ api, keyValueStore, pushGateway, queryClient }) {
  let unsentReadIds = [];
  // The time of the newest notification that "Mark all read" covered, until the server has it.
  let unsentReadUntil = null;

  function saveUnsentReadIds(ids) {
    unsentReadIds = ids;
    return ids.length > 0
      ? keyValueStore.setItem(READ_IDS_STORAGE_KEY, JSON.stringify(ids))
      : keyValueStore.removeItem(READ_IDS_STORAGE_KEY);
  }

  function saveUnsentReadUntil(until) {
    unsentReadUntil = until;
    return until
      ? keyValueStore.setItem(READ_UNTIL_STORAGE_KEY, until)
      : keyValueStore.removeItem(READ_UNTIL_STORAGE_KEY);
  }

  async function loadUnsentReads() {
    unsentReadUntil = await keyValueStore.getItem(READ_UNTIL_STORAGE_KEY);
    unsentReadIds = JSON.parse(await keyValueStore.getItem(READ_IDS_STORAGE_KEY)) ?? [];
  }

  const sendReads = serializeRuns(async () => {
    const until = unsentReadUntil;
    if (until) {
      await api.notifications.markAllNotificationsRead({ until }).catch(ignoreFinalError);
      if (unsentReadUntil === until) await saveUnsentReadUntil(null);
    }
    for (const notificationId of unsentReadIds) {
      await api.notifications.markNotificationRead(notificationId).catch(ignoreFinalError);
      await saveUnsentReadIds(unsentReadIds.filter((id) => id !== notificationId));
    }
  });

  async function listNotifications(params) {
    // Otherwise the response would show those notifications as unread again.
    await sendReads();
    return api.notifications.listNotifications(params);
  }

  async function markRead(notification) {
    setCachedNotificationRead(queryClient, notification.id);
    await saveUnsentReadIds([...unsentReadIds, notification.id]);
    await pushGateway.dismissNotification(notification);
    await sendReads();
    await invalidateNotifications(queryClient);
  }

  /** Covers the notifications that the phone has. One that arrives before the request is sent stays unread. */
  async function markAllRead() {
    setAllCachedNotificationsRead(queryClient);
    await saveUnsentReadUntil(listCachedNotifications(queryClient)[0]?.createdAt);
    await pushGateway.dismissAllNotifications();
    await sendReads();
    await invalidateNotifications(queryClient);
  }

  /** Handles `notifications:cleared`: `items` were read on another device, or no longer apply. */
  async function dismissNotifications({ items }) {
    invalidateNotifications(queryClient);
    await Promise.all(items.map((item) => pushGateway.dismissNotification(item))).catch(logUnexpectedError);
  }

  return {
    listNotifications,
    markRead,
    markAllRead,
    dismissNotifications,
    start: loadUnsentReads,
    synchronize: sendReads,
    stop: () => Promise.all([saveUnsentReadIds([]), saveUnsentReadUntil(null)]),
  };
}
