import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { useTheme } from '../hooks/useTheme';
import { radii, shadows, spacing } from '../theme/tokens';

const RAISED_ROUTE_NAME = 'Jobs';
const ICONS = {
  Map: 'map',
  Documents: 'document-text',
  Review: 'checkmark-done-circle',
  Jobs: 'cube',
  Alerts: 'notifications',
  Profile: 'person',
  Office: 'grid',
};

export default function TabButton({ routeName, isSelected, badgeCount, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`tabs.${routeName}`);
  const icon = ICONS[routeName];
  const color = isSelected ? 'info' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? t('tabs.withCount', { label, count: badgeCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      {routeName === RAISED_ROUTE_NAME ? (
        <View style={[styles.raisedCircle, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
          <Icon name={icon} size={24} color="onFill" />
        </View>
      ) : (
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
      <Text variant="tab" color={color} align="center" maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  raisedCircle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.pill,
    boxShadow: shadows.primary,
  },
  badge: { position: 'absolute', top: spacing.xxs, left: '54%' },
  // On a narrow phone the longest label is wider than its tab.
  label: { flexShrink: 0, width: 80 },
});
