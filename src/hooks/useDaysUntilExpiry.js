import { countDaysUntil } from '../domain/expiry';
import { useOrganisationDate } from './useOrganisationDate';

/**
 * 0 on the last valid day, negative afterwards, and null without `expiresOn`. It is computed on the phone,
 * because the server's figure goes stale offline.
 */
export function useDaysUntilExpiry(expiresOn) {
  const currentDate = useOrganisationDate();
  return expiresOn ? countDaysUntil(expiresOn, currentDate) : null;
}
