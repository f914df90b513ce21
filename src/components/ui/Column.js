import { View } from 'react-native';
import { spacing } from '../../theme/tokens';

/**
 * Lays children out vertically. `gap` is a key of `spacing`.
 *
 *   <Column flex={1} gap="xs">…</Column>
 */
export default function Column({ gap, align, flex, style, ...props }) {
  return <View style={[{ gap: spacing[gap], alignItems: align, flex }, style]} {...props} />;
}
