import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** The gap below the floating tab bar or a screen's footer. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height at the bottom of the screen that the home bar and, on a tab, the floating tab bar cover. */
export function useBottomInset() {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isInsideTabs ? sizes.tabBar + sizes.tabBarOverhang : 0);
}
