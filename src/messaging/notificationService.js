import pLimit from 'p-limit';
import { invalidateNotifications } from '../queries/notifications';
import { logUnexpectedError } from '../utils/logging';
import { getElapsedMs } from '../utils/timing';

const PRESENTED_IDS_STORAGE_KEY = 'session/presentedNotificationIds';
const MAX_PRESENTED_ID_COUNT = 200;
const POLL_PAGE_SIZE = 20;
// A connected socket delivers notifications, but Android suspends the timer that would detect a dead one.
const CONNECTED_POLL_INTERVAL_MS = 2 * 60_000;
const PROFILE_TARGET_TYPES = ['licence', 'profile'];
// An older notification appears only in the list.
const MAX_PRESENTABLE_AGE_MS = 24 * 60 * 60_000;

function isPending({ read, acknowledgedAt }) {
  return !read && !acknowledgedAt;
}

/**
 * A session service that presents each notification once, and acknowledges those that were presented. The server
 * sends an urgent notification by SMS unless it is acknowledged.
 */
export function createNotificationService({
  api,
  chatService,
  jobSynchronizer,
  keyValueStore,
  profileSynchronizer,
  pushGateway,
  queryClient,
  serverClock,
  sessionStore,
  socket,
}) {
  let presentedIds = [];
  let lastPoll = { timeMs: 0, socketId: null };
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

  function isExpired({ createdAt }) {
    return Date.parse(serverClock.getTimestamp()) - Date.parse(createdAt) >= MAX_PRESENTABLE_AGE_MS;
  }

  async function deliverMissedNotifications() {
    const { items } = await api.notifications.listNotifications({
      limit: POLL_PAGE_SIZE,
      excludeAcknowledged: true,
    });
    const missedNotifications = items.filter((item) => isPending(item) && !isExpired(item)).reverse();
    await deliverNotifications(missedNotifications);
    // Otherwise every poll would download these again.
    const expiredIds = items.filter((item) => isPending(item) && isExpired(item)).map(({ id }) => id);
    if (expiredIds.length > 0) await api.notifications.acknowledgeNotifications(expiredIds);
    return missedNotifications;
  }

  function isSocketTrusted() {
    return (
      socket.connected &&
      socket.id === lastPoll.socketId &&
      getElapsedMs(lastPoll.timeMs) < CONNECTED_POLL_INTERVAL_MS
    );
  }

  async function pollNotifications() {
    if (isSocketTrusted() || !(await pushGateway.hasPermission())) return;
    const socketId = socket.id;
    const missedNotifications = await deliverMissedNotifications();
    lastPoll = { timeMs: Date.now(), socketId };

    // Their `job:updated` events were missed too, and the phone may be offline by the time of the tap.
    const jobIds = new Set(missedNotifications.map(({ jobId }) => jobId).filter(Boolean));
    await Promise.all([...jobIds].map((jobId) => jobSynchronizer.handleJobUpdate({ jobId })));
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
    if (PROFILE_TARGET_TYPES.includes(notification.target.type)) {
      profileSynchronizer.synchronize().catch(logUnexpectedError);
    }
    return deliverNotifications([notification]).catch(logUnexpectedError);
  }

  return {
    handleNotification,
    poll: pollNotifications,
    start: loadPresentedIds,
    synchronize: deliverMissedNotifications,
    stop: () => runExclusively(clearNotifications),
  };
}
