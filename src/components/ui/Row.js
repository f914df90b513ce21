import { View } from 'react-native';
import { spacing } from '../../theme/tokens';

/**
 * Lays children out horizontally. `gap` is a key of `spacing`.
 *
 *   <Row justify="space-between">…</Row>
 */
export default function Row({ gap = 'sm', align = 'center', justify, canWrap = false, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: canWrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View style={[layout, style]} {...props} />;
}
