import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { radii } from '../../theme/tokens';
import Text from './Text';

const MAX_SHOWN_COUNT = 99;

/**
 * A number in a dot. It renders nothing for zero.
 *
 *   <CountBadge count={unreadCount} />
 */
export default function CountBadge({ count, tone = 'danger', style }) {
  const { colors } = useTheme();
  if (!count) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }, style]}>
      <Text variant="caption" color={TONES[tone].foreground} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
});
