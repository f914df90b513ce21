import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { spacing } from '../../theme/tokens';

const PULSE_DURATION_MS = 1400;

/**
 * Pulses the skeletons inside it, and announces that the screen is loading.
 *
 *   <SkeletonGroup><Card><Skeleton /></Card></SkeletonGroup>
 */
export default function SkeletonGroup({ children }) {
  const { t } = useTranslation();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: spacing.md, opacity }}
    >
      {children}
    </Animated.View>
  );
}
