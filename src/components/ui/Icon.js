import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';

/**
 * A decorative Ionicons glyph. `color` is a name in the palette.
 *
 *   <Icon name="time-outline" color="textMuted" />
 */
export default function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
