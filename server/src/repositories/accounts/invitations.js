import { selectPage } from '../../database/pagination.js';
import { NotFoundError } from '../../domain/errors.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { buildSearchFilter, selectSearchKey } from '../search.js';

function selectVisibleInvitations(db, staffUser) {
  return db('invitations')
    .leftJoin('transporters', 'transporters.id', 'invitations.transporterId')
    .leftJoin('users as issuers', 'issuers.id', 'invitations.lastCodeIssuedBy')
    .where(getVisibilityFilter(staffUser, 'invitations'))
    .select('invitations.*', { transporterName: 'transporters.name', lastCodeIssuerName: 'issuers.name' });
}

export function listVisibleInvitations(db, staffUser, invitationIds) {
  return selectVisibleInvitations(db, staffUser).whereIn('invitations.id', invitationIds);
}

export async function getVisibleInvitation(db, staffUser, invitationId) {
  const [invitation] = await listVisibleInvitations(db, staffUser, [invitationId]);
  if (!invitation) throw new NotFoundError('Invitation', invitationId);
  return invitation;
}

export function findPendingInvitation(db, phone) {
  return db('invitations').where({ phone, status: 'pending' }).first();
}

export function selectPendingInvitationPage(db, staffUser, { query: searchText = '', ...page }) {
  const keys = ['invitations.name', 'invitations.vehicleReg', 'invitations.trailerReg'].map((column) =>
    selectSearchKey(db, db.ref(column)),
  );
  const query = selectVisibleInvitations(db, staffUser)
    .where('invitations.status', 'pending')
    .where(buildSearchFilter(db, searchText, [...keys, db.ref('transporters.nameKey')], 'invitations.phone'));
  return selectPage(query, { table: 'invitations', field: 'createdAt', direction: 'desc' }, page);
}

export async function insertInvitations(db, invitations) {
  if (invitations.length > 0) await db('invitations').insert(invitations);
}

export async function updatePendingInvitation(db, invitationId, changes) {
  await db('invitations').where({ id: invitationId, status: 'pending' }).update(changes);
}

export async function revokePendingInvitations(db, phones) {
  await db('invitations').whereIn('phone', phones).where({ status: 'pending' }).update({ status: 'revoked' });
}

/** The invitation, with the `language` and `senderName` of its SMS. */
export function findInvitationForSms(db, invitationId) {
  return db('invitations')
    .join('users as inviters', 'inviters.id', 'invitations.invitedBy')
    .join('organisations', 'organisations.id', 'invitations.orgId')
    .leftJoin('transporters', 'transporters.id', 'invitations.transporterId')
    .where('invitations.id', invitationId)
    .first('invitations.*', 'inviters.language', {
      senderName: db.raw(
        "case when invitations.role = 'driver' then transporters.name else organisations.name end",
      ),
    });
}

/** Counts the invitations of every organisation and status, so that revoking one does not allow another SMS. */
export async function hasInvitationSmsSince(db, phone, time) {
  return Boolean(await db('invitations').where({ phone }).where('smsSentAt', '>', time).first('id'));
}
