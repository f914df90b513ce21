import { invalidateAfterResponse } from './invalidation';
import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

const NOTIFICATIONS_KEY = ['notifications'];

export function getNotificationsQuery(notificationInbox) {
  return getPagedQuery(NOTIFICATIONS_KEY, (cursor) => notificationInbox.listNotifications({ cursor }));
}

export function getNotificationPermissionQuery(pushGateway) {
  return {
    queryKey: ['notificationPermission'],
    queryFn: () => pushGateway.hasPermission(),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

export function invalidateNotifications(queryClient) {
  return invalidateAfterResponse(queryClient, NOTIFICATIONS_KEY);
}

/** Clears the dot and lowers the unread count ahead of the server's response. */
export function setCachedNotificationRead(queryClient, notificationId) {
  const isUnreadMatch = ({ id, read }) => id === notificationId && !read;

  queryClient.setQueryData(NOTIFICATIONS_KEY, (data) => {
    if (!data?.pages.some((page) => page.items.some(isUnreadMatch))) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (isUnreadMatch(item) ? { ...item, read: true } : item)),
      unreadCount: page.unreadCount - 1,
    }));
    return { ...data, pages };
  });
}
