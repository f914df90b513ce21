import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Underlined tabs for a TitleBar. A count above zero follows its label. When the tabs do not fit the window, their
 * text is smaller and each count is below its label. They scroll sideways only if they still do not fit.
 *
 *   <SegmentTabs tabs={[{ value: 'assigned', label: 'Assigned', count: 2 }]} value={segment} onChange={setSegment} />
 */
export default function SegmentTabs({ tabs, value, onChange }) {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const [overflow, setOverflow] = useState(null);
  // A measurement does not apply to the labels of another language.
  const isCompact = overflow?.label === tabs[0].label && windowWidth < overflow.contentWidth;

  function recordOverflow(contentWidth) {
    if (!isCompact && contentWidth > Math.ceil(windowWidth)) {
      setOverflow({ label: tabs[0].label, contentWidth });
    }
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={recordOverflow}
      style={styles.scrollView}
      contentContainerStyle={[styles.tabList, isCompact && styles.compactTabList]}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[
              styles.tab,
              isCompact && styles.compactTab,
              { borderColor: isSelected ? colors.primary : colors.transparent },
            ]}
          >
            <Text
              variant={isCompact ? 'control' : 'bodyStrong'}
              color={isSelected ? 'info' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {tab.count ? [tab.label, tab.count].join(isCompact ? '\n' : ' ') : tab.label}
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
  compactTabList: { paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
  },
  compactTab: { justifyContent: 'flex-start', paddingVertical: spacing.xs },
});
