import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { radii } from '../../../theme/tokens';

/** One recent position on the breadcrumb. */
export default function DotSymbol() {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.onFill, borderColor: colors.mapBreadcrumb }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderWidth: 2, borderRadius: radii.pill },
});
