import { selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';
import { isStaff } from '../../domain/roles.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { buildSearchFilter, selectSearchKey } from '../search.js';

const DOCUMENT_FIELDS = [
  'id',
  'scope',
  'jobId',
  'transporterId',
  'driverId',
  'title',
  'type',
  'objectKey',
  'expiresOn',
  'vehicleReg',
  'sortKey',
  'uploadedBy',
  'managingTransporterId',
  'createdAt',
];
const FILTER_FIELDS = ['scope', 'jobId', 'transporterId', 'driverId'];
const SEARCHED_COLUMNS = [
  'documents.searchText',
  'documents.vehicleKey',
  'transporters.nameKey',
  'drivers.nameKey',
];
const EXPIRY_SORT = { table: 'documents', field: 'sortKey', direction: 'asc', type: 'text' };
const NEWEST_FIRST_SORT = { table: 'documents', field: 'createdAt', direction: 'desc' };

/** Every query for documents on behalf of a user starts here. */
export function queryVisibleDocuments(db, user) {
  const query = db('documents').where('documents.orgId', user.orgId);
  if (isStaff(user)) {
    return query.where(getVisibilityFilter(user, 'documents', { transporterId: 'managingTransporterId' }));
  }

  // Within an `or`, PostgreSQL uses an index for `= any(array(...))` but not for `in (...)`.
  return query.where('documents.managingTransporterId', user.transporterId).where((owners) =>
    owners
      .where('documents.transporterId', user.transporterId)
      .orWhere(getVisibilityFilter(user, 'documents'))
      .orWhereRaw('documents.job_id = any(array ?)', [queryVisibleJobs(db, user).select('jobs.id')]),
  );
}

/** Selects the rows that `toDocument` takes. */
function selectVisibleDocuments(db, user) {
  return queryVisibleDocuments(db, user)
    .join('media', 'media.objectKey', 'documents.objectKey')
    .leftJoin('jobs', 'jobs.id', 'documents.jobId')
    .leftJoin('transporters', 'transporters.id', 'documents.transporterId')
    .leftJoin('users as drivers', 'drivers.id', 'documents.driverId')
    .select(DOCUMENT_FIELDS.map((field) => `documents.${field}`))
    .select('media.mime', 'media.sizeBytes')
    .select({
      jobRef: 'jobs.ref',
      // A transporter does not follow the progress of a job that it has lost.
      jobStatus: queryVisibleJobs(db, user).where('jobs.id', db.ref('documents.jobId')).select('jobs.status'),
      transporterName: 'transporters.name',
      driverName: 'drivers.name',
    });
}

export function selectDocumentPage(db, user, criteria) {
  const searchedKeys = [
    ...SEARCHED_COLUMNS.map((column) => db.ref(column)),
    selectSearchKey(db, db.ref('jobs.ref')),
  ];
  const query = selectVisibleDocuments(db, user).where(
    buildSearchFilter(db, criteria.query ?? '', searchedKeys),
  );
  for (const field of FILTER_FIELDS) {
    if (criteria[field]) query.where(`documents.${field}`, criteria[field]);
  }
  if (criteria.vehicleReg) query.where('documents.vehicleKey', selectSearchKey(db, criteria.vehicleReg));
  if (criteria.excludeCompletedJobs) query.whereRaw("jobs.segment is distinct from 'completed'");
  const sort = ['company', 'driver'].includes(criteria.scope) ? EXPIRY_SORT : NEWEST_FIRST_SORT;
  return selectPage(query, sort, criteria);
}

export function findVisibleDocument(db, user, documentId) {
  return selectVisibleDocuments(db, user).where('documents.id', documentId).first();
}

export async function getVisibleDocument(db, user, documentId) {
  const document = await findVisibleDocument(db, user, documentId);
  if (!document) throw new NotFoundError('Document', documentId);
  return document;
}

export async function insertDocument(db, document) {
  await db('documents').insert(document);
}

export async function updateDocument(db, documentId, changes) {
  await db('documents').where({ id: documentId }).update(changes);
}

/** The documents that admins added follow the job to its new transporter. The others stay with their own. */
export async function transferAdminDocuments(transaction, job) {
  await transaction('documents')
    .where({ jobId: job.id })
    .whereIn('uploadedBy', transaction('users').where({ orgId: job.orgId, role: 'admin' }).select('id'))
    .update({ managingTransporterId: job.transporterId });
}

/** Returns the `objectKey` of each deleted document. */
export async function deleteDocuments(db, filter) {
  const rows = await db('documents').where(filter).delete().returning('objectKey');
  return rows.map((row) => row.objectKey);
}
