import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsMotionReduced } from './useIsMotionReduced';

/** An Animated.Value that goes from 0 to 1 on the native thread after mount. With reduced motion it starts at 1. */
export function useMountAnimation(durationMs) {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(progress, { toValue: 1, duration: durationMs, easing, useNativeDriver: true }).start();
  }, [durationMs, progress]);

  return progress;
}
