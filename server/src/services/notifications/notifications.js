import { runAfterCommit } from '../../database/transactions.js';
import { translateNotification } from '../../i18n/index.js';
import {
  countUnreadNotifications,
  insertNotifications,
  selectNotificationPage,
  setNotificationsAcknowledged,
} from '../../repositories/notifications/notifications.js';
import { listResponsibleStaffIds } from '../../repositories/notifications/recipients.js';
import { scheduleSmsFallbacks } from './smsFallback.js';

const URGENT_KINDS = ['assigned', 'cancelled'];

/** A row stores a template and its parameters, so that the text follows the user's current language. */
function renderNotification(row, language) {
  const { template, parameters, subjectUserId, smsSentAt, ...fields } = row;
  const title = translateNotification(language, row, 'title');
  const body = translateNotification(language, row, 'body');
  return { ...fields, title, body };
}

/**
 * Writes a notification for each user in the transaction that causes it, and publishes them after the commit.
 * @param {object} content
 * @param {string} content.kind
 * @param {{ type: 'job' | 'chat' | 'issue' | 'document' | 'licence', id: string }} content.target What a tap
 *   opens. The ID of a chat is its job's, and the ID of a licence is its user's.
 * @param {string} content.template A key under `notifications` in i18n/.
 * @param {object} content.parameters
 * @param {string} [content.jobId]
 * @param {string} [content.subjectUserId] The user that `parameters` names.
 * @param {boolean} [content.isUrgent] Falls back to the template's `sms` text. The default for URGENT_KINDS.
 */
export function notifyUsers(dependencies, transaction, userIds, content) {
  return notifyEachUser(
    dependencies,
    transaction,
    userIds.map((userId) => ({ ...content, userId })),
  );
}

/** As `notifyUsers`, where each of `notifications` is a `content` with its own `userId`. Runs two statements at most. */
export async function notifyEachUser({ clock, eventPublisher }, transaction, notifications) {
  if (notifications.length === 0) return;

  const createdAt = clock.getCurrentTime();
  const rows = await insertNotifications(
    transaction,
    notifications.map((content) => ({
      ...content,
      isUrgent: content.isUrgent ?? URGENT_KINDS.includes(content.kind),
      createdAt,
    })),
  );
  await scheduleSmsFallbacks(
    transaction,
    rows.filter((row) => row.isUrgent),
  );
  runAfterCommit(transaction, () => {
    for (const row of rows) eventPublisher.publishNotification(renderNotification(row, row.language));
  });
}

/** The target defaults to the job. The template also receives `ref`, `loadingTown` and `offloadingTown`. */
export function toJobContent(job, { parameters, ...content }) {
  return {
    jobId: job.id,
    target: { type: 'job', id: job.id },
    ...content,
    parameters: {
      ref: job.ref,
      loadingTown: job.loading.town,
      offloadingTown: job.offloading.town,
      ...parameters,
    },
  };
}

export function notifyAboutJob(dependencies, transaction, job, userIds, content) {
  return notifyUsers(dependencies, transaction, userIds, toJobContent(job, content));
}

export function notifyDriver(dependencies, transaction, job, content) {
  return notifyAboutJob(dependencies, transaction, job, [job.driverId], content);
}

/** Notifies the users of `listResponsibleStaffIds` about `job` or its `record`, except `actor`, who caused it. */
export async function notifyResponsibleStaff(dependencies, transaction, { job, record, actor }, content) {
  const staffIds = await listResponsibleStaffIds(transaction, job, record);
  const recipientIds = staffIds.filter((id) => id !== actor?.id);
  await notifyAboutJob(dependencies, transaction, job, recipientIds, content);
}

export async function listNotifications({ db }, user, page) {
  const [{ items, nextCursor }, unreadCount] = await Promise.all([
    selectNotificationPage(db, user.id, page),
    countUnreadNotifications(db, user.id),
  ]);
  return { items: items.map((row) => renderNotification(row, user.language)), nextCursor, unreadCount };
}

/** Unknown IDs are ignored, because a newer message may have replaced a notification since it was received. */
export async function acknowledgeNotifications({ db, clock }, user, notificationIds) {
  await setNotificationsAcknowledged(db, user.id, notificationIds, clock.getCurrentTime());
}
