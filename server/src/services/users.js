import { ConflictError } from '../domain/errors.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { normalizeLine, normalizeOptionalText } from '../domain/text.js';
import { deleteUserSessions } from '../repositories/sessions.js';
import { selectTransporterPage } from '../repositories/transporters.js';
import { getVisibleUser, lockRemainingAdminIds, selectUserPage, updateUser } from '../repositories/users.js';
import { reservePhone } from './invitations.js';

export function listUsers({ db }, user, filters) {
  assertRole(user, STAFF_ROLES);
  return selectUserPage(db, user, filters);
}

export function listTransporters({ db }, user, page) {
  assertRole(user, STAFF_ROLES);
  return selectTransporterPage(db, user, page);
}

export function getUser({ db }, user, userId) {
  assertRole(user, STAFF_ROLES);
  return getVisibleUser(db, user, userId);
}

/** Admins manage everyone in the organisation; transporters manage their drivers. */
async function getManagedUser(db, user, userId) {
  const managedUser = await getUser({ db }, user, userId);
  if (managedUser.role !== 'driver') assertRole(user, ['admin']);
  return managedUser;
}

export async function assertNotLastAdmin(transaction, { id, orgId, role }) {
  if (role !== 'admin') return;
  const adminIds = await lockRemainingAdminIds(transaction, orgId);
  if (adminIds.every((adminId) => adminId === id)) {
    throw new ConflictError('last_admin', `User "${id}" is the organisation's last active admin`);
  }
}

export async function editUser({ db }, user, userId, changes) {
  const { name, licenceNo, licenceExpiry } = { ...(await getManagedUser(db, user, userId)), ...changes };
  await updateUser(db, userId, {
    name: normalizeLine(name),
    licenceNo: normalizeOptionalText(licenceNo),
    licenceExpiry,
  });
  return getVisibleUser(db, user, userId);
}

export async function deactivateUser({ db, eventPublisher }, user, userId) {
  const deactivatedUser = await db.transaction(async (transaction) => {
    await assertNotLastAdmin(transaction, await getManagedUser(transaction, user, userId));
    await updateUser(transaction, userId, { active: false, pushToken: null });
    await deleteUserSessions(transaction, userId);
    return getVisibleUser(transaction, user, userId);
  });

  eventPublisher.disconnectUser(deactivatedUser.id);
  return deactivatedUser;
}

export function reactivateUser({ db }, user, userId) {
  return db.transaction(async (transaction) => {
    const managedUser = await getManagedUser(transaction, user, userId);
    if (managedUser.active) return managedUser;

    await reservePhone(transaction, managedUser.phone);
    await updateUser(transaction, userId, { active: true });
    return getVisibleUser(transaction, user, userId);
  });
}
