import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';

/**
 * A grey block in the shape of content that is loading.
 *
 *   <Skeleton width="60%" height={20} />
 */
export default function Skeleton({ width = '100%', height = 14 }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radii.field, backgroundColor: colors.border }} />;
}
