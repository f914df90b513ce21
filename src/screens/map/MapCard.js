import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { shadows, spacing } from '../../theme/tokens';

/** The card that floats at the bottom of a map, above the tab bar. It scrolls when it would otherwise cover the map. */
export default function MapCard({ style, children }) {
  const marginBottom = useBottomInset() + spacing.sm;

  return (
    <Card style={[styles.card, { marginBottom }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, style]}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: spacing.md, padding: 0, boxShadow: shadows.floating },
  content: { gap: 10, padding: spacing.lg },
});
