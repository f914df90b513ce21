import { Pressable } from 'react-native';
import { opacities } from '../../theme/tokens';

/**
 * The base of every control: a button role and a pressed state.
 *
 *   <Touchable aria-label="Open photo" onPress={openPhoto}>…</Touchable>
 */
export default function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
      {...props}
    />
  );
}
