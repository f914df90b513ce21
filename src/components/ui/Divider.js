import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/**
 * A horizontal rule.
 *
 *   <Divider />
 */
export default function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
