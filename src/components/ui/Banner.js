import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A full-width strip under a screen's header. `background` is a palette colour that carries white text.
 *
 *   <Banner background="danger" icon="location-outline" text="Location off" action={{ label: 'Turn on', onPress }} />
 */
export default function Banner({ background, icon, text, action }) {
  const { colors } = useTheme();
  const Container = action ? Touchable : View;

  return (
    <Container onPress={action?.onPress} style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color="onFill" />
      <Text variant="smallStrong" color="onFill" aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Text variant="smallStrong" color="onFill" style={styles.actionLabel}>
          {action.label}
        </Text>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
