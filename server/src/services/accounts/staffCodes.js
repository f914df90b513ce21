import { createSignInCode } from '../../domain/accounts/credentials.js';
import { assertInvitationUsable } from '../../domain/accounts/invitations.js';
import { ConflictError, ForbiddenError } from '../../domain/errors.js';
import { updatePendingInvitation } from '../../repositories/accounts/invitations.js';
import { replaceStaffCode } from '../../repositories/accounts/signInCodes.js';
import { lockUser, updateUser } from '../../repositories/accounts/users.js';
import { lockManagedInvitation } from './invitations.js';
import { notifyAboutAccount } from './notifications.js';
import { getManagedUser } from './users.js';

/** `account` is a user or an invitation. */
function assertDriverAccount({ role }) {
  if (role !== 'driver') throw new ForbiddenError(`Cannot issue a sign-in code for role "${role}"`);
}

async function storeStaffCode({ config }, transaction, account, { lastCodeIssuedBy, lastCodeIssuedAt }) {
  const { code, ...storedFields } = createSignInCode(config.authSecret, account.phone, lastCodeIssuedAt);
  await replaceStaffCode(transaction, { ...storedFields, accountId: account.id, issuedBy: lastCodeIssuedBy });
  return { code, expiresAt: storedFields.expiresAt };
}

export function issueUserCode(dependencies, user, userId) {
  const issuance = { lastCodeIssuedBy: user.id, lastCodeIssuedAt: dependencies.clock.getCurrentTime() };

  return dependencies.db.transaction(async (transaction) => {
    assertDriverAccount(await getManagedUser(transaction, user, userId));
    const driver = await lockUser(transaction, userId);
    if (!driver.active) throw new ConflictError('user_deactivated', `User "${userId}" is deactivated`);

    await updateUser(transaction, userId, issuance);
    await notifyAboutAccount(dependencies, transaction, driver.id, {
      template: 'staffCodeIssued',
      staffUser: user,
    });
    return storeStaffCode(dependencies, transaction, driver, issuance);
  });
}

export function issueInvitationCode(dependencies, user, invitationId) {
  const issuance = { lastCodeIssuedBy: user.id, lastCodeIssuedAt: dependencies.clock.getCurrentTime() };

  return dependencies.db.transaction(async (transaction) => {
    const invitation = await lockManagedInvitation(transaction, user, invitationId);
    assertDriverAccount(invitation);
    assertInvitationUsable(invitation, issuance.lastCodeIssuedAt);

    await updatePendingInvitation(transaction, invitationId, issuance);
    return storeStaffCode(dependencies, transaction, invitation, issuance);
  });
}
