import { selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';
import { isStaff } from '../../domain/roles.js';
import { getRecordFilter, getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserNameById } from '../accounts/userNames.js';
import { queryDuplicateFiles, queryDuplicateTickets } from './duplicates.js';
import { getIsCountedSql, selectVisibleProofs } from './proofs.js';

const OLDEST_FIRST_SORT = { table: 'proofs', field: 'createdAt', direction: 'asc' };
const MAX_PENDING_COUNT = 10_000;
const MAX_PUBLISHED_DUPLICATE_COUNT = 20;

/** The job's other proofs of the same type, as a JSON array in order of arrival. */
function selectRelatedProofs(db, user) {
  const itemSql = `json_build_object(
    'id', related.id, 'objectKey', related.object_key, 'mime', related_media.mime, 'weightT', related.weight_t,
    'ticketNo', related.ticket_no, 'review', related.review, 'createdAt', related.created_at,
    'isCounted', ${getIsCountedSql('related')}
  )`;
  return db('proofs as related')
    .join('media as relatedMedia', 'relatedMedia.objectKey', 'related.objectKey')
    .whereRaw('related.job_id = proofs.job_id and related.type = proofs.type and related.id <> proofs.id')
    .where(getRecordFilter(user, 'related'))
    .select(db.raw(`coalesce(json_agg(${itemSql} order by related.sequence_number), '[]')`));
}

function selectVisibleDuplicate(duplicatesQuery, user, column) {
  return duplicatesQuery
    .where({ ...getVisibilityFilter(user, 'duplicateJobs'), ...getRecordFilter(user, 'duplicates') })
    .orderBy('duplicates.createdAt')
    .select(`duplicateJobs.${column}`)
    .limit(1);
}

function selectProofDetails(db, user) {
  return selectVisibleProofs(db, user)
    .join('jobAssignments as assignments', 'assignments.id', 'proofs.assignmentId')
    .select(
      'assignments.vehicleReg',
      'jobs.plannedWeightT',
      'jobs.loadedWeightT',
      'jobs.loading',
      'jobs.offloading',
    )
    .select({
      jobRef: 'jobs.ref',
      driverName: selectUserNameById(db, user, 'assignments.driverId'),
      jobDriverName: selectUserNameById(db, user, 'jobs.driverId'),
      relatedProofs: selectRelatedProofs(db, user),
    })
    .select(isStaff(user) ? buildDuplicateFields(db, user) : []);
}

function buildDuplicateFields(db, user) {
  return {
    hasDuplicateFile: db.raw('exists ?', [queryDuplicateFiles(db)]),
    duplicateJobRef: selectVisibleDuplicate(queryDuplicateFiles(db), user, 'ref'),
    hasDuplicateTicket: db.raw('exists ?', [queryDuplicateTickets(db)]),
    duplicateTicketJobId: selectVisibleDuplicate(queryDuplicateTickets(db), user, 'id'),
    duplicateTicketJobRef: selectVisibleDuplicate(queryDuplicateTickets(db), user, 'ref'),
  };
}

/** The other jobs that the proof's ticket number currently flags. */
export function listDuplicateTicketJobs(db, proofId) {
  const duplicateJobs = queryDuplicateTickets(db)
    .select('duplicateJobs.*')
    .limit(MAX_PUBLISHED_DUPLICATE_COUNT);
  return db('proofs')
    .join('jobs', 'jobs.id', 'proofs.jobId')
    .joinRaw('cross join lateral ? as flagged_jobs', [duplicateJobs])
    .where('proofs.id', proofId)
    .select('flaggedJobs.*');
}

function filterPendingProofs(query, orgId) {
  query.where({ 'proofs.orgId': orgId, 'proofs.review': 'pending', 'proofs.isAfterStatement': false });
}

export async function getVisibleProofDetail(db, user, proofId) {
  const proof = await selectProofDetails(db, user).where('proofs.id', proofId).first();
  if (!proof) throw new NotFoundError('Proof', proofId);
  return proof;
}

export function selectPendingProofPage(db, admin, page) {
  return selectPage(
    selectProofDetails(db, admin).modify(filterPendingProofs, admin.orgId),
    OLDEST_FIRST_SORT,
    page,
  );
}

/** Counts up to MAX_PENDING_COUNT. */
export async function countPendingProofs(db, orgId) {
  const pendingProofs = db('proofs').modify(filterPendingProofs, orgId).select('id').limit(MAX_PENDING_COUNT);
  const { count } = await db.from(pendingProofs.as('pending')).count().first();
  return count;
}
