// A notice is about a row of `documents`, or about the licence in a row of `users`.
const EXPIRY_COLUMN_BY_TABLE = { documents: 'documents.expiresOn', users: 'users.licenceExpiry' };

/** The rows that expire within the period and have had neither its notice nor a later one for that date. */
function queryDueRows(db, table, { orgId, firstDate, lastDate, thresholdDays }) {
  const expiryColumn = EXPIRY_COLUMN_BY_TABLE[table];
  return db(table)
    .where(`${table}.orgId`, orgId)
    .whereBetween(expiryColumn, [firstDate, lastDate])
    .where((lastNotice) =>
      lastNotice
        .whereRaw('?? is distinct from ??', [`${table}.notifiedExpiresOn`, expiryColumn])
        .orWhere(`${table}.notifiedThresholdDays`, '>', thresholdDays),
    );
}

/**
 * Omits completed jobs, jobs that another transporter has now, and deactivated drivers. `driverId` is null for a
 * company document, and `adminId` is the admin who added the document, if one did.
 */
export function listDueDocuments(db, period) {
  return queryDueRows(db, 'documents', period)
    .leftJoin('jobs', 'jobs.id', 'documents.jobId')
    .leftJoin('transporters', 'transporters.id', 'documents.transporterId')
    .leftJoin('users as drivers', 'drivers.id', 'documents.driverId')
    .join('users as uploaders', 'uploaders.id', 'documents.uploadedBy')
    .whereRaw("jobs.segment is distinct from 'completed' and drivers.active is not false")
    .whereRaw('(jobs.transporter_id = documents.managing_transporter_id) is not false')
    .select('documents.id', 'documents.jobId', 'documents.title', 'documents.expiresOn')
    .select({
      subjectUserId: 'documents.driverId',
      driverId: db.raw('coalesce(drivers.id, jobs.driver_id)'),
      transporterId: db.raw('coalesce(drivers.transporter_id, jobs.transporter_id, transporters.id)'),
      ownerName: db.raw('coalesce(drivers.name, jobs.ref, documents.vehicle_reg, transporters.name)'),
      adminId: db.raw("case when uploaders.role = 'admin' and uploaders.active then uploaders.id end"),
    });
}

export function listDueLicences(db, period) {
  return queryDueRows(db, 'users', period)
    .where({ role: 'driver', active: true })
    .select('id', 'transporterId')
    .select({ subjectUserId: 'id', driverId: 'id', ownerName: 'name', expiresOn: 'licenceExpiry' });
}

/** @returns {Promise<boolean>} True for exactly one caller, and only while the row's expiry date is unchanged. */
export async function claimExpiryNotice(transaction, table, { id, expiresOn }, period) {
  const rowCount = await queryDueRows(transaction, table, period)
    .where({ id, [EXPIRY_COLUMN_BY_TABLE[table]]: expiresOn })
    .update({ notifiedExpiresOn: expiresOn, notifiedThresholdDays: period.thresholdDays });
  return rowCount === 1;
}

export async function deleteExpiryNotices(db, documentId) {
  await db('notifications')
    .where({ kind: 'doc_expiring' })
    .whereRaw("target ->> 'id' = ?", [documentId])
    .delete();
}
