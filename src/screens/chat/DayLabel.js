import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui';
import { spacing } from '../../theme/tokens';
import { formatDay } from '../../utils/dates';

export default function DayLabel({ time }) {
  return (
    <Text role="heading" variant="smallStrong" color="textMuted" align="center" style={styles.label}>
      {formatDay(time)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.md },
});
