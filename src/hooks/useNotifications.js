import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getNotificationPermissionQuery, getNotificationsQuery } from '../queries/notifications';
import { logUnexpectedError } from '../utils/logging';
import { usePagedQuery } from './usePagedQuery';
import { useRuntime } from './useRuntime';

export function useNotificationList() {
  return usePagedQuery(getNotificationsQuery(useRuntime().notificationInbox));
}

export function useUnreadNotificationCount() {
  const { notificationInbox } = useRuntime();
  const query = useInfiniteQuery({
    ...getNotificationsQuery(notificationInbox),
    select: (data) => data.pages[0].unreadCount,
  });
  return query.data ?? 0;
}

export function useMarkNotificationRead() {
  const { notificationInbox } = useRuntime();
  return (notification) => notificationInbox.markRead(notification).catch(logUnexpectedError);
}

export function useMarkAllNotificationsRead() {
  const { notificationInbox } = useRuntime();
  return () => notificationInbox.markAllRead().catch(logUnexpectedError);
}

/** Like every query, it is checked again when the app returns to the foreground, as from the phone's settings. */
export function useAreNotificationsBlocked() {
  const { pushGateway } = useRuntime();
  const { data: hasPermission } = useQuery(getNotificationPermissionQuery(pushGateway));
  return hasPermission === false;
}
