import { getDateAtOffset } from '../utils/dates';
import { useCurrentTime } from './useCurrentTime';
import { useCurrentUser } from './useSession';

/**
 * Today as "YYYY-MM-DD" in the organisation's time zone, which may differ from the phone's. It uses the profile's
 * offset, because Intl on Hermes throws for a time zone name that the operating system does not list.
 */
export function useOrganisationDate() {
  return getDateAtOffset(useCurrentTime(), useCurrentUser().utcOffsetMinutes);
}
