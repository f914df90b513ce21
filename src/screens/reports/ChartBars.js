import { StyleSheet, View } from 'react-native';
import { Column, Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';
import { formatWithPattern } from '../../utils/dates';

const PLOT_HEIGHT = 92;
// A day with no delivery still shows on the baseline.
const MIN_BAR_HEIGHT = 2;
const MAX_LABELLED_BAR_COUNT = 12;

/** Labels every bar of a short period, and otherwise the first, middle and last date. */
function DateAxis({ bars }) {
  const isEachLabelled = bars.length <= MAX_LABELLED_BAR_COUNT;
  const dates = isEachLabelled
    ? bars.map((bar) => bar.startDate)
    : [bars[0].startDate, bars[Math.floor(bars.length / 2)].startDate, bars.at(-1).endDate];

  return (
    <View style={styles.axis}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="small"
          color="onFillMuted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={isEachLabelled && styles.barLabel}
        >
          {formatWithPattern(date, isEachLabelled ? 'D' : 'D MMM')}
        </Text>
      ))}
    </View>
  );
}

export default function ChartBars({ bars, selectedIndex }) {
  const { colors } = useTheme();
  const maxWeightT = Math.max(1, ...bars.map((bar) => bar.deliveredWeightT));

  return (
    <Column gap="xs">
      <View style={styles.plot}>
        {bars.map((bar, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, (bar.deliveredWeightT / maxWeightT) * PLOT_HEIGHT);
          return (
            <Column key={bar.startDate} flex={1} align="center">
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: colors.onFill },
                  index !== selectedIndex && styles.unselectedBar,
                ]}
              />
            </Column>
          );
        })}
      </View>
      <DateAxis bars={bars} />
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end', height: PLOT_HEIGHT },
  bar: { width: '76%', maxWidth: 64, borderRadius: 6 },
  unselectedBar: { opacity: 0.55 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  barLabel: { flex: 1 },
});
