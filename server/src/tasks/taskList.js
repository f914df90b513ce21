import { deleteDueUsers } from '../services/accounts/deletion.js';
import { sendScheduledInvitationSms } from '../services/accounts/invitationSms.js';
import { purgeExpiredCredentials } from '../services/accounts/sessions.js';
import { sendExpiryNotices } from '../services/documents/expiryNotices.js';
import { removeAbandonedUploads, removePendingFiles } from '../services/media/cleanup.js';
import { sendFallbackSms } from '../services/notifications/smsFallback.js';
import { checkTrackingAlerts } from '../services/tracking/alerts.js';
import { recordLaneTrip, removeExpiredLaneTrips } from '../services/tracking/lanes.js';
import { removeExpiredPositions } from '../services/tracking/retention.js';
import { refreshRoutes } from '../services/tracking/routeRefresh.js';

/**
 * `runTask(dependencies, payload)` is a service function, and must be safe to run twice. A task with a
 * `schedule` (cron, in UTC) runs by itself; the others are added with `enqueueTask`. Urgent tasks have
 * their own workers, so that no long task delays them.
 */
export const TASKS = [
  { name: 'sendExpiryNotices', runTask: sendExpiryNotices, schedule: '7 * * * *' },
  { name: 'deleteDueUsers', runTask: deleteDueUsers, schedule: '27 * * * *' },
  { name: 'removeAbandonedUploads', runTask: removeAbandonedUploads, schedule: '47 * * * *' },
  { name: 'removePendingFiles', runTask: removePendingFiles, schedule: '57 * * * *' },
  { name: 'purgeExpiredCredentials', runTask: purgeExpiredCredentials, schedule: '17 * * * *' },
  { name: 'sendFallbackSms', runTask: sendFallbackSms, isUrgent: true },
  { name: 'sendScheduledInvitationSms', runTask: sendScheduledInvitationSms },
  { name: 'refreshRoutes', runTask: refreshRoutes, schedule: '* * * * *' },
  { name: 'checkTrackingAlerts', runTask: checkTrackingAlerts, schedule: '* * * * *' },
  { name: 'recordLaneTrip', runTask: recordLaneTrip },
  { name: 'removeExpiredLaneTrips', runTask: removeExpiredLaneTrips, schedule: '37 * * * *' },
  { name: 'removeExpiredPositions', runTask: removeExpiredPositions, schedule: '42 * * * *' },
];
