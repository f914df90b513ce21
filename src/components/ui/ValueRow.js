import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Row from './Row';
import Text from './Text';

/**
 * A label and its value, for a RowGroup. Use `valueVariant="bodyStrong"` for words.
 *
 *   <ValueRow label="Licence number" value="4029 0001 7KDP" />
 */
export default function ValueRow({ label, value, valueVariant = 'mono' }) {
  return (
    <Row accessible gap="lg" justify="space-between" style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant={valueVariant} align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { flexShrink: 0, maxWidth: '55%' },
});
