import { selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserName } from '../accounts/userNames.js';
import { queryDuplicateProofs } from './duplicates.js';
import { selectProofs } from './proofs.js';

const OLDEST_FIRST_SORT = { table: 'proofs', field: 'createdAt', direction: 'asc' };
const MAX_PENDING_COUNT = 10_000;

function selectProofDetails(db, user) {
  const visibleDuplicateRef = queryDuplicateProofs(db)
    .join('jobs as duplicateJobs', 'duplicateJobs.id', 'duplicates.jobId')
    .where(getVisibilityFilter(user, 'duplicateJobs'))
    .min('duplicateJobs.ref');
  return selectProofs(db, user)
    .join('jobs', 'jobs.id', 'proofs.jobId')
    .join('users as drivers', 'drivers.id', 'jobs.driverId')
    .where(getVisibilityFilter(user, 'jobs'))
    .select('jobs.vehicleReg', 'jobs.plannedWeightT', 'jobs.loadedWeightT', 'jobs.loading', 'jobs.offloading')
    .select({
      jobRef: 'jobs.ref',
      driverName: selectUserName(db, user, 'drivers'),
      hasDuplicateFile: db.raw('exists ?', [queryDuplicateProofs(db)]),
      duplicateJobRef: visibleDuplicateRef,
    });
}

function filterPendingProofs(query, orgId) {
  query.where({ 'proofs.orgId': orgId, 'proofs.review': 'pending' });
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
