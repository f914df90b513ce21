import { Pressable } from 'react-native';
import { opacities } from '../../theme/tokens';
import { preventDoubleTap } from './doubleTap';

/**
 * The base of every control: a button role, a pressed state, and one action for a double tap. A control that is
 * meant to be tapped in quick succession, such as a zoom button, sets `isRepeatable`.
 *
 *   <Touchable aria-label="Open photo" onPress={openPhoto}>…</Touchable>
 */
export default function Touchable({ onPress, isRepeatable = false, style, ...props }) {
  return (
    <Pressable
      role="button"
      onPress={isRepeatable ? onPress : preventDoubleTap(onPress)}
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
      {...props}
    />
  );
}
