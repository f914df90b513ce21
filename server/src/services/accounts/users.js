import { runAfterCommit } from '../../database/transactions.js';
import { toUser } from '../../domain/accounts/users.js';
import { mergeEdit } from '../../domain/edits.js';
import { ConflictError } from '../../domain/errors.js';
import { getLocalDate } from '../../domain/expiry.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { normalizeLine, normalizeOptionalText } from '../../domain/text.js';
import { deleteUserSessions } from '../../repositories/accounts/sessions.js';
import { selectTransporterPage } from '../../repositories/accounts/transporters.js';
import {
  getVisibleUser,
  lockRemainingAdminIds,
  lockUser,
  selectUserPage,
  updateUser,
} from '../../repositories/accounts/users.js';
import { reservePhone } from './invitations.js';

export async function listUsers({ db, clock }, user, filters) {
  assertRole(user, STAFF_ROLES);
  const { items, nextCursor } = await selectUserPage(db, user, filters);
  const currentDate = getLocalDate(clock.getCurrentTime(), user.timeZone);
  return { items: items.map((row) => toUser(row, currentDate)), nextCursor };
}

export function listTransporters({ db }, user, page) {
  assertRole(user, STAFF_ROLES);
  return selectTransporterPage(db, user, page);
}

export async function getUser({ db, clock }, user, userId) {
  assertRole(user, STAFF_ROLES);
  return toUser(await getVisibleUser(db, user, userId), getLocalDate(clock.getCurrentTime(), user.timeZone));
}

/** Admins manage everyone in the organisation; transporters manage their drivers. */
async function getManagedUser(db, user, userId) {
  assertRole(user, STAFF_ROLES);
  const managedUser = await getVisibleUser(db, user, userId);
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

function normalizeUserFields({ name, licenceNo, licenceExpiry }) {
  return { name: normalizeLine(name), licenceNo: normalizeOptionalText(licenceNo), licenceExpiry };
}

/** `original` holds the values that the editor started from. Without it, `changes` overwrite the current ones. */
export async function editUser({ db, clock }, user, userId, { original, ...changes }) {
  await db.transaction(async (transaction) => {
    await getManagedUser(transaction, user, userId);
    const current = await lockUser(transaction, userId);
    const edited = normalizeUserFields({ ...current, ...changes });
    const originalValues = Object.fromEntries(
      Object.entries(original ?? {}).filter(([field]) => field in changes),
    );
    const values = mergeEdit({ original: { ...current, ...originalValues }, edited, current });
    await updateUser(transaction, userId, normalizeUserFields(values));
  });
  return getUser({ db, clock }, user, userId);
}

export async function deactivateUser({ db, clock, eventPublisher }, user, userId) {
  await db.transaction(async (transaction) => {
    const managedUser = await getManagedUser(transaction, user, userId);
    await assertNotLastAdmin(transaction, managedUser);
    await updateUser(transaction, userId, { active: false, pushToken: null });
    await deleteUserSessions(transaction, userId);
    runAfterCommit(transaction, () => eventPublisher.disconnectUser(managedUser.id));
  });
  return getUser({ db, clock }, user, userId);
}

export async function reactivateUser({ db, clock }, user, userId) {
  await db.transaction(async (transaction) => {
    const managedUser = await getManagedUser(transaction, user, userId);
    if (managedUser.active) return;

    await reservePhone(transaction, managedUser.phone);
    await updateUser(transaction, userId, { active: true });
  });
  return getUser({ db, clock }, user, userId);
}
