import { ConflictError } from '../errors.js';

const INVITATION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

function getInvitationExpiry({ createdAt, renewedAt }) {
  return new Date((renewedAt ?? createdAt).getTime() + INVITATION_LIFETIME_MS);
}

/** An expired invitation stays pending, so that it can be renewed, but it neither signs in nor holds its phone. */
export function isInvitationExpired(invitation, currentTime) {
  return getInvitationExpiry(invitation) <= currentTime;
}

/** Converts a row to the contract's `Invitation`. */
export function toInvitation(row, currentTime) {
  const { renewedAt, lastCodeIssuedBy, ...fields } = row;
  const isExpired = row.status === 'pending' && isInvitationExpired(row, currentTime);
  return { ...fields, expiresAt: getInvitationExpiry(row), isExpired };
}

export function assertInvitationPending({ id, status }) {
  if (status !== 'pending') {
    throw new ConflictError(`invitation_${status}`, `Invitation "${id}" is already ${status}`);
  }
}

export function assertInvitationUsable(invitation, currentTime) {
  assertInvitationPending(invitation);
  if (isInvitationExpired(invitation, currentTime)) {
    throw new ConflictError(
      'invitation_expired',
      `Invitation "${invitation.id}" has expired; renew it first`,
    );
  }
}

/** Whether two users or invitations have one role in one transporter or, as admins, in one organisation. */
export function hasSameMembership(first, second) {
  return ['orgId', 'transporterId', 'role'].every((field) => first[field] === second[field]);
}

/**
 * Sign-in takes only a phone number, so one active user or unexpired invitation on the server may hold it.
 * @param {{ users: object[], invitation?: object }} accounts A value of `selectPhoneAccounts`.
 */
export function findPhoneHolder({ users, invitation }, currentTime) {
  const validInvitation =
    invitation && !isInvitationExpired(invitation, currentTime) ? invitation : undefined;
  return users.find((user) => user.active) ?? validInvitation;
}

/** A deactivated user returns to their own transporter and role by reactivation, which keeps their records. */
export function findUserToReactivate({ users }, membership) {
  return users.find((user) => !user.active && hasSameMembership(user, membership));
}
