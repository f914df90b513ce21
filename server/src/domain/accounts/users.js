import { getExpiryState } from '../expiry.js';
import { getDeletionTime } from './deletion.js';

/** Converts a row to the contract's `User` or `Profile`. */
export function toUser({ documentExpiryDates, ...row }, currentDate) {
  const expiredDates = [...documentExpiryDates, row.licenceExpiry].filter(
    (expiresOn) => getExpiryState(expiresOn, currentDate).isExpired,
  );
  return {
    ...row,
    expiredDocumentCount: expiredDates.length,
    deletionScheduledAt: row.deletionRequestedAt && getDeletionTime(row.deletionRequestedAt),
  };
}
