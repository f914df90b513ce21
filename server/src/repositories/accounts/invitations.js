import { selectPage } from '../../database/pagination.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { filterByNameOrPhone } from './users.js';

function selectVisibleInvitations(db, staffUser) {
  return db('invitations')
    .leftJoin('transporters', 'transporters.id', 'invitations.transporterId')
    .where(getVisibilityFilter(staffUser, 'invitations'))
    .select('invitations.*', { transporterName: 'transporters.name' });
}

export function findVisibleInvitation(db, staffUser, invitationId) {
  return selectVisibleInvitations(db, staffUser).where('invitations.id', invitationId).first();
}

export function findPendingInvitation(db, phone) {
  return db('invitations').where({ phone, status: 'pending' }).first();
}

export function selectPendingInvitationPage(db, staffUser, { query: searchText, ...page }) {
  const query = selectVisibleInvitations(db, staffUser)
    .where('invitations.status', 'pending')
    .modify(filterByNameOrPhone, 'invitations', searchText);
  return selectPage(query, { table: 'invitations', field: 'createdAt', direction: 'desc' }, page);
}

export async function insertInvitation(db, invitation) {
  await db('invitations').insert(invitation);
}

/** Sets the status of the pending invitation that matches `filter`. Returns undefined when there is none. */
export async function closePendingInvitation(db, filter, status) {
  const [row] = await db('invitations')
    .where({ ...filter, status: 'pending' })
    .update({ status })
    .returning('*');
  return row;
}
