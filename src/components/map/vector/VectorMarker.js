import { memo, useLayoutEffect, useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useIsMotionReduced } from '../../../hooks/useIsMotionReduced';
import { sizes } from '../../../theme/tokens';
import { Touchable } from '../../ui';
import { getMarkerZIndex, MARKER_ANIMATION_MS } from '../markers/markerKinds';
import MarkerSymbol from '../markers/MarkerSymbol';

const NO_OFFSET = { x: 0, y: 0 };
const HALF_SIZE = sizes.touchTarget / 2;

/** The offset that slides a marker from its previous point. A change of `projection` moves the whole map at once. */
function useSlideOffset(x, y, projection) {
  const isMotionReduced = useIsMotionReduced();
  const [offset] = useState(() => new Animated.ValueXY());
  const previousRef = useRef({});

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { x, y, projection };
    if (isMotionReduced || previous.projection !== projection) return undefined;

    offset.setValue({ x: previous.x - x, y: previous.y - y });
    Animated.timing(offset, {
      toValue: NO_OFFSET,
      duration: MARKER_ANIMATION_MS,
      useNativeDriver: true,
    }).start();
    return () => offset.setValue(NO_OFFSET);
  }, [x, y, projection, isMotionReduced, offset]);
  return offset;
}

/** `inverseScale` keeps the marker's size while the map is pinched. */
function VectorMarker({ id, x, y, projection, buttonLabel, inverseScale, onPress, ...symbolProps }) {
  const offset = useSlideOffset(x, y, projection);
  const layout = {
    left: x - HALF_SIZE,
    top: y - HALF_SIZE,
    zIndex: getMarkerZIndex(symbolProps),
    transform: [{ scale: inverseScale }],
  };
  // The symbol's box overflows the touch target, and must not take the touches of its neighbours.
  const symbol = (
    <Animated.View style={[styles.noPointerEvents, { transform: offset.getTranslateTransform() }]}>
      <MarkerSymbol {...symbolProps} />
    </Animated.View>
  );

  if (!buttonLabel) {
    return <Animated.View style={[styles.target, styles.noPointerEvents, layout]}>{symbol}</Animated.View>;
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
  noPointerEvents: { pointerEvents: 'none' },
});
