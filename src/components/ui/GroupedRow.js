import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import Divider from './Divider';
import GroupTitle from './GroupTitle';

/**
 * One slice of a RowGroup, for virtualised lists. The first row of a group shows the group's `title` above it.
 *
 *   <GroupedRow title="Today" isFirst isLast={false}><ItemRow … /></GroupedRow>
 */
export default function GroupedRow({ title, isFirst, isLast, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={styles.container}>
      {isFirst && title && <GroupTitle>{title}</GroupTitle>}
      <View style={[styles.row, colorStyle, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.xl,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
