import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

/** Like a ValueRow, but the amount never wraps: it moves below a label that would be left too narrow. */
export default function AmountRow({ label, value }) {
  return (
    <Row accessible gap="md" canWrap justify="flex-end" style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="mono" style={styles.amount}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { flexGrow: 1, flexBasis: '40%' },
  amount: { flexShrink: 0 },
});
