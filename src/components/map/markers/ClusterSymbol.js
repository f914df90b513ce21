import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme/tokens';
import { Icon, Text } from '../../ui';

/** Several vehicles. The red badge keeps an issue visible while its vehicle is clustered. */
export default function ClusterSymbol({ count, hasIssue }) {
  const { colors } = useTheme();

  return (
    <>
      <View style={[styles.disc, { backgroundColor: colors.primaryDeep, borderColor: colors.onFill }]}>
        <Text variant="control" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1}>
          {count}
        </Text>
      </View>
      {hasIssue && (
        <View style={[styles.badge, { backgroundColor: colors.danger, borderColor: colors.onFill }]}>
          <Icon name="warning" size={11} color="onFill" />
        </View>
      )}
    </>
  );
}

const CIRCLE = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill };

const styles = StyleSheet.create({
  disc: { ...CIRCLE, minWidth: 40, height: 40, paddingHorizontal: spacing.xs, borderWidth: 3 },
  badge: { ...CIRCLE, position: 'absolute', top: 1, right: 1, width: 22, height: 22, borderWidth: 2 },
});
