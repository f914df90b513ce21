import { isStaff } from '../../domain/roles.js';
import { belongsToJobTransporter, listViewerFilters } from '../../domain/visibility.js';

/** The active staff who may see `scope`, which is a job or the result of `getRecordScope`. */
function listStaffViewers(db, scope) {
  const filters = listViewerFilters(scope).filter(isStaff);
  return db('users')
    .where({ active: true })
    .where((viewers) => filters.forEach((filter) => viewers.orWhere(filter)))
    .select('id', 'role');
}

export async function listStaffViewerIds(db, scope) {
  return (await listStaffViewers(db, scope)).map(({ id }) => id);
}

/**
 * The staff of the job's transporter and the admin who created the job. With no active transporter staff, and for a
 * `record` that the job's transporter may not see, it is all admins.
 */
export async function listResponsibleStaffIds(db, job, record = job) {
  const staff = await listStaffViewers(db, job);
  const viewers = belongsToJobTransporter(record, job) ? staff : staff.filter(({ role }) => role === 'admin');
  const hasTransporterStaff = viewers.some(({ role }) => role === 'transporter');
  return viewers
    .filter(({ id, role }) => !hasTransporterStaff || role === 'transporter' || id === job.createdBy)
    .map(({ id }) => id);
}

/** The driver, the responsible staff, and any other admin who has posted in the thread. */
export async function listMessageRecipientIds(db, job, message) {
  const participantIds = await db('users')
    .where({ role: 'admin', active: true })
    .whereIn('id', db('messages').where({ jobId: job.id }).select('senderId'))
    .pluck('id');
  const recipientIds = new Set([...participantIds, ...(await listResponsibleStaffIds(db, job, message))]);
  if (belongsToJobTransporter(message, job)) recipientIds.add(job.driverId);
  recipientIds.delete(message.senderId);
  return [...recipientIds];
}
