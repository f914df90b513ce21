import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui';
import { shadows, spacing } from '../../theme/tokens';

export default function JumpToUnreadButton({ count, isLoading, onPress }) {
  const { t } = useTranslation();

  return (
    <Button
      variant="outline"
      size="pill"
      icon="arrow-up"
      label={t('chat.unreadCount', { count })}
      isLoading={isLoading}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.sm, alignSelf: 'center', boxShadow: shadows.floating },
});
