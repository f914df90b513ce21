import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/**
 * A short status in a pill.
 *
 *   <Badge tone="neutral" icon="time-outline" label="Queued" />
 */
export default function Badge({ label, icon, tone = 'info', ...props }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]} {...props}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.field },
});
