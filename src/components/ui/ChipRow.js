import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

/**
 * Chips that scroll sideways, out to the edges of a padded screen.
 *
 *   <ChipRow label="Type of proof"><Chip … /></ChipRow>
 */
export default function ChipRow({ label, children, ...props }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
