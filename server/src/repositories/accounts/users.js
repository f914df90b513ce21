import { selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';
import { listWordKeys } from '../../domain/text.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { buildSearchFilter, selectSearchKey } from '../search.js';

const USER_FIELDS = [
  'id',
  'orgId',
  'transporterId',
  'role',
  'name',
  'phone',
  'language',
  'licenceNo',
  'licenceExpiry',
  'active',
  'deletionRequestedAt',
  'lastCodeIssuedAt',
];
// A registration has a digit or a space after at most three letters.
const REGISTRATION_PART_PATTERN = /\d|^[a-z]{1,3}$/;

function queryDriverJobs(db) {
  return db('jobs').where('jobs.driverId', db.ref('users.id'));
}

/** The vehicle of the driver's last assignment, or else the one that they were invited with. */
function selectLastRegistration(db, assignmentColumn, userColumn) {
  const lastAssignment = db('jobAssignments')
    .where('driverId', db.ref('users.id'))
    .whereNotNull('vehicleReg')
    .orderBy('startedAt', 'desc')
    .select(db.raw("coalesce(??, '')", [assignmentColumn]))
    .limit(1);
  return db.raw("nullif(coalesce(?, ??), '')", [lastAssignment, userColumn]);
}

function buildDriverPickerFields(db) {
  return {
    isOnJob: db.raw('exists ?', [queryDriverJobs(db).where('jobs.segment', 'in_progress')]),
    lastVehicleReg: selectLastRegistration(db, 'vehicleReg', 'users.firstVehicleReg'),
    lastTrailerReg: selectLastRegistration(db, 'trailerReg', 'users.firstTrailerReg'),
  };
}

/** A subquery for the open jobs of the outer query's `users` row. */
export function queryOpenDriverJobs(db) {
  return queryDriverJobs(db).whereNot('jobs.segment', 'completed');
}

/** Selects the rows that `toUser` takes. */
function selectUsers(db) {
  const openJobCount = queryOpenDriverJobs(db).count();
  const lastCodeIssuerName = db('users as issuers')
    .where('issuers.id', db.ref('users.lastCodeIssuedBy'))
    .select('issuers.name');
  const documentExpiryDates = db.raw(
    'array(select expires_on::text from documents where driver_id = users.id)',
  );
  return db('users')
    .leftJoin('transporters', 'transporters.id', 'users.transporterId')
    .select(USER_FIELDS.map((field) => `users.${field}`))
    .select(buildDriverPickerFields(db))
    .select({ transporterName: 'transporters.name', openJobCount, documentExpiryDates, lastCodeIssuerName });
}

/** Registrations cost a lookup for each user, so they are searched only when a word can be part of one. */
function listSearchedKeys(db, searchText) {
  const keys = [db.ref('users.nameKey'), db.ref('transporters.nameKey')];
  if (!listWordKeys(searchText).some((key) => REGISTRATION_PART_PATTERN.test(key))) return keys;

  const { lastVehicleReg, lastTrailerReg } = buildDriverPickerFields(db);
  return [...keys, selectSearchKey(db, lastVehicleReg), selectSearchKey(db, lastTrailerReg)];
}

/** A user's own record, with the fields that only they may read. */
export function findProfile(db, userId) {
  const lastDeletionAt = db('users as colleagues')
    .where('colleagues.orgId', db.ref('users.orgId'))
    .whereNotNull('colleagues.deletedAt')
    .max('colleagues.deletedAt');
  return selectUsers(db)
    .join('organisations', 'organisations.id', 'users.orgId')
    .select('users.pushToken', 'organisations.country', 'organisations.timeZone')
    .select({ organisationName: 'organisations.name', lastDeletionAt })
    .where('users.id', userId)
    .first();
}

export function findActiveUserByPhone(db, phone) {
  return db('users').where({ phone, active: true }).first();
}

export function lockActiveUserByPhone(transaction, phone) {
  return findActiveUserByPhone(transaction, phone).forNoKeyUpdate();
}

export function findVisibleUser(db, staffUser, userId) {
  return selectUsers(db)
    .where(getVisibilityFilter(staffUser, 'users'))
    .where({ 'users.id': userId, 'users.deletedAt': null })
    .first();
}

export async function getVisibleUser(db, staffUser, userId) {
  const user = await findVisibleUser(db, staffUser, userId);
  if (!user) throw new NotFoundError('User', userId);
  return user;
}

export function selectUserPage(db, staffUser, criteria) {
  const { role, active, isFree, transporterId, query: searchText = '', ...page } = criteria;
  const query = selectUsers(db)
    .where(getVisibilityFilter(staffUser, 'users'))
    .whereNull('users.deletedAt')
    .where(buildSearchFilter(db, searchText, listSearchedKeys(db, searchText), 'users.phone'));
  if (role) query.where('users.role', role);
  if (active !== undefined) query.where('users.active', active);
  if (isFree) query.whereNotExists(queryOpenDriverJobs(db));
  if (transporterId) query.where('users.transporterId', transporterId);
  return selectPage(query, { table: 'users', field: 'name', direction: 'asc', type: 'text' }, page);
}

/** The IDs of a transporter's active users with `role`. */
export function listTransporterUserIds(db, transporterId, role) {
  return db('users').where({ transporterId, role, active: true }).pluck('id');
}

export function lockUser(transaction, userId) {
  return transaction('users').where({ id: userId }).forNoKeyUpdate().first();
}

/** Locks the admins who are active and have not requested deletion, so that two cannot remove each other. */
export async function lockRemainingAdminIds(transaction, orgId) {
  const admins = await transaction('users')
    .where({ orgId, role: 'admin', active: true, deletionRequestedAt: null })
    .orderBy('id')
    .forNoKeyUpdate()
    .select('id');
  return admins.map((admin) => admin.id);
}

export async function insertUser(db, user) {
  const [row] = await db('users').insert(user).returning('*');
  return row;
}

/** Skips a deleted user, so that an edit which is concurrent with the deletion restores nothing. */
export async function updateUser(db, userId, changes) {
  await db('users').where({ id: userId, deletedAt: null }).update(changes);
}
