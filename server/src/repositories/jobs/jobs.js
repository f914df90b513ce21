import { NotFoundError } from '../../domain/errors.js';
import { EDITABLE_JOB_FIELDS } from '../../domain/jobs/fields.js';
import { isStaff } from '../../domain/roles.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { selectUserName } from '../accounts/userNames.js';
import { queryUnreadMessages } from '../messages.js';
import { selectDuplicateFileFlag } from '../proofs/duplicates.js';

const JOB_FIELDS = [
  'id',
  'ref',
  'orgId',
  'transporterId',
  'driverId',
  ...EDITABLE_JOB_FIELDS,
  'loadedWeightT',
  'deliveredWeightT',
  'hasRejectedProof',
  'openIssue',
  'pickupAt',
  'status',
  'statusChangedAt',
  'createdAt',
  'updatedAt',
];
const STAFF_JOB_FIELDS = [...JOB_FIELDS, 'hasWeightWarning', 'hasWeightShortfall'];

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

/** Selects rows in the shape of the contract's `Job`. */
export function selectVisibleJobs(db, user) {
  const fields = isStaff(user) ? STAFF_JOB_FIELDS : JOB_FIELDS;
  return queryVisibleJobs(db, user)
    .join('users as drivers', 'drivers.id', 'jobs.driverId')
    .join('transporters', 'transporters.id', 'jobs.transporterId')
    .select(fields.map((field) => `jobs.${field}`))
    .select(isStaff(user) ? { hasDuplicateFile: selectDuplicateFileFlag(db) } : [])
    .select({
      driverName: selectUserName(db, user, 'drivers'),
      driverPhone: 'drivers.phone',
      transporterName: 'transporters.name',
      transporterPhone: selectTransporterPhone(db),
      unreadMessageCount: queryUnreadMessages(db, user.id, db.ref('jobs.id')).count(),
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

export function findVisibleJobRow(db, user, jobId) {
  return queryVisibleJobs(db, user).where({ id: jobId }).first();
}

/** The fields that decide who may see each job. */
export function selectJobScopes(db, jobIds) {
  return db('jobs').whereRaw('id = any(?)', [jobIds]).select('id', 'orgId', 'transporterId', 'driverId');
}

export async function insertJob(db, job) {
  const [row] = await db('jobs').insert(job).returning('*');
  return row;
}

export async function updateJob(db, jobId, changes) {
  const [row] = await db('jobs').where({ id: jobId }).update(changes).returning('*');
  return row;
}
