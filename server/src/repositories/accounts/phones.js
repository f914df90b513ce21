import { acquireAdvisoryLocks } from '../../database/transactions.js';

const ACCOUNT_FIELDS = ['id', 'phone', 'orgId', 'transporterId', 'role'];

/** Serialises the transactions that give one of `phones` to an account. */
export function lockPhones(transaction, phones) {
  return acquireAdvisoryLocks(transaction, phones);
}

/** A map from each of `phones` to its `{ users, invitation }` in any organisation. The invitation is the pending one. */
export async function selectPhoneAccounts(db, phones) {
  const users = await db('users')
    .whereRaw('phone = any(cast(? as text[]))', [phones])
    .select(...ACCOUNT_FIELDS, 'active');
  const invitations = await db('invitations')
    .whereRaw('phone = any(cast(? as text[]))', [phones])
    .where({ status: 'pending' })
    .select(...ACCOUNT_FIELDS, 'createdAt', 'renewedAt');

  const accountsByPhone = new Map(phones.map((phone) => [phone, { users: [] }]));
  for (const user of users) accountsByPhone.get(user.phone).users.push(user);
  for (const invitation of invitations) accountsByPhone.get(invitation.phone).invitation = invitation;
  return accountsByPhone;
}
