import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

/** Like a ValueRow, but the label wraps so that the amount never does. */
export default function AmountRow({ label, value }) {
  return (
    <Row accessible gap="md" justify="space-between" style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant="mono" style={styles.amount}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  amount: { flexShrink: 0 },
});
