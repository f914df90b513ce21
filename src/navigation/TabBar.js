import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useBottomMargin } from '../hooks/useBottomInset';
import { useTheme } from '../hooks/useTheme';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import TabButton from './TabButton';

/** The floating bar. A tab's count comes from its `tabBarBadge` option. */
export default function TabBar({ state, descriptors, navigation }) {
  const { colors } = useTheme();
  const bottom = useBottomMargin();

  return (
    <>
      {/* Fades out the content that scrolls under the bar. */}
      <LinearGradient
        colors={[colors.backgroundTransparent, colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <View
        role="tablist"
        style={[styles.bar, { bottom, backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            badgeCount={descriptors[route.key].options.tabBarBadge}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    height: sizes.tabBar,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
});
