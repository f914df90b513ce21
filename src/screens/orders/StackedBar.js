import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

/**
 * A bar divided among `parts`, each `{ value, color, opacity }`. It is decorative: the figures stand beside it.
 *
 *   <StackedBar parts={[{ value: 184, color: 'success' }, { value: 7, color: 'error' }]} />
 */
export default function StackedBar({ parts }) {
  const { colors } = useTheme();
  const total = parts.reduce((sum, { value }) => sum + Math.max(0, value), 0);

  return (
    <View aria-hidden style={styles.bar}>
      {parts.map(
        ({ value, color, opacity }, index) =>
          value > 0 && (
            <View
              key={index}
              style={[
                styles.part,
                { flexGrow: (100 * value) / total, backgroundColor: colors[color], opacity },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, height: 10, overflow: 'hidden', borderRadius: radii.pill },
  part: { flexBasis: spacing.xs },
});
