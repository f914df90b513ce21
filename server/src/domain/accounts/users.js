import { getExpiryState } from '../expiry.js';
import { normalizeDigits, normalizeLine } from '../text.js';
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

/** Null for a blank or absent number. */
export function normalizeLicenceNo(licenceNo) {
  return normalizeDigits(normalizeLine(licenceNo ?? '')) || null;
}
