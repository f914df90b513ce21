import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { sizes } from '../../../theme/tokens';
import { Touchable } from '../../ui';
import { getMarkerZIndex } from '../markers/markerKinds';
import MarkerSymbol from '../markers/MarkerSymbol';

const HALF_SIZE = sizes.touchTarget / 2;

/** `inverseScale` keeps the marker's size while the map is pinched. */
function VectorMarker({ id, x, y, buttonLabel, inverseScale, onPress, ...symbolProps }) {
  const layout = {
    left: x - HALF_SIZE,
    top: y - HALF_SIZE,
    zIndex: getMarkerZIndex(symbolProps),
    transform: [{ scale: inverseScale }],
  };
  // The symbol's box overflows the touch target, and must not take the touches of its neighbours.
  const symbol = (
    <View style={styles.untouchable}>
      <MarkerSymbol {...symbolProps} />
    </View>
  );

  if (!buttonLabel) {
    return <Animated.View style={[styles.target, styles.untouchable, layout]}>{symbol}</Animated.View>;
  }
  return (
    <Animated.View style={[styles.target, layout]}>
      <Touchable aria-label={buttonLabel} onPress={() => onPress(id)} style={styles.target}>
        {symbol}
      </Touchable>
    </Animated.View>
  );
}

export default memo(VectorMarker);

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  untouchable: { pointerEvents: 'none' },
});
