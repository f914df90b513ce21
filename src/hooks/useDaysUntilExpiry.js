import { countDaysUntil } from '../utils/expiry';
import { useCurrentTime } from './useCurrentTime';
import { useCurrentUser } from './useSession';

/**
 * 0 on the last valid day, negative afterwards, and null without `expiresOn`. It is computed on the phone,
 * because the server's figure goes stale with no signal.
 */
export function useDaysUntilExpiry(expiresOn) {
  const { timeZone } = useCurrentUser();
  const currentTimeMs = useCurrentTime();
  return expiresOn ? countDaysUntil(expiresOn, currentTimeMs, timeZone) : null;
}
