import { findPhoneHolder } from '../../domain/accounts/invitations.js';
import { ConflictError } from '../../domain/errors.js';
import { revokePendingInvitations } from '../../repositories/accounts/invitations.js';
import { lockPhones, selectPhoneAccounts } from '../../repositories/accounts/phones.js';

/** Keeps `phone` free until the transaction ends. */
export async function reservePhone(transaction, phone, currentTime) {
  await lockPhones(transaction, [phone]);
  const accounts = (await selectPhoneAccounts(transaction, [phone])).get(phone);
  if (findPhoneHolder(accounts, currentTime)) {
    throw new ConflictError('phone_in_use', 'phone belongs to an active user or a pending invitation');
  }
  // An invitation that is still pending has expired.
  await revokePendingInvitations(transaction, [phone]);
}
