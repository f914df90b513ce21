import { Text as NativeText } from 'react-native';
import { useTextStyles } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { MAX_FONT_SCALE } from '../../theme/typography';

/**
 * All text. `variant` is a key of TEXT_STYLES, and `color` a name in the palette.
 *
 *   <Text variant="small" color="textMuted">Pickup today</Text>
 */
export default function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  const textStyles = useTextStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
