import { CODE_TABLES } from './signInCodes.js';

// One character, so that a redacted value never exceeds its column's length limit.
const REDACTED_TEXT = '…';

// The free-text columns that outlive their author.
const AUTHORED_TEXT_COLUMNS = [
  { table: 'messages', column: 'text', authorColumn: 'senderId' },
  { table: 'issues', column: 'text', authorColumn: 'createdBy' },
  { table: 'issues', column: 'resolutionNote', authorColumn: 'resolvedBy' },
  { table: 'statusEvents', column: 'note', authorColumn: 'byUserId' },
  { table: 'proofs', column: 'note', authorColumn: 'uploadedBy' },
  { table: 'proofs', column: 'rejectReason', authorColumn: 'reviewedBy' },
  { table: 'proofs', column: 'receivedBy', authorColumn: 'uploadedBy' },
  { table: 'jobAssignments', column: 'declineReason', authorColumn: 'driverId' },
  { table: 'jobs', column: 'manualDeliveryNote', authorColumn: 'manualDeliveryBy' },
  { table: 'documents', column: 'title', authorColumn: 'uploadedBy' },
  { table: 'statements', column: 'voidReason', authorColumn: 'voidedBy' },
];

const SITE_COLUMNS = [
  { table: 'jobs', column: 'loading' },
  { table: 'jobs', column: 'offloading' },
  { table: 'sites', column: 'site' },
  { table: 'orders', column: 'loading' },
  { table: 'orders', column: 'offloading' },
];
const REDACTED_SITE_SQL = `:column: || jsonb_build_object(
  'contactPhone', nullif(:column: ->> 'contactPhone', :phone),
  'contactRole', regexp_replace(:column: ->> 'contactRole', :identityPattern, :redactedText, 'gi'),
  'instructions', regexp_replace(:column: ->> 'instructions', :identityPattern, :redactedText, 'gi')
)`;

const REDACTED_CHANGE_SQL =
  "to_jsonb(regexp_replace(:column: #>> '{}', :identityPattern, :redactedText, 'gi'))";

function queryUsersDueForDeletion(db, deletionThreshold) {
  return db('users').where('deletionRequestedAt', '<=', deletionThreshold).whereNull('deletedAt');
}

export function listUserIdsDueForDeletion(db, deletionThreshold) {
  return queryUsersDueForDeletion(db, deletionThreshold).pluck('id');
}

/**
 * Returns undefined when the request was withdrawn or carried out meanwhile. `for update` also waits for the
 * transactions that are inserting rows which reference the user.
 */
export function lockUserDueForDeletion(transaction, userId, deletionThreshold) {
  return queryUsersDueForDeletion(transaction, deletionThreshold).where({ id: userId }).forUpdate().first();
}

/** A company document has no job, so its notifications are found by their target. */
async function deleteQuotingNotifications(transaction, rows, identityPattern) {
  await transaction('notifications')
    .whereRaw("(job_id = any(:jobIds) or target ->> 'id' = any(:rowIds))", {
      jobIds: rows.map((row) => row.jobId ?? row.id),
      rowIds: rows.map((row) => row.id),
    })
    .whereRaw('parameters::text ~* ?', [identityPattern])
    .delete();
}

/** Replaces the matches of `identityPattern` in the text that the user typed, and deletes notifications that quote it. */
export async function redactAuthoredText(transaction, userId, identityPattern) {
  for (const { table, column, authorColumn } of AUTHORED_TEXT_COLUMNS) {
    const redactedText = transaction.raw("regexp_replace(??, ?, ?, 'gi')", [
      column,
      identityPattern,
      REDACTED_TEXT,
    ]);
    const rows = await transaction(table)
      .where(authorColumn, userId)
      .where(column, '~*', identityPattern)
      .update(column, redactedText)
      .returning('*');
    if (rows.length > 0) await deleteQuotingNotifications(transaction, rows, identityPattern);
  }
}

/** A site records no author, so this covers all sites of the user's organisation. */
export async function redactSiteContacts(transaction, { orgId, phone }, identityPattern) {
  for (const { table, column } of SITE_COLUMNS) {
    const bindings = { column, phone, identityPattern, redactedText: REDACTED_TEXT };
    await transaction(table)
      .where({ orgId })
      .whereRaw('??::text ~* ?', [column, identityPattern])
      .update(column, transaction.raw(REDACTED_SITE_SQL, bindings));
  }
  for (const column of ['oldValue', 'newValue']) {
    const bindings = { column, identityPattern, redactedText: REDACTED_TEXT };
    await transaction('jobChanges')
      .whereIn('jobId', transaction('jobs').where({ orgId }).select('id'))
      .whereRaw("jsonb_typeof(:column:) = 'string' and :column: #>> '{}' ~* :identityPattern", bindings)
      .update(column, transaction.raw(REDACTED_CHANGE_SQL, bindings));
  }
}

export async function anonymizeMessages(transaction, userId) {
  await transaction('messages').where({ senderId: userId }).update({ senderId: null });
}

/** Deletes the user's own notifications and those that name the user. */
export async function deleteUserNotifications(transaction, userId) {
  await transaction('notifications').where({ userId }).orWhere({ subjectUserId: userId }).delete();
}

/** A pending invitation stays: it is for a new account with the same phone. */
export async function deletePhoneRecords(transaction, phones) {
  await transaction('invitations').whereIn('phone', phones).whereNot({ status: 'pending' }).delete();
  for (const table of CODE_TABLES) await transaction(table).whereIn('phone', phones).delete();
}

export function lockOpenJobs(transaction, driverId) {
  return transaction('jobs')
    .where({ driverId })
    .whereNot({ segment: 'completed' })
    .orderBy('id')
    .forNoKeyUpdate();
}
