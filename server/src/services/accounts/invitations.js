import { assertInvitationPending, toInvitation } from '../../domain/accounts/invitations.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import {
  getVisibleInvitation,
  selectPendingInvitationPage,
  updatePendingInvitation,
} from '../../repositories/accounts/invitations.js';
import { lockPhones } from '../../repositories/accounts/phones.js';

export async function listPendingInvitations({ db, clock }, user, filters) {
  assertRole(user, STAFF_ROLES);
  const { items, nextCursor } = await selectPendingInvitationPage(db, user, filters);
  return { items: items.map((row) => toInvitation(row, clock.getCurrentTime())), nextCursor };
}

export async function getInvitation({ db, clock }, user, invitationId) {
  return toInvitation(await getVisibleInvitation(db, user, invitationId), clock.getCurrentTime());
}

/** Admins manage every invitation of the organisation; transporters manage their drivers'. */
export async function getManagedInvitation(db, user, invitationId) {
  assertRole(user, STAFF_ROLES);
  const invitation = await getVisibleInvitation(db, user, invitationId);
  if (invitation.role !== 'driver') assertRole(user, ['admin']);
  return invitation;
}

/** Every change of an invitation's status holds the lock of its phone. */
export async function lockManagedInvitation(transaction, user, invitationId) {
  const { phone } = await getManagedInvitation(transaction, user, invitationId);
  await lockPhones(transaction, [phone]);
  return getVisibleInvitation(transaction, user, invitationId);
}

export async function revokeInvitation(dependencies, user, invitationId) {
  await dependencies.db.transaction(async (transaction) => {
    const invitation = await lockManagedInvitation(transaction, user, invitationId);
    if (invitation.status === 'revoked') return;
    assertInvitationPending(invitation);
    await updatePendingInvitation(transaction, invitationId, { status: 'revoked' });
  });
  return getInvitation(dependencies, user, invitationId);
}

/** An expired invitation is revoked when another account takes its phone, so a pending one can always be renewed. */
export async function renewInvitation(dependencies, user, invitationId) {
  const { db, clock } = dependencies;
  await db.transaction(async (transaction) => {
    assertInvitationPending(await lockManagedInvitation(transaction, user, invitationId));
    await updatePendingInvitation(transaction, invitationId, { renewedAt: clock.getCurrentTime() });
  });
  return getInvitation(dependencies, user, invitationId);
}
