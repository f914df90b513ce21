import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { shadows, spacing } from '../../theme/tokens';

/** The card that floats at the bottom of a map, above the tab bar. */
export default function MapCard({ style, ...props }) {
  const marginBottom = useBottomInset() + spacing.sm;
  return <Card style={[styles.card, { marginBottom }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: 10, marginHorizontal: spacing.md, boxShadow: shadows.floating },
});
