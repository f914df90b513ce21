import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/palettes';
import { useSetting } from './useSettings';

export function useTheme() {
  const [appearance] = useSetting('appearance');
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}
