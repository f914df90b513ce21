import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countCompletedSteps, JOB_STEPS } from '../../domain/jobs';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';
import { Row } from '../ui';

/** One bar for each of the seven steps. */
export default function JobProgress({ status, isOnFill = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const completedCount = countCompletedSteps(status);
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
          style={[styles.bar, { backgroundColor: index < completedCount ? completedColor : remainingColor }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 5, borderRadius: radii.pill },
});
