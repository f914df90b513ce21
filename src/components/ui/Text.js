import { Text as NativeText } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';

/**
 * All text. `variant` is a key of TEXT_STYLES, and `color` a name in the palette.
 *
 *   <Text variant="small" color="textMuted">Pickup today</Text>
 */
export default function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
