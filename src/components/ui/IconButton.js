import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { radii, sizes } from '../../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A round button. `label` is read by screen readers. With no `tone` it has no background.
 *
 *   <IconButton icon="call-outline" tone="info" label="Call" onPress={callDriver} />
 */
export default function IconButton({ icon, label, tone, color = 'text', style, ...props }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone] ?? { foreground: color, background: 'transparent' };

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={tone ? 22 : 26} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
