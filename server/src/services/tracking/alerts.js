import pLimit from 'p-limit';
import { enqueueTask } from '../../database/tasks.js';
import { acquireAdvisoryLocks } from '../../database/transactions.js';
import { isAlertRequired, isSameOccurrence } from '../../domain/tracking/alertConditions.js';
import { listResponsibleStaffIds } from '../../repositories/notifications/recipients.js';
import {
  claimAlerts,
  deleteEndedJobAlerts,
  listAlertedJobs,
  listDriverAlerts,
  listDueAlerts,
  listStoredAlerts,
  setAlertsActive,
} from '../../repositories/tracking/alerts.js';
import { selectUsualStops } from '../../repositories/tracking/usualStops.js';
import { describeLocations } from '../geography.js';
import { publishJobAfterCommit } from '../jobs/modifyJob.js';
import { notifyEachUser, toJobContent } from '../notifications/notifications.js';

// Cron runs a task once a minute at most, which alone could report an alert after more than 60 s.
const FOLLOW_UP_DELAY_MS = 30 * 1000;
const TRANSACTION_ALERT_COUNT = 50;
const TRANSACTION_CONCURRENCY = 3;
const MINUTE_MS = 60 * 1000;

const TEMPLATE_BY_KIND = { long_stop: 'longStop', off_route: 'offRoute', long_wait: 'longWait' };

function getAlertKey({ jobId, kind }) {
  return `${jobId} ${kind}`;
}

async function selectRequiredAlerts(db, alerts) {
  const usualStops = await selectUsualStops(db, [...new Set(alerts.map(({ orgId }) => orgId))]);
  return alerts.filter((alert) =>
    isAlertRequired(
      alert,
      usualStops.filter(({ orgId }) => orgId === alert.orgId),
    ),
  );
}

function buildNotification(job, { kind, startedAt, town }, currentTime) {
  const totalMinutes = Math.floor((currentTime - startedAt) / MINUTE_MS);
  return {
    kind: 'job_changed',
    template: TEMPLATE_BY_KIND[kind],
    // The text holds the driver's location, so it is deleted with them.
    subjectUserId: job.driverId,
    parameters: {
      vehicleReg: job.vehicleReg,
      town,
      siteName: (job.status === 'at_loading' ? job.loading : job.offloading).name,
      hours: Math.floor(totalMinutes / 60),
      minutes: totalMinutes % 60,
    },
  };
}

/** Jobs with the same transporter and creator have the same recipients, so a run reads each list once. */
function createRecipientLookup() {
  const recipientIdsByKey = new Map();
  return async function listRecipientIds(transaction, job) {
    const key = `${job.transporterId} ${job.createdBy}`;
    if (!recipientIdsByKey.has(key)) {
      recipientIdsByKey.set(key, await listResponsibleStaffIds(transaction, job));
    }
    return recipientIdsByKey.get(key);
  };
}

/** Stores `alerts`. Returns the new ones, each with the `recipientIds` whom no other job has told of its occurrence. */
async function claimAlertsWithRecipients(transaction, alerts, jobs, listRecipientIds) {
  const driverIds = jobs.map(({ driverId }) => driverId);
  await acquireAdvisoryLocks(
    transaction,
    driverIds.map((driverId) => `tracking-alerts:${driverId}`),
  );
  const raisedAlerts = await listDriverAlerts(transaction, driverIds);
  const claimedAlerts = [];

  for (const row of await claimAlerts(transaction, alerts)) {
    const job = jobs.find(({ id }) => id === row.jobId);
    const alert = { ...row, job };
    const recipientIds = new Set(await listRecipientIds(transaction, job));
    for (const otherAlert of raisedAlerts.filter((raisedAlert) => isSameOccurrence(alert, raisedAlert))) {
      for (const userId of await listRecipientIds(transaction, otherAlert.job)) recipientIds.delete(userId);
    }
    raisedAlerts.push(alert);
    claimedAlerts.push({ ...alert, recipientIds: [...recipientIds] });
  }
  return claimedAlerts;
}

async function raiseAlerts(dependencies, newAlerts, currentTime, listRecipientIds) {
  const { db } = dependencies;
  const locations = await describeLocations(
    db,
    newAlerts.map(({ kind, cluster }) => (kind === 'long_wait' ? null : cluster)),
  );
  const alerts = newAlerts.map((alert, index) => ({ ...alert, town: locations[index]?.town ?? null }));
  const jobs = await listAlertedJobs(db, alerts);

  await db.transaction(async (transaction) => {
    const claimedAlerts = await claimAlertsWithRecipients(transaction, alerts, jobs, listRecipientIds);
    const notifications = claimedAlerts.flatMap((alert) => {
      const content = toJobContent(alert.job, buildNotification(alert.job, alert, currentTime));
      return alert.recipientIds.map((userId) => ({ ...content, userId }));
    });
    await notifyEachUser(dependencies, transaction, notifications);
    for (const job of jobs) publishJobAfterCommit(dependencies, transaction, job);
  });
}

async function changeAlertActivity({ db, eventPublisher }, alerts, isActive) {
  if (alerts.length === 0) return;
  await setAlertsActive(db, alerts, isActive);
  for (const job of await listAlertedJobs(db, alerts)) eventPublisher.publishJobUpdated(job);
}

/** Notifies staff of each new occurrence, and clears the alerts whose condition has ended. */
export async function updateTrackingAlerts(dependencies, orgId = null) {
  const { db, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const storedAlerts = await listStoredAlerts(db, orgId);
  const dueAlerts = await selectRequiredAlerts(db, await listDueAlerts(db, currentTime, orgId));

  const storedAlertsByKey = new Map(storedAlerts.map((alert) => [getAlertKey(alert), alert]));
  const dueKeys = new Set(dueAlerts.map(getAlertKey));
  const newAlerts = [];
  const resumedAlerts = [];
  for (const alert of dueAlerts) {
    const storedAlert = storedAlertsByKey.get(getAlertKey(alert));
    if (!storedAlert || storedAlert.dueAt < alert.startedAt) newAlerts.push(alert);
    else if (!storedAlert.isActive) resumedAlerts.push(alert);
  }
  const endedAlerts = storedAlerts.filter((alert) => alert.isActive && !dueKeys.has(getAlertKey(alert)));
  await changeAlertActivity(dependencies, endedAlerts, false);
  await changeAlertActivity(dependencies, resumedAlerts, true);

  const listRecipientIds = createRecipientLookup();
  const batches = [];
  while (newAlerts.length > 0) batches.push(newAlerts.splice(0, TRANSACTION_ALERT_COUNT));
  await pLimit(TRANSACTION_CONCURRENCY).map(batches, (alerts) =>
    raiseAlerts(dependencies, alerts, currentTime, listRecipientIds),
  );
}

export async function checkTrackingAlerts(dependencies, { isFollowUp = false } = {}) {
  const { db, clock } = dependencies;
  if (!isFollowUp) {
    const runAt = new Date(clock.getCurrentTime().getTime() + FOLLOW_UP_DELAY_MS);
    await enqueueTask(
      db,
      'checkTrackingAlerts',
      { isFollowUp: true },
      { runAt, taskKey: 'tracking-alerts', maxAttempts: 1 },
    );
  }
  await deleteEndedJobAlerts(db);
  await updateTrackingAlerts(dependencies);
}
