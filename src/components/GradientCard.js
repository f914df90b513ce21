import { StyleSheet } from 'react-native';
import { radii, shadows, spacing } from '../theme/tokens';
import { GradientPanel } from './ui';

/**
 * The blue card that holds a screen's main figures. `gap` is a key of `spacing`.
 *
 *   <GradientCard gap="md"><Figure color="onFill" … /></GradientCard>
 */
export default function GradientCard({ gap, style, ...props }) {
  return <GradientPanel style={[styles.card, { gap: spacing[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.card + spacing.xs, boxShadow: shadows.primary },
});
