import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsDriver } from '../hooks/useSession';
import { formatTimestamp } from '../utils/dates';
import { Notice } from './ui';

/**
 * Says as of when the data on screen is, once a refetch has failed. `query` has `staleSince` and `refetch`, as from
 * useScreenQuery and usePagedQuery. A PagedList shows it by itself.
 *
 *   <StaleDataNotice query={reportQuery} />
 */
export default function StaleDataNotice({ query: { staleSince, refetch } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDriver = useIsDriver();
  // A driver is often offline, and ConnectionBanner already says so.
  if (!staleSince || (isDriver && !isOnline)) return null;

  return (
    <Notice
      tone="warning"
      icon="time-outline"
      text={t('common.staleData', { time: formatTimestamp(staleSince) })}
      action={{ label: t('common.retry'), onPress: () => refetch() }}
    />
  );
}
