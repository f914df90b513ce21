import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import HeaderSurface from '../../components/HeaderSurface';
import { Avatar, Column, GradientPanel, IconButton, Text } from '../../components/ui';
import { formatRoleAndTransporter } from '../../domain/users';
import { spacing } from '../../theme/tokens';

export default function ProfileBanner({ user, hasBackButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderSurface isFilled>
      <GradientPanel style={styles.panel}>
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            color="onFill"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        )}
        <Avatar isLarge name={user.name} tone="accent" />
        <Column flex={1}>
          <Text role="heading" variant="heading" color="onFill" numberOfLines={3}>
            {user.name}
          </Text>
          <Text color="onFillMuted" numberOfLines={2}>
            {formatRoleAndTransporter(user)}
          </Text>
        </Column>
      </GradientPanel>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  backButton: { marginLeft: -spacing.lg, marginRight: -spacing.md },
});
