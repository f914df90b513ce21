import { selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';
import { getPhoneSearchDigits } from '../../domain/phoneNumbers.js';
import { normalizeLine } from '../../domain/text.js';
import { getVisibilityFilter } from '../../domain/visibility.js';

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
];

/** A LIKE pattern that matches `text` literally, anywhere in a value. */
function toSubstringPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function buildDriverPickerFields(db) {
  const queryDriverJobs = () => db('jobs').where('jobs.driverId', db.ref('users.id'));
  const selectFromLastAssignment = (column) =>
    db('jobAssignments')
      .where('driverId', db.ref('users.id'))
      .whereNotNull('vehicleReg')
      .orderBy('startedAt', 'desc')
      .select(column)
      .limit(1);
  return {
    isOnJob: db.raw('exists ?', [queryDriverJobs().where('jobs.segment', 'in_progress')]),
    lastVehicleReg: selectFromLastAssignment('vehicleReg'),
    lastTrailerReg: selectFromLastAssignment('trailerReg'),
  };
}

/** Selects the rows that `toUser` takes. */
function selectUsers(db) {
  const openJobCount = db('jobs')
    .where('jobs.driverId', db.ref('users.id'))
    .whereNot('jobs.segment', 'completed')
    .count();
  const documentExpiryDates = db.raw(
    'array(select expires_on::text from documents where driver_id = users.id)',
  );
  return db('users')
    .leftJoin('transporters', 'transporters.id', 'users.transporterId')
    .select(USER_FIELDS.map((field) => `users.${field}`))
    .select(buildDriverPickerFields(db))
    .select({ transporterName: 'transporters.name', openJobCount, documentExpiryDates });
}

/** Limits a query on `table`, which has `name` and `phone` columns, to the rows that match `searchText`. */
export function filterByNameOrPhone(query, table, searchText) {
  if (!searchText) return;
  const phoneDigits = getPhoneSearchDigits(searchText);
  if (phoneDigits) query.whereLike(`${table}.phone`, toSubstringPattern(phoneDigits));
  else query.whereILike(`${table}.name`, toSubstringPattern(normalizeLine(searchText)));
}

/** A user's own record, with the fields that only they may read. */
export function findProfile(db, userId) {
  return selectUsers(db)
    .join('organisations', 'organisations.id', 'users.orgId')
    .select('users.pushToken', 'organisations.country', 'organisations.timeZone')
    .select({ organisationName: 'organisations.name' })
    .where('users.id', userId)
    .first();
}

export function findActiveUserByPhone(db, phone) {
  return db('users').where({ phone, active: true }).first();
}

export function findVisibleUserByPhone(db, staffUser, phone) {
  return db('users').where(getVisibilityFilter(staffUser, 'users')).where({ phone }).first();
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

export function selectUserPage(db, staffUser, { role, active, transporterId, query: searchText, ...page }) {
  const query = selectUsers(db)
    .where(getVisibilityFilter(staffUser, 'users'))
    .whereNull('users.deletedAt')
    .modify(filterByNameOrPhone, 'users', searchText);
  if (role) query.where('users.role', role);
  if (active !== undefined) query.where('users.active', active);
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
