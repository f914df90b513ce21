import { runAfterCommit } from '../../database/transactions.js';
import { normalizeLicenceNo, toUser } from '../../domain/accounts/users.js';
import { mergeEdit } from '../../domain/edits.js';
import { ConflictError, ForbiddenError } from '../../domain/errors.js';
import { getLocalDate } from '../../domain/expiry.js';
import { normalizeMobilePhone } from '../../domain/phoneNumbers.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { normalizeLine } from '../../domain/text.js';
import { deleteUserSessions } from '../../repositories/accounts/sessions.js';
import { deleteStaffCodes } from '../../repositories/accounts/signInCodes.js';
import {
  getVisibleUser,
  lockRemainingAdminIds,
  lockUser,
  selectUserPage,
  updateUser,
} from '../../repositories/accounts/users.js';
import { notifyAboutAccount } from './notifications.js';
import { reservePhone } from './phones.js';

export async function listUsers({ db, clock }, user, filters) {
  assertRole(user, STAFF_ROLES);
  const { items, nextCursor } = await selectUserPage(db, user, filters);
  const currentDate = getLocalDate(clock.getCurrentTime(), user.timeZone);
  return { items: items.map((row) => toUser(row, currentDate)), nextCursor };
}

export async function getUser({ db, clock }, user, userId) {
  assertRole(user, STAFF_ROLES);
  return toUser(await getVisibleUser(db, user, userId), getLocalDate(clock.getCurrentTime(), user.timeZone));
}

/** Admins manage everyone in the organisation; transporters manage their drivers. */
export async function getManagedUser(db, user, userId) {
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

function normalizeUserFields({ name, phone, licenceNo, licenceExpiry }) {
  return { name: normalizeLine(name), phone, licenceNo: normalizeLicenceNo(licenceNo), licenceExpiry };
}

async function endUserSessions({ eventPublisher }, transaction, userId) {
  await updateUser(transaction, userId, { pushToken: null });
  await deleteStaffCodes(transaction, userId);
  await deleteUserSessions(transaction, userId);
  runAfterCommit(transaction, () => eventPublisher.disconnectUser(userId));
}

/** The caller stores `phone`. */
async function preparePhoneChange(dependencies, transaction, { staffUser, driver, phone }) {
  if (driver.role !== 'driver') throw new ForbiddenError(`Cannot change phone for role "${driver.role}"`);

  await reservePhone(transaction, phone, dependencies.clock.getCurrentTime());
  await updateUser(transaction, driver.id, {
    previousPhones: [...new Set([...driver.previousPhones, driver.phone])],
  });
  await endUserSessions(dependencies, transaction, driver.id);
  await notifyAboutAccount(dependencies, transaction, driver.id, { template: 'phoneChanged', staffUser });
}

/** `original` holds the values that the editor started from. Without it, `input` overwrites the current ones. */
export async function editUser(dependencies, user, userId, { original, ...input }) {
  const changes =
    'phone' in input ? { ...input, phone: normalizeMobilePhone(input.phone, user.country) } : input;

  await dependencies.db.transaction(async (transaction) => {
    await getManagedUser(transaction, user, userId);
    const current = await lockUser(transaction, userId);
    const edited = normalizeUserFields({ ...current, ...changes });
    const originalValues = Object.fromEntries(
      Object.entries(original ?? {}).filter(([field]) => field in changes),
    );
    const values = mergeEdit({ original: { ...current, ...originalValues }, edited, current });
    if (values.phone !== current.phone) {
      await preparePhoneChange(dependencies, transaction, {
        staffUser: user,
        driver: current,
        phone: values.phone,
      });
    }
    await updateUser(transaction, userId, normalizeUserFields(values));
  });
  return getUser(dependencies, user, userId);
}

export async function deactivateUser({ db, clock, eventPublisher }, user, userId) {
  await db.transaction(async (transaction) => {
    const managedUser = await getManagedUser(transaction, user, userId);
    await assertNotLastAdmin(transaction, managedUser);
    await updateUser(transaction, userId, { active: false });
    await endUserSessions({ eventPublisher }, transaction, managedUser.id);
  });
  return getUser({ db, clock }, user, userId);
}

export async function reactivateUser({ db, clock }, user, userId) {
  await db.transaction(async (transaction) => {
    await getManagedUser(transaction, user, userId);
    const { active, phone } = await lockUser(transaction, userId);
    if (active) return;

    await reservePhone(transaction, phone, clock.getCurrentTime());
    await updateUser(transaction, userId, { active: true });
  });
  return getUser({ db, clock }, user, userId);
}
