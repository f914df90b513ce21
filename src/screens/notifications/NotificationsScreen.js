import { useTranslation } from 'react-i18next';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import TitleBar from '../../components/TitleBar';
import { Button, EmptyState, GroupedRow, Notice, RowGroupSkeleton } from '../../components/ui';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFeedback } from '../../hooks/useFeedback';
import {
  useAreNotificationsBlocked,
  useMarkAllNotificationsRead,
  useNotificationList,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import { useIsDriver } from '../../hooks/useSession';
import { formatDay } from '../../utils/dates';
import NotificationRow from './NotificationRow';

function getDayTitle(notification) {
  return notification && formatDay(notification.createdAt);
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  if (unreadCount === 0) return null;

  function handlePress() {
    markAllRead();
    showSuccess(t('notifications.allMarkedRead'));
  }

  return <Button variant="link" size="inline" label={t('notifications.markAllRead')} onPress={handlePress} />;
}

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { openSettings } = useExternalApps();
  const isDriver = useIsDriver();
  const list = useNotificationList();
  const areNotificationsBlocked = useAreNotificationsBlocked();

  function renderNotification({ item, index }) {
    const title = getDayTitle(item);
    return (
      <GroupedRow
        title={title}
        isFirst={title !== getDayTitle(list.items[index - 1])}
        isLast={title !== getDayTitle(list.items[index + 1])}
      >
        <NotificationRow notification={item} />
      </GroupedRow>
    );
  }

  const permissionNotice = (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      text={t('notifications.permissionOff')}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );

  return (
    <Screen header={<TitleBar title={t('tabs.Alerts')} actions={<MarkAllReadButton />} />}>
      <PagedList
        list={list}
        header={areNotificationsBlocked ? permissionNotice : null}
        renderItem={renderNotification}
        skeleton={<RowGroupSkeleton />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t(isDriver ? 'notifications.empty.driver' : 'notifications.empty.staff')}
            action={{
              variant: 'secondary',
              icon: 'cube-outline',
              label: t('notifications.empty.action'),
              onPress: () => navigation.navigate('Jobs'),
            }}
          />
        }
      />
    </Screen>
  );
}
