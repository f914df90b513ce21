import { listViewerFilters } from '../../domain/visibility.js';

/** The active users who may see `job`. */
function queryViewers(db, job) {
  return db('users')
    .where({ active: true })
    .where((viewers) => listViewerFilters(job).forEach((filter) => viewers.orWhere(filter)));
}

export function listIssueRecipientIds(db, job, reporterId) {
  return queryViewers(db, job).whereNot({ id: reporterId }).whereNot({ role: 'driver' }).pluck('id');
}

/** An admin is a recipient only of the threads that they have posted in. */
export function listMessageRecipientIds(db, job, senderId) {
  const participantIds = db('messages').where({ jobId: job.id }).select('senderId');
  return queryViewers(db, job)
    .whereNot({ id: senderId })
    .where((recipients) => recipients.whereNot({ role: 'admin' }).orWhereIn('id', participantIds))
    .pluck('id');
}
