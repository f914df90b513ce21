import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme/tokens';
import { Text } from '../../ui';

/** A stop on the breadcrumb, with its duration on the right. */
export default function StopSymbol({ label, isUnexpected }) {
  const { colors } = useTheme();
  const backgroundColor = isUnexpected ? colors.warning : colors.textMuted;

  return (
    <>
      <View style={[styles.dot, { backgroundColor, borderColor: colors.surface }]} />
      <View style={[styles.label, { backgroundColor }]}>
        <Text variant="caption" color="surface" numberOfLines={1} maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: 16, height: 16, borderWidth: 3, borderRadius: radii.pill },
  label: {
    position: 'absolute',
    left: '57%',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
