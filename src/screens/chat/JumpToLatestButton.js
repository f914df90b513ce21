import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, IconButton } from '../../components/ui';
import { shadows, spacing } from '../../theme/tokens';

export default function JumpToLatestButton({ unreadCount, onPress }) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <IconButton
        icon="chevron-down"
        tone="info"
        label={t('chat.jumpToLatest')}
        onPress={onPress}
        style={styles.button}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  button: { boxShadow: shadows.floating },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});
