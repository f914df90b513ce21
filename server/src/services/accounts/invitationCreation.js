import { randomUUID } from 'node:crypto';
import { findPhoneHolder, findUserToReactivate, toInvitation } from '../../domain/accounts/invitations.js';
import { getTransporterKey, indexTransportersByKey } from '../../domain/accounts/transporters.js';
import { normalizeLicenceNo } from '../../domain/accounts/users.js';
import { ConflictError, NotFoundError, ValidationError } from '../../domain/errors.js';
import { normalizeMobilePhone } from '../../domain/phoneNumbers.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { normalizeLine, normalizeRegistration, toSearchKey } from '../../domain/text.js';
import {
  insertInvitations,
  listVisibleInvitations,
  revokePendingInvitations,
} from '../../repositories/accounts/invitations.js';
import { lockPhones, selectPhoneAccounts } from '../../repositories/accounts/phones.js';
import {
  insertTransporters,
  lockTransporters,
  selectVisibleTransporters,
} from '../../repositories/accounts/transporters.js';
import { scheduleInvitationSms } from './invitationSms.js';

/**
 * Returns a function from an input to its transporter's ID. A name that none of `transporters` has is added to
 * `newTransporters`.
 */
function createTransporterResolver(user, transporters, newTransporters) {
  const transportersByKey = indexTransportersByKey(transporters);

  function resolveName({ transporterName, registrationNo = '' }) {
    const name = normalizeLine(transporterName);
    const key = getTransporterKey(name);
    if (!transportersByKey.has(key)) {
      newTransporters.push({
        id: randomUUID(),
        orgId: user.orgId,
        name,
        registrationNo: normalizeLine(registrationNo),
      });
      transportersByKey.set(key, newTransporters.at(-1));
    }

    const transporter = transportersByKey.get(key);
    if (!['', toSearchKey(transporter.registrationNo)].includes(toSearchKey(registrationNo))) {
      throw new ConflictError(
        'transporter_exists',
        `Transporter "${transporter.name}" exists with another registrationNo`,
      );
    }
    return transporter.id;
  }

  return function resolveTransporterId(input) {
    if (input.role === 'admin') return null;

    const transporterId = input.transporterId?.toLowerCase() ?? user.transporterId;
    if (transporters.some(({ id }) => id === transporterId)) return transporterId;
    if (transporterId) throw new NotFoundError('Transporter', transporterId);
    if (input.transporterName) return resolveName(input);
    throw new ValidationError({
      path: `${input.pathPrefix}transporterId`,
      message: `is required for role "${input.role}", unless transporterName is given`,
    });
  };
}

function parseInput(user, { id = randomUUID(), role = 'driver', ...input }, pathPrefix) {
  assertRole(user, role === 'driver' ? STAFF_ROLES : ['admin']);
  const phone = normalizeMobilePhone(input.phone, user.country, `${pathPrefix}phone`);
  return { ...input, id: id.toLowerCase(), role, phone, pathPrefix };
}

function buildInvitationRow(user, input, transporterId, createdAt) {
  const { id, phone, role } = input;
  const row = {
    id,
    phone,
    role,
    transporterId,
    createdAt,
    orgId: user.orgId,
    name: normalizeLine(input.name),
    invitedBy: user.id,
  };
  if (role !== 'driver') return row;
  return {
    ...row,
    vehicleReg: normalizeRegistration(input.vehicleReg),
    trailerReg: normalizeRegistration(input.trailerReg),
    licenceNo: normalizeLicenceNo(input.licenceNo),
    licenceExpiry: input.licenceExpiry,
  };
}

/**
 * Stores each input whose ID is new and whose phone is free.
 * @returns {Promise<Array<object | undefined>>} For each input its invitation, or undefined when its phone is in use.
 */
function storeInvitations({ db, clock }, user, inputs, isSmsRequested) {
  const currentTime = clock.getCurrentTime();
  const ids = inputs.map(({ id }) => id);
  const phones = inputs.map(({ phone }) => phone);

  return db.transaction(async (transaction) => {
    await lockTransporters(transaction, user.orgId);
    await lockPhones(transaction, phones);
    const storedIds = new Set((await listVisibleInvitations(transaction, user, ids)).map(({ id }) => id));
    const accountsByPhone = await selectPhoneAccounts(transaction, phones);
    const newTransporters = [];
    const resolveTransporterId = createTransporterResolver(
      user,
      await selectVisibleTransporters(transaction, user),
      newTransporters,
    );

    const rows = [];
    for (const input of inputs.filter(({ id }) => !storedIds.has(id))) {
      const row = buildInvitationRow(user, input, resolveTransporterId(input), currentTime);
      const accounts = accountsByPhone.get(row.phone);
      if (findPhoneHolder(accounts, currentTime) || findUserToReactivate(accounts, row)) continue;
      // A later input with this phone finds it in use.
      accounts.invitation = row;
      rows.push(row);
    }

    await insertTransporters(
      transaction,
      newTransporters.filter(({ id }) => rows.some((row) => row.transporterId === id)),
    );
    // An invitation that is still pending for a free phone has expired.
    await revokePendingInvitations(
      transaction,
      rows.map(({ phone }) => phone),
    );
    await insertInvitations(transaction, rows);
    if (isSmsRequested) {
      await scheduleInvitationSms(
        transaction,
        rows.map(({ id }) => id),
      );
    }

    const invitations = await listVisibleInvitations(transaction, user, ids);
    const invitationsById = new Map(invitations.map((row) => [row.id, toInvitation(row, currentTime)]));
    return ids.map((id) => invitationsById.get(id));
  });
}

export async function createInvitation(dependencies, user, { isSmsRequested, ...input }) {
  const [invitation] = await storeInvitations(
    dependencies,
    user,
    [parseInput(user, input, '')],
    isSmsRequested,
  );
  if (!invitation) {
    throw new ConflictError(
      'phone_in_use',
      'phone belongs to an active user, a pending invitation, or a deactivated user of this transporter and role',
    );
  }
  return invitation;
}

/** A phone that is in use is skipped, so that a colleague's concurrent invitation does not fail the others. */
export async function createInvitationBatch(dependencies, user, { invitations, isSmsRequested }) {
  const inputs = invitations.map((input, index) => parseInput(user, input, `invitations.${index}.`));
  const results = await storeInvitations(dependencies, user, inputs, isSmsRequested);
  return {
    items: results.filter(Boolean),
    skippedPhones: inputs.filter((_, index) => !results[index]).map(({ phone }) => phone),
  };
}
