import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Row from './Row';
import Text from './Text';

/**
 * A label and its value, for a RowGroup. Use `valueVariant="bodyStrong"` for words. A value that does not fit
 * beside its label moves below it.
 *
 *   <ValueRow label="Licence number" value="4029 0001 7KDP" />
 */
export default function ValueRow({ label, value, valueVariant = 'mono' }) {
  return (
    <Row accessible canWrap justify="space-between" style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant={valueVariant}>{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, rowGap: spacing.xxs, paddingVertical: spacing.md },
});
