import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { radii, sizes, spacing } from '../../theme/tokens';
import { preventLineBreaks } from '../../utils/text';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const DEFAULT_ICONS = {
  error: 'alert-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle',
};

/**
 * A sentence in a tinted box. With `action` the whole box is a button.
 *
 *   <Notice tone="error" text="Seal number is not readable." action={{ label: 'Retake', onPress }} />
 */
export default function Notice({ text, tone = 'plain', icon, action, style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const boxStyle = [styles.box, { backgroundColor: colors[background] }, style];

  const content = (
    <Row align="flex-start">
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'} size={18} color={foreground} />
      <Text variant="small" color={foreground} aria-live={tone === 'error' ? 'polite' : 'off'}>
        {text}
        {action && ' '}
        {action && (
          <Text variant="smallStrong" color={foreground} style={styles.actionLabel}>
            {preventLineBreaks(action.label)}
          </Text>
        )}
      </Text>
    </Row>
  );

  if (!action) return <View style={boxStyle}>{content}</View>;
  return (
    <Touchable onPress={action.onPress} style={[boxStyle, styles.button]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', padding: spacing.md, borderRadius: radii.field },
  button: { minHeight: sizes.touchTarget },
  actionLabel: { textDecorationLine: 'underline' },
});
