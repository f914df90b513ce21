import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Underlined tabs for a TitleBar. A count above zero follows its label. With large text they scroll sideways.
 *
 *   <SegmentTabs tabs={[{ value: 'assigned', label: 'Assigned', count: 2 }]} value={segment} onChange={setSegment} />
 */
export default function SegmentTabs({ tabs, value, onChange }) {
  const { colors } = useTheme();

  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.tabList}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.primary : colors.transparent }]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'info' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {tab.count ? `${tab.label} ${tab.count}` : tab.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  tabList: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
  },
});
