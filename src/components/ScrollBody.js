import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { spacing } from '../theme/tokens';
import PullToRefresh from './PullToRefresh';

/** A screen's padded, scrolling content, clear of the tab bar. With `onRefresh` it can be pulled to refresh. */
export default function ScrollBody({ onRefresh, children, ...props }) {
  const paddingBottom = useBottomInset() + spacing.md;
  const scrollViewRef = useScrollToFocusedInput();

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
