import { NotFoundError } from '../../domain/errors.js';
import { getOpenIssueColumn } from '../../domain/issues.js';
import { EDITABLE_JOB_FIELDS, formatJobRef } from '../../domain/jobs/fields.js';
import { isStaff } from '../../domain/roles.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserName, selectUserNameById } from '../accounts/userNames.js';
import { queryUnreadMessages } from '../messages.js';
import { buildDuplicateFlags } from '../proofs/duplicates.js';
import { buildAssignmentFields } from './assignments.js';

const JOB_FIELDS = [
  'id',
  'ref',
  'orgId',
  'transporterId',
  'driverId',
  ...EDITABLE_JOB_FIELDS,
  'loadedWeightT',
  'deliveredWeightT',
  'hasPendingProof',
  'hasRejectedProof',
  'pickupAt',
  'status',
  'statusChangedAt',
  'deliveredAt',
  'manualDeliveryNote',
  'createdAt',
  'updatedAt',
];
const STAFF_JOB_FIELDS = [
  ...JOB_FIELDS,
  'hasWeightWarning',
  'hasWeightShortfall',
  'hasWeightSurplus',
  'hasDistantStep',
  'hasEditAfterDeparture',
  'orderId',
  'statementId',
];

/** Every query for jobs on behalf of a user starts here. */
export function queryVisibleJobs(db, user) {
  return db('jobs').where(getVisibilityFilter(user, 'jobs'));
}

function selectTransporterPhone(db) {
  return db('users as staff')
    .where('staff.transporterId', db.ref('jobs.transporterId'))
    .where({ 'staff.role': 'transporter', 'staff.active': true })
    .orderBy('staff.createdAt')
    .select('staff.phone')
    .limit(1);
}

/** Selects rows in the shape of the contract's `Job`. Subqueries replace joins, which take longer to plan than to run. */
export function selectVisibleJobs(db, user) {
  const fields = isStaff(user) ? STAFF_JOB_FIELDS : JOB_FIELDS;
  return queryVisibleJobs(db, user)
    .join('users as drivers', 'drivers.id', 'jobs.driverId')
    .select(buildAssignmentFields(db))
    .select(fields.map((field) => `jobs.${field}`))
    .select(isStaff(user) ? buildDuplicateFlags(db) : [])
    .select({
      driverName: selectUserName(db, user, 'drivers'),
      driverPhone: 'drivers.phone',
      openIssue: getOpenIssueColumn(user),
      isDriverActive: 'drivers.active',
      isManuallyDelivered: db.raw('jobs.manual_delivery_at is not null'),
      manualDeliveryByName: selectUserNameById(db, user, 'jobs.manualDeliveryBy'),
      transporterName: db('transporters').whereRaw('id = jobs.transporter_id').select('name'),
      transporterPhone: selectTransporterPhone(db),
      unreadMessageCount: queryUnreadMessages(db, user, db.ref('jobs.id')).count(),
    });
}

async function getJobRow(query, jobId) {
  const job = await query.where('jobs.id', jobId).first();
  if (!job) throw new NotFoundError('Job', jobId);
  return job;
}

/** The contract's `Job`. */
export function getVisibleJob(db, user, jobId) {
  return getJobRow(selectVisibleJobs(db, user), jobId);
}

/** The plain `jobs` row, locked until the transaction ends. */
export function lockVisibleJob(transaction, user, jobId) {
  return getJobRow(queryVisibleJobs(transaction, user).forNoKeyUpdate(), jobId);
}

/** For a caller that acts for no user, or checks access itself. Returns undefined for an unknown ID. */
export function lockJob(transaction, jobId) {
  return transaction('jobs').where({ id: jobId }).forNoKeyUpdate().first();
}

export function findVisibleJobRow(db, user, jobId) {
  return queryVisibleJobs(db, user).where({ id: jobId }).first();
}

export function listVisibleJobRows(db, user, jobIds) {
  return queryVisibleJobs(db, user).whereIn('id', jobIds);
}

/** The next `count` references. Locks the organisation's row until the transaction ends, so that they are unique. */
export async function allocateJobRefs(transaction, orgId, count) {
  const [{ lastJobNumber }] = await transaction('organisations')
    .where({ id: orgId })
    .increment('lastJobNumber', count)
    .returning('lastJobNumber');
  return Array.from({ length: count }, (value, index) => formatJobRef(lastJobNumber - count + 1 + index));
}

export function insertJobs(db, jobs) {
  return db('jobs').insert(jobs).returning('*');
}

export async function updateJob(db, jobId, changes) {
  const [row] = await db('jobs').where({ id: jobId }).update(changes).returning('*');
  return row;
}
