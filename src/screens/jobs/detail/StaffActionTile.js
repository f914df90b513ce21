import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useTheme } from '../../../hooks/useTheme';
import { TONES } from '../../../theme/palettes';
import { radii, sizes, spacing } from '../../../theme/tokens';

/** A button with its icon above its label, so that four fit in one row of a small phone. */
export default function StaffActionTile({ icon, label, tone = 'info', onPress }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <Text variant="caption" color={foreground} align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
