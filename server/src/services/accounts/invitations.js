import { randomUUID } from 'node:crypto';
import { acquireAdvisoryLock } from '../../database/transactions.js';
import { ConflictError, NotFoundError, ValidationError } from '../../domain/errors.js';
import { normalizeMobilePhone } from '../../domain/phoneNumbers.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { normalizeLine } from '../../domain/text.js';
import {
  closePendingInvitation,
  findPendingInvitation,
  findVisibleInvitation,
  insertInvitation,
  selectPendingInvitationPage,
} from '../../repositories/accounts/invitations.js';
import { findVisibleTransporter, upsertTransporter } from '../../repositories/accounts/transporters.js';
import { findActiveUserByPhone, findVisibleUserByPhone } from '../../repositories/accounts/users.js';

/** Sign-in takes only a phone number, so one active user or pending invitation on the server may hold it. */
export async function reservePhone(transaction, phone) {
  await acquireAdvisoryLock(transaction, phone);
  if (
    (await findActiveUserByPhone(transaction, phone)) ||
    (await findPendingInvitation(transaction, phone))
  ) {
    throw new ConflictError('phone_in_use', 'phone belongs to an active user or a pending invitation');
  }
}

async function resolveTransporterId(transaction, user, input) {
  if (input.role === 'admin') return null;

  const transporterId = input.transporterId ?? user.transporterId;
  if (transporterId) {
    const transporter = await findVisibleTransporter(transaction, user, transporterId);
    if (!transporter) throw new NotFoundError('Transporter', transporterId);
    return transporter.id;
  }
  if (!input.transporterName) {
    throw new ValidationError({
      path: 'transporterId',
      message: `is required for role "${input.role}", unless transporterName is given`,
    });
  }
  return upsertTransporter(transaction, {
    orgId: user.orgId,
    name: normalizeLine(input.transporterName),
    registrationNo: normalizeLine(input.registrationNo ?? ''),
  });
}

export async function createInvitation({ db, clock }, user, { id = randomUUID(), ...input }) {
  assertRole(user, input.role === 'driver' ? STAFF_ROLES : ['admin']);
  const phone = normalizeMobilePhone(input.phone, user.country);

  return db.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, id);
    const existingInvitation = await findVisibleInvitation(transaction, user, id);
    if (existingInvitation) return existingInvitation;

    await reservePhone(transaction, phone);
    if (await findVisibleUserByPhone(transaction, user, phone)) {
      throw new ConflictError('phone_in_use', 'phone belongs to a deactivated user; reactivate that user');
    }
    await insertInvitation(transaction, {
      id,
      orgId: user.orgId,
      transporterId: await resolveTransporterId(transaction, user, input),
      phone,
      name: normalizeLine(input.name),
      role: input.role,
      invitedBy: user.id,
      createdAt: clock.getCurrentTime(),
    });
    return findVisibleInvitation(transaction, user, id);
  });
}

export function listPendingInvitations({ db }, user, filters) {
  assertRole(user, STAFF_ROLES);
  return selectPendingInvitationPage(db, user, filters);
}

export async function revokeInvitation({ db }, user, invitationId) {
  assertRole(user, STAFF_ROLES);
  const invitation = await findVisibleInvitation(db, user, invitationId);
  if (!invitation) throw new NotFoundError('Invitation', invitationId);
  if (invitation.role !== 'driver') assertRole(user, ['admin']);

  await closePendingInvitation(db, { id: invitationId }, 'revoked');
  const closedInvitation = await findVisibleInvitation(db, user, invitationId);
  if (closedInvitation.status === 'accepted') {
    throw new ConflictError('invitation_accepted', `Invitation "${invitationId}" is already accepted`);
  }
  return closedInvitation;
}
