/** The active users who may see `job`. */
function queryViewers(db, job) {
  return db('users')
    .where({ active: true })
    .where((viewers) =>
      viewers
        .where({ id: job.driverId })
        .orWhere({ role: 'transporter', transporterId: job.transporterId })
        .orWhere({ role: 'admin', transporterId: null, orgId: job.orgId }),
    );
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
