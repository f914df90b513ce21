import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

/** The error under a row that represents a form field. It renders nothing without an error. */
export default function RowError({ error }) {
  return error ? <Notice tone="error" text={error.message} style={styles.notice} /> : null;
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md, paddingVertical: spacing.sm },
});
