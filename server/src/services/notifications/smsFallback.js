import { enqueueTask } from '../../database/tasks.js';
import { isFinalStatus } from '../../domain/jobs/status.js';
import { translateNotification } from '../../i18n/index.js';
import { findIssueRow } from '../../repositories/issues.js';
import { findVisibleJobRow } from '../../repositories/jobs/jobs.js';
import {
  findActiveRecipient,
  lockUndeliveredNotification,
  setSmsSent,
} from '../../repositories/notifications/notifications.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;
// With graphile-worker's exponential backoff, the last attempt is about 30 minutes after the first.
const MAX_ATTEMPT_COUNT = 8;

export function scheduleSmsFallback(transaction, { id, createdAt }) {
  const runAt = new Date(createdAt.getTime() + ACKNOWLEDGEMENT_TIMEOUT_MS);
  const options = { runAt, taskKey: `sendFallbackSms:${id}`, maxAttempts: MAX_ATTEMPT_COUNT };
  return enqueueTask(transaction, 'sendFallbackSms', { notificationId: id }, options);
}

/** Whether the job has been reassigned or has ended, or a colleague has acknowledged the issue, in the meantime. */
async function isObsolete(db, recipient, { kind, template, jobId, target }) {
  if (target.type === 'issue') return (await findIssueRow(db, jobId, target.id)).status !== 'open';

  const job = await findVisibleJobRow(db, recipient, jobId);
  if (template === 'unassigned') return Boolean(job);
  return !job || (kind !== 'cancelled' && isFinalStatus(job.status));
}

/** Sends an urgent notification that no device has acknowledged. A gateway error makes the task retry. */
export function sendFallbackSms({ db, clock, smsGateway }, { notificationId }) {
  return db.transaction(async (transaction) => {
    const notification = await lockUndeliveredNotification(transaction, notificationId);
    if (!notification) return;
    const recipient = await findActiveRecipient(transaction, notification);
    if (!recipient || (await isObsolete(transaction, recipient, notification))) return;

    await setSmsSent(transaction, notificationId, clock.getCurrentTime());
    await smsGateway.sendSms({
      to: recipient.phone,
      text: translateNotification(recipient.language, notification, 'sms'),
    });
  });
}
