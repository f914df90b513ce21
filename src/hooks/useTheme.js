import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/palettes';
import { useRuntime } from './useRuntime';

export function useTheme() {
  const appearance = useStore(useRuntime().settingsStore, (settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}
