import pLimit from 'p-limit';
import { invalidateNotifications } from '../queries/notifications';
import { logUnexpectedError } from '../utils/logging';

const PRESENTED_IDS_STORAGE_KEY = 'session/presentedNotificationIds';
const MAX_PRESENTED_ID_COUNT = 200;
const POLL_PAGE_SIZE = 20;
// An older notification appears only in the list.
const MAX_PRESENTABLE_AGE_MS = 24 * 60 * 60_000;

/**
 * A session service that presents each notification once, and acknowledges those that were presented. The server
 * sends an urgent notification by SMS unless it is acknowledged.
 */
export function createNotificationService({
  api,
  chatService,
  keyValueStore,
  pushGateway,
  queryClient,
  serverClock,
  sessionStore,
}) {
  let presentedIds = [];
  // The socket and a poll can deliver the same notification concurrently.
  const runExclusively = pLimit(1);

  /** Resolves with whether the user has been shown the notification, now or earlier. */
  async function presentOnce(notification) {
    const { id, userId, jobId, kind } = notification;
    if (userId !== sessionStore.getState().user?.id) return false;
    if (presentedIds.includes(id)) return true;

    const isAlreadyOnScreen = kind === 'message' && chatService.isThreadOnScreen(jobId);
    if (!isAlreadyOnScreen && !(await pushGateway.presentNotification(notification))) return false;
    // The phone may be offline by the time that the user taps the notification.
    if (kind === 'message') chatService.prefetchThread(jobId);

    presentedIds = [...presentedIds, id].slice(-MAX_PRESENTED_ID_COUNT);
    await keyValueStore.setItem(PRESENTED_IDS_STORAGE_KEY, JSON.stringify(presentedIds));
    return true;
  }

  async function deliverNotifications(notifications) {
    const shownIds = [];
    for (const notification of notifications) {
      const isShown = await runExclusively(presentOnce, notification).catch(logUnexpectedError);
      if (isShown) shownIds.push(notification.id);
    }
    if (shownIds.length > 0) await api.notifications.acknowledgeNotifications(shownIds);
  }

  function isMissed({ read, acknowledgedAt, createdAt }) {
    const ageMs = Date.parse(serverClock.getTimestamp()) - Date.parse(createdAt);
    return !read && !acknowledgedAt && ageMs < MAX_PRESENTABLE_AGE_MS;
  }

  async function deliverMissedNotifications() {
    const { items } = await api.notifications.listNotifications({ limit: POLL_PAGE_SIZE });
    await deliverNotifications(items.filter(isMissed).reverse());
  }

  async function loadPresentedIds() {
    presentedIds = JSON.parse(await keyValueStore.getItem(PRESENTED_IDS_STORAGE_KEY)) ?? [];
  }

  async function clearNotifications() {
    await pushGateway.dismissAllNotifications();
    await keyValueStore.removeItem(PRESENTED_IDS_STORAGE_KEY);
  }

  function handleNotification(notification) {
    invalidateNotifications(queryClient);
    return deliverNotifications([notification]).catch(logUnexpectedError);
  }

  return {
    handleNotification,
    poll: deliverMissedNotifications,
    start: loadPresentedIds,
    synchronize: deliverMissedNotifications,
    stop: () => runExclusively(clearNotifications),
  };
}
