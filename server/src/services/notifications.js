import { translateText } from '../i18n/index.js';
import { insertNotifications } from '../repositories/notifications.js';
import { runAfterCommit } from '../repositories/transactions.js';

/** A row stores a template and its parameters, so that the text follows the user's current language. */
export function renderNotification(row, language) {
  const { id, userId, kind, jobId, target, template, parameters, read, createdAt } = row;
  const title = translateText(language, `notifications.${template}.title`, parameters);
  const body = translateText(language, `notifications.${template}.body`, parameters);
  return { id, userId, kind, jobId, target, title, body, read, createdAt };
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
 */
export async function notifyUsers({ clock, eventPublisher }, transaction, userIds, content) {
  if (userIds.length === 0) return;

  const createdAt = clock.getCurrentTime();
  const rows = await insertNotifications(
    transaction,
    userIds.map((userId) => ({ ...content, userId, createdAt })),
  );
  runAfterCommit(transaction, () => {
    for (const row of rows) eventPublisher.publishNotification(renderNotification(row, row.language));
  });
}

/** Notifies the job's driver. The template also receives `ref`, `loadingTown` and `offloadingTown`. */
export function notifyDriver(dependencies, transaction, job, { parameters, ...content }) {
  return notifyUsers(dependencies, transaction, [job.driverId], {
    jobId: job.id,
    target: { type: 'job', id: job.id },
    ...content,
    parameters: {
      ref: job.ref,
      loadingTown: job.loading.town,
      offloadingTown: job.offloading.town,
      ...parameters,
    },
  });
}
