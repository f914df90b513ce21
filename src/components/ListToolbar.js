import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme/tokens';
import { Column } from './ui';

/** Controls, such as a search box or filter chips, that stay above a PagedList or a ScrollBody while it scrolls. */
export default function ListToolbar({ children }) {
  const { colors } = useTheme();

  return (
    <Column gap="sm" style={[styles.toolbar, { backgroundColor: colors.background }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin overlaps the list's own top padding.
  toolbar: { zIndex: 1, padding: spacing.lg, paddingBottom: spacing.sm, marginBottom: -spacing.md },
});
