import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, IconTile, ItemRow, Text } from '../../components/ui';
import { getNotificationRoute } from '../../domain/notifications';
import { useMarkNotificationRead } from '../../hooks/useNotifications';
import { useCurrentUser } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';
import { formatTime } from '../../utils/dates';

const APPEARANCES = {
  assigned: { icon: 'cube-outline', tone: 'info' },
  job_changed: { icon: 'alert-circle-outline', tone: 'warning' },
  cancelled: { icon: 'ban-outline', tone: 'error' },
  message: { icon: 'chatbubble-outline', tone: 'neutral' },
  doc_expiring: { icon: 'document-text-outline', tone: 'warning' },
  proof_rejected: { icon: 'close-circle-outline', tone: 'error' },
};

function getAppearance({ kind, isUrgent }, user) {
  if (kind !== 'issue_update') return APPEARANCES[kind];
  // A driver is notified of the response to an issue, and staff of a new issue.
  if (user.role === 'driver') return { icon: 'checkmark-circle-outline', tone: 'success' };
  return isUrgent ? { icon: 'warning', tone: 'danger' } : { icon: 'warning-outline', tone: 'warning' };
}

export default function NotificationRow({ notification }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();
  const { colors } = useTheme();
  const user = useCurrentUser();

  function openTarget() {
    if (!notification.read) markRead(notification);
    const { name, params } = getNotificationRoute(notification, user);
    navigation.navigate(name, params);
  }

  return (
    <ItemRow
      leading={<IconTile {...getAppearance(notification, user)} />}
      title={notification.title}
      subtitle={notification.body}
      maxLineCount={5}
      trailing={
        <Column gap="sm" align="flex-end">
          <Text variant="small" color="textMuted">
            {formatTime(notification.createdAt)}
          </Text>
          {!notification.read && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              style={[styles.dot, { backgroundColor: colors.info }]}
            />
          )}
        </Column>
      }
      onPress={openTarget}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
