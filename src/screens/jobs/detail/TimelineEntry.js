import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '../../../components/ui';
import { useTheme } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme/tokens';
import { formatTimestamp } from '../../../utils/dates';

const DOT_SIZE = 12;
const DOT_OFFSET = 5;
// A time that would leave the title less width than this moves below it.
const MIN_TITLE_WIDTH = 112;

/** A dot with a line down to the next entry. An entry with no `at` is still to come. */
export default function TimelineEntry({ title, description, badge, at, lineColor }) {
  const { colors } = useTheme();

  return (
    <Row accessible gap="md" align="stretch">
      <View style={styles.rail}>
        {lineColor && <View style={[styles.line, { backgroundColor: colors[lineColor] }]} />}
        <View style={[styles.dot, { backgroundColor: at ? colors.primary : colors.track }]} />
      </View>
      <Column flex={1} style={lineColor && styles.spaced}>
        <Row align="flex-start" canWrap style={styles.heading}>
          <Row canWrap style={styles.title}>
            <Text variant={at ? 'bodyStrong' : 'body'} color={at ? 'text' : 'textMuted'}>
              {title}
            </Text>
            {badge}
          </Row>
          {at && (
            <Text variant="mono" color="textMuted">
              {formatTimestamp(at)}
            </Text>
          )}
        </Row>
        {Boolean(description) && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { width: DOT_SIZE, alignItems: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: DOT_OFFSET, borderRadius: radii.pill },
  line: { position: 'absolute', top: DOT_OFFSET, bottom: -DOT_OFFSET, width: 2 },
  heading: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH, rowGap: spacing.xxs },
  spaced: { paddingBottom: spacing.md },
});
