import { getDateInTimeZone } from '../utils/dates';
import { useCurrentTime } from './useCurrentTime';
import { useCurrentUser } from './useSession';

/** Today as "YYYY-MM-DD" in the organisation's time zone, which may differ from the phone's. */
export function useOrganisationDate() {
  return getDateInTimeZone(useCurrentTime(), useCurrentUser().timeZone);
}
