import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const DEFAULT_MIN_TEXT_WIDTH = 128;

/**
 * A row with a title and a subtitle. With `onPress` and no `trailing` it ends in a chevron. Each text wraps
 * in full, unless `maxLineCount` limits it. A `trailing` element that would leave the text less than
 * `minTextWidth` moves below it.
 *
 *   <ItemRow leading={<IconTile icon="moon-outline" />} title="Appearance" subtitle="Dark" onPress={open} />
 */
export default function ItemRow({
  leading,
  title,
  subtitle,
  trailing,
  maxLineCount,
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Row canWrap style={styles.content}>
        <Column gap="xxs" style={[styles.text, { flexBasis: minTextWidth }]}>
          <Text variant="bodyStrong" numberOfLines={maxLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" color="textMuted" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, columnGap: spacing.md, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
