import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';

const TRANSITION_DURATION_MS = 200;

/**
 * A bar that is filled to `fraction`, from 0 to 1.
 *
 *   <ProgressBar label="Sending" fraction={0.4} />
 */
export default function ProgressBar({ label, fraction }) {
  const { colors } = useTheme();
  const [scaleX] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    Animated.timing(scaleX, {
      toValue: fraction,
      duration: TRANSITION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [fraction, scaleX]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.primary, transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill },
  fill: { flex: 1, borderRadius: radii.pill, transformOrigin: 'left' },
});
