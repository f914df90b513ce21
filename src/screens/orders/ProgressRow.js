import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../components/ui';
import { spacing } from '../../theme/tokens';
import OrderProgressBar from './OrderProgressBar';
import { formatDeliveredShare } from './orderText';

/** A row for an order or an allocation. `children` is the text below the bar. */
export default function ProgressRow({ title, totals, onPress, children }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row justify="space-between" canWrap>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="mono">{formatDeliveredShare(totals)}</Text>
      </Row>
      <OrderProgressBar totals={totals} />
      <Text variant="small" color="textMuted">
        {children}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
