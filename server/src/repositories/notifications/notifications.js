import { selectPage } from '../../database/pagination.js';

const NEWEST_FIRST_SORT = { table: 'notifications', field: 'createdAt', direction: 'desc' };

/** Returns the inserted rows, each with its recipient's `language`. */
export function insertNotifications(db, notifications) {
  return db
    .with('inserted', db('notifications').insert(notifications).returning('*'))
    .from('inserted')
    .join('users', 'users.id', 'inserted.userId')
    .select('inserted.*', 'users.language');
}

export function selectNotificationPage(db, userId, { excludeAcknowledged, ...page }) {
  const query = db('notifications').where({ userId });
  if (excludeAcknowledged) query.where({ read: false, acknowledgedAt: null });
  return selectPage(query, NEWEST_FIRST_SORT, page);
}

export async function countUnreadNotifications(db, userId) {
  const { count } = await db('notifications').where({ userId, read: false }).count().first();
  return count;
}

/** Marks the user's notifications that match `filter` as read, and returns their number. */
export function setNotificationsRead(db, userId, filter) {
  return db('notifications').where({ userId }).where(filter).update({ read: true });
}

export async function setNotificationsAcknowledged(db, userId, notificationIds, acknowledgedAt) {
  await db('notifications')
    .where({ userId, acknowledgedAt: null })
    .whereIn('id', notificationIds)
    .update({ acknowledgedAt });
}

export async function deleteMessageNotifications(db, jobId, userIds) {
  await db('notifications').where({ jobId, kind: 'message' }).whereIn('userId', userIds).delete();
}

/** Returns undefined for a notification that has reached its user by any channel. */
export function findUndeliveredNotification(db, notificationId) {
  return db('notifications')
    .where({ id: notificationId, read: false, acknowledgedAt: null, smsSentAt: null })
    .first();
}

export function findActiveRecipient(db, notification) {
  return db('users').where({ id: notification.userId, active: true }).first();
}

export async function setSmsSent(db, notificationId, smsSentAt) {
  await db('notifications').where({ id: notificationId }).update({ smsSentAt });
}

// The functions below return these columns of the rows that they change.
const CLEARED_COLUMNS = ['id', 'userId', 'target', 'createdAt'];

function setRead(query) {
  return query.where({ read: false }).update({ read: true }).returning(CLEARED_COLUMNS);
}

/** Also returns a notification that was already read. */
export function setNotificationRead(db, userId, id) {
  return db('notifications').where({ userId, id }).update({ read: true }).returning(CLEARED_COLUMNS);
}

export function setAllNotificationsRead(db, userId, until) {
  const query = db('notifications').where({ userId });
  if (until) query.where('createdAt', '<=', new Date(until));
  return setRead(query);
}

export function setIssueNotificationsRead(db, { id, jobId }) {
  return setRead(
    db('notifications').where({ jobId, kind: 'issue_update' }).whereRaw("target->>'id' = ?", [id]),
  );
}

export function deleteProofNotifications(db, proofId) {
  return db('notifications').where({ proofId }).delete().returning(CLEARED_COLUMNS);
}
