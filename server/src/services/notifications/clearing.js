import { runAfterCommit } from '../../database/transactions.js';
import { NotFoundError } from '../../domain/errors.js';
import {
  deleteProofNotifications,
  setAllNotificationsRead,
  setIssueNotificationsRead,
  setNotificationRead,
} from '../../repositories/notifications/notifications.js';

// Android shows no more than this many notifications of one app.
const MAX_EVENT_ITEM_COUNT = 50;

/** Tells each recipient's devices, so that their badges and system notifications follow. */
function publishCleared({ eventPublisher }, rows) {
  const newestFirstRows = rows.toSorted((first, second) => second.createdAt - first.createdAt);
  for (const userId of new Set(rows.map((row) => row.userId))) {
    const userRows = newestFirstRows.filter((row) => row.userId === userId);
    eventPublisher.publishNotificationsCleared(userId, userRows.slice(0, MAX_EVENT_ITEM_COUNT));
  }
}

export async function markNotificationRead(dependencies, user, notificationId) {
  const rows = await setNotificationRead(dependencies.db, user.id, notificationId);
  if (rows.length === 0) throw new NotFoundError('Notification', notificationId);
  publishCleared(dependencies, rows);
}

export async function markAllNotificationsRead(dependencies, user, { until } = {}) {
  publishCleared(dependencies, await setAllNotificationsRead(dependencies.db, user.id, until));
}

/** Marks the notifications about a resolved issue as read, for all their recipients. */
export async function clearIssueNotifications(dependencies, transaction, issue) {
  const rows = await setIssueNotificationsRead(transaction, issue);
  runAfterCommit(transaction, () => publishCleared(dependencies, rows));
}

export async function withdrawProofNotifications(dependencies, transaction, proofId) {
  const rows = await deleteProofNotifications(transaction, proofId);
  runAfterCommit(transaction, () => publishCleared(dependencies, rows));
}
