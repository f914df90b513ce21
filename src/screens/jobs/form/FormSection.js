import { StyleSheet } from 'react-native';
import { Column, GroupTitle } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

export default function FormSection({ title, children }) {
  return (
    <Column gap="md" style={styles.section}>
      <GroupTitle>{title}</GroupTitle>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
});
