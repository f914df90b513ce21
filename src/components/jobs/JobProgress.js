import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { countCompletedSteps, JOB_STEPS } from '../../domain/jobs';
import { useMountAnimation } from '../../hooks/useMountAnimation';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';
import { Row } from '../ui';

const FILL_DURATION_MS = 450;

/** Grows from the left when it mounts. */
function AnimatedFill({ color }) {
  const scaleX = useMountAnimation(FILL_DURATION_MS);
  return <Animated.View style={[styles.fill, { backgroundColor: color, transform: [{ scaleX }] }]} />;
}

/** One bar for each of the seven steps. A step that is completed while it is mounted fills its bar from the left. */
export default function JobProgress({ status, isOnFill = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const completedCount = countCompletedSteps(status);
  const [initialCount] = useState(completedCount);
  const staticCount = Math.min(initialCount, completedCount);
  const [completedColor, remainingColor] = isOnFill
    ? [colors.onFill, colors.onFillTrack]
    : [colors.primary, colors.track];

  return (
    <Row
      accessible
      role="img"
      aria-label={t('jobs.progress', { completedCount, stepCount: JOB_STEPS.length })}
      gap="xs"
    >
      {JOB_STEPS.map((step, index) => (
        <View
          key={step.status}
          style={[styles.bar, { backgroundColor: index < staticCount ? completedColor : remainingColor }]}
        >
          {index >= staticCount && index < completedCount && <AnimatedFill color={completedColor} />}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 5, borderRadius: radii.pill },
  fill: { flex: 1, borderRadius: radii.pill, transformOrigin: 'left' },
});
