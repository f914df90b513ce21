import { getTransporterKey, indexTransportersByKey } from '../../domain/accounts/transporters.js';
import { ConflictError } from '../../domain/errors.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { normalizeLine } from '../../domain/text.js';
import {
  deleteUnusedTransporter,
  getVisibleTransporter,
  lockTransporters,
  selectTransporterPage,
  selectVisibleTransporters,
  updateTransporter,
} from '../../repositories/accounts/transporters.js';

export function listTransporters({ db }, user, page) {
  assertRole(user, STAFF_ROLES);
  return selectTransporterPage(db, user, page);
}

export function editTransporter({ db }, user, transporterId, changes) {
  assertRole(user, ['admin']);
  return db.transaction(async (transaction) => {
    await lockTransporters(transaction, user.orgId);
    const current = await getVisibleTransporter(transaction, user, transporterId);
    const name = normalizeLine(changes.name ?? current.name);
    const otherTransporters = await selectVisibleTransporters(transaction, user).whereNot({ id: current.id });
    if (name !== current.name && indexTransportersByKey(otherTransporters).has(getTransporterKey(name))) {
      throw new ConflictError('transporter_exists', `Another transporter has name "${name}"`);
    }

    const values = { name, registrationNo: normalizeLine(changes.registrationNo ?? current.registrationNo) };
    await updateTransporter(transaction, transporterId, values);
    return { ...current, ...values };
  });
}

export async function deleteTransporter({ db }, user, transporterId) {
  assertRole(user, ['admin']);
  await db.transaction(async (transaction) => {
    await lockTransporters(transaction, user.orgId);
    await getVisibleTransporter(transaction, user, transporterId);
    await deleteUnusedTransporter(transaction, transporterId);
  });
}
