import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme/tokens';
import Touchable from './Touchable';

/**
 * A padded surface, which is a button when it has `onPress`.
 *
 *   <Card onPress={openJob}>…</Card>
 */
export default function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
