import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CountBadge, IconButton } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

/** With `isCompact` it is only an icon, which leaves room for the reference on a narrow phone. */
export default function ChatButton({ job, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = job.unreadMessageCount;
  const accessibleLabel = count > 0 ? t('chat.openWithUnread', { count }) : t('chat.open');
  const openChat = () => navigation.navigate('Chat', { jobId: job.id });

  if (isCompact) {
    return (
      <View>
        <IconButton icon="chatbubble-outline" tone="shaded" label={accessibleLabel} onPress={openChat} />
        <CountBadge count={count} tone="inverse" style={styles.cornerBadge} />
      </View>
    );
  }

  return (
    <Button
      variant="shaded"
      size="pill"
      icon="chatbubble-outline"
      label={t('chat.open')}
      aria-label={accessibleLabel}
      onPress={openChat}
      style={styles.button}
    >
      <CountBadge count={count} tone="inverse" />
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { gap: 6, paddingHorizontal: 14 },
  cornerBadge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs, pointerEvents: 'none' },
});
