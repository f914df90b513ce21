import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row with a title and a subtitle. With `onPress` and no `trailing` it ends in a chevron.
 *
 *   <ItemRow leading={<IconTile icon="moon-outline" />} title="Appearance" subtitle="Dark" onPress={open} />
 */
export default function ItemRow({ leading, title, subtitle, trailing, ...props }) {
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Column flex={1} gap="xxs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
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
});
