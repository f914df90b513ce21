import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme/tokens';
import { Text } from '../../ui';

/** A ring for the loading site or a square for the offloading site, under the name of its town. */
export default function SiteSymbol({ siteField, label }) {
  const { colors } = useTheme();
  const shapeStyle =
    siteField === 'loading'
      ? [styles.ring, { backgroundColor: colors.onFill, borderColor: colors.mapBreadcrumb }]
      : [styles.square, { backgroundColor: colors.text, borderColor: colors.surface }];

  return (
    <>
      <View style={[styles.label, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </View>
      <View style={shapeStyle} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { width: 20, height: 20, borderWidth: 4, borderRadius: radii.pill },
  square: { width: 20, height: 20, borderWidth: 3, borderRadius: 6 },
  label: {
    position: 'absolute',
    top: spacing.xxs,
    maxWidth: '100%',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
