import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const UNSELECTED_COLORS = { foreground: 'text', background: 'surface' };
const SELECTED_COLORS = {
  choice: TONES.primary,
  filter: { foreground: 'surface', background: 'text' },
  suggestion: TONES.info,
};

/**
 * One of several options. `children` follow the label.
 *
 *   <Chip variant="filter" label="Late 2" isSelected={filter === 'late'} onPress={showLateJobs} />
 */
export default function Chip({
  label,
  icon,
  variant = 'choice',
  isSelected = false,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const { foreground, background } = isSelected ? SELECTED_COLORS[variant] : UNSELECTED_COLORS;
  const colorStyle = {
    backgroundColor: colors[background],
    borderColor: colors[isSelected ? background : 'track'],
  };

  return (
    <Touchable role="radio" aria-checked={isSelected} style={[styles.chip, colorStyle, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="control" color={foreground} numberOfLines={1}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
