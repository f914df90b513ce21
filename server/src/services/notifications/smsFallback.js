import { enqueueTasks, TASK_PRIORITIES } from '../../database/tasks.js';
import { acquireAdvisoryLock } from '../../database/transactions.js';
import { SmsTimeoutError } from '../../domain/errors.js';
import { isFinalStatus } from '../../domain/jobs/status.js';
import { translateNotification, translateText } from '../../i18n/index.js';
import { formatLocationDescription } from '../../i18n/locationText.js';
import { findIssueLocation, findIssueRow, getVisibleIssue } from '../../repositories/issues.js';
import { findVisibleJobRow } from '../../repositories/jobs/jobs.js';
import {
  findActiveRecipient,
  findUndeliveredNotification,
  setSmsSent,
} from '../../repositories/notifications/notifications.js';
import { describeLocations } from '../geography.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;
// With graphile-worker's exponential backoff, the last attempt is about 10 hours after the first.
const MAX_ATTEMPT_COUNT = 11;
// No user waits for this request, so a slow gateway gets more time than at sign-in.
const GATEWAY_TIMEOUT_MS = 20_000;
// After a timeout the SMS may have been sent, so these retries are few and far apart.
const TIMEOUT_RETRY_DELAYS_MS = [5 * 60 * 1000, 20 * 60 * 1000];

function buildTask(notification, runAtMs, timeoutCount = 0) {
  return {
    payload: { notificationId: notification.id, timeoutCount },
    runAt: new Date(runAtMs),
    taskKey: `sendFallbackSms:${notification.id}`,
    maxAttempts: MAX_ATTEMPT_COUNT,
    priority: notification.target.type === 'issue' ? TASK_PRIORITIES.high : TASK_PRIORITIES.normal,
  };
}

export function scheduleSmsFallbacks(transaction, notifications) {
  const tasks = notifications.map((notification) =>
    buildTask(notification, notification.createdAt.getTime() + ACKNOWLEDGEMENT_TIMEOUT_MS),
  );
  return enqueueTasks(transaction, 'sendFallbackSms', tasks);
}

async function scheduleRetryAfterTimeout({ clock, logger }, transaction, notification, timeoutCount) {
  const retryDelayMs = TIMEOUT_RETRY_DELAYS_MS[timeoutCount];
  logger.warn({ notificationId: notification.id, retryDelayMs }, 'The SMS gateway did not respond');
  if (!retryDelayMs) return;
  const task = buildTask(notification, clock.getCurrentTime().getTime() + retryDelayMs, timeoutCount + 1);
  await enqueueTasks(transaction, 'sendFallbackSms', [task]);
}

/** Whether the job has been reassigned or has ended, or a colleague has acknowledged the issue, in the meantime. */
async function isObsolete(db, recipient, { kind, template, jobId, target }) {
  if (target.type === 'issue') return (await findIssueRow(db, jobId, target.id)).status !== 'open';

  const job = await findVisibleJobRow(db, recipient, jobId);
  if (template === 'unassigned') return Boolean(job);
  return !job || (kind !== 'cancelled' && isFinalStatus(job.status));
}

/** Read when the SMS is sent, so that a notification stores no phone number or location. */
async function readIssueParameters(db, recipient, issueId) {
  const issue = await getVisibleIssue(db, recipient, issueId);
  const [description] = await describeLocations(db, [await findIssueLocation(db, issue)]);
  return {
    driver: [issue.driverName, issue.driverPhone].filter(Boolean).join(' '),
    location: description
      ? formatLocationDescription(recipient.language, description)
      : translateText(recipient.language, 'unknownIssueLocation'),
  };
}

async function composeSms(db, recipient, { template, parameters, target }) {
  const issueParameters = target.type === 'issue' ? await readIssueParameters(db, recipient, target.id) : {};
  return translateNotification(
    recipient.language,
    { template, parameters: { ...parameters, ...issueParameters } },
    'sms',
  );
}

/** Sends an urgent notification that no device has acknowledged. A gateway error makes the task retry. */
export function sendFallbackSms(dependencies, { notificationId, timeoutCount = 0 }) {
  const { db, clock, smsGateway } = dependencies;
  return db.transaction(async (transaction) => {
    // A row lock would block the user's acknowledgement for as long as the gateway takes.
    await acquireAdvisoryLock(transaction, notificationId);
    const notification = await findUndeliveredNotification(transaction, notificationId);
    if (!notification) return;
    const recipient = await findActiveRecipient(transaction, notification);
    if (!recipient || (await isObsolete(transaction, recipient, notification))) return;

    const text = await composeSms(transaction, recipient, notification);
    try {
      await smsGateway.sendSms({ to: recipient.phone, text }, { timeoutMs: GATEWAY_TIMEOUT_MS });
      await setSmsSent(transaction, notificationId, clock.getCurrentTime());
    } catch (error) {
      if (!(error instanceof SmsTimeoutError)) throw error;
      await scheduleRetryAfterTimeout(dependencies, transaction, notification, timeoutCount);
    }
  });
}
