import { invalidateAfterResponse } from './invalidation';
import { flattenPages, getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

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

function setCachedNotificationsRead(queryClient, isMatch, getUnreadCount) {
  queryClient.setQueryData(
    NOTIFICATIONS_KEY,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (isMatch(item) ? { ...item, read: true } : item)),
          unreadCount: getUnreadCount(page.unreadCount),
        })),
      },
  );
}

/** Newest first. */
export function listCachedNotifications(queryClient) {
  return flattenPages(queryClient.getQueryData(NOTIFICATIONS_KEY)) ?? [];
}

/** Clears the dot and lowers the unread count ahead of the server's response. */
export function setCachedNotificationRead(queryClient, notificationId) {
  const isUnreadMatch = ({ id, read }) => id === notificationId && !read;
  if (listCachedNotifications(queryClient).some(isUnreadMatch)) {
    setCachedNotificationsRead(queryClient, isUnreadMatch, (count) => count - 1);
  }
}

export function setAllCachedNotificationsRead(queryClient) {
  setCachedNotificationsRead(
    queryClient,
    () => true,
    () => 0,
  );
}
