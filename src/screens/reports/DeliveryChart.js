import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../components/ui';
import { formatWeight } from '../../domain/weights';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { formatWithPattern } from '../../utils/dates';
import { clampValue } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import ChartBars from './ChartBars';
import { groupDaysIntoBars } from './chartData';
import { formatPeriod } from './reportPeriods';

const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }));

/** Delivered weight over time. A touch, a drag or a screen reader's swipe selects the bar whose figures show. */
export default function DeliveryChart({ days }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unit, bars } = groupDaysIntoBars(days);
  const [chartWidth, setChartWidth] = useState(1);
  const [requestedIndex, setRequestedIndex] = useState(() => bars.findLastIndex((bar) => bar.jobCount > 0));
  const selectedIndex = clampValue(requestedIndex, 0, bars.length - 1);

  const selectedBar = bars[selectedIndex];
  const dateText =
    unit === 'day' ? formatWithPattern(selectedBar.startDate, 'ddd D MMM') : formatPeriod(selectedBar);
  const valueText = joinDetails(
    formatWeight(selectedBar.deliveredWeightT),
    t('reports.loads', { count: selectedBar.jobCount }),
  );

  function selectTouchedBar({ nativeEvent }) {
    setRequestedIndex(Math.floor((nativeEvent.locationX / chartWidth) * bars.length));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t(`reports.chart.${unit}`)}
      aria-valuemin={1}
      aria-valuemax={bars.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={joinDetails(dateText, valueText)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        setRequestedIndex(selectedIndex + INDEX_STEPS[nativeEvent.actionName])
      }
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedBar}
      onResponderMove={selectTouchedBar}
      style={styles.chart}
    >
      <ChartBars bars={bars} selectedIndex={selectedIndex} />
      <Row
        gap="xs"
        justify="space-between"
        canWrap
        style={[styles.caption, { backgroundColor: colors.onFillShade }]}
      >
        <Text variant="small" color="onFill">
          {dateText}
        </Text>
        <Text variant="smallStrong" color="onFill">
          {valueText}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // 'box-only' makes `locationX` relative to the chart, not to the touched bar.
  chart: { gap: spacing.sm, pointerEvents: 'box-only' },
  caption: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.field },
});
