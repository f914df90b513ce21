import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '../../../components/ui';
import { useTheme } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme/tokens';

/** `warnings` comes from listProofWarnings. One shared box leaves more height for the file than a Notice for each. */
export default function ProofWarnings({ warnings }) {
  const { colors } = useTheme();
  if (warnings.length === 0) return null;

  return (
    <Column gap="xs" style={[styles.box, { backgroundColor: colors.warningBackground }]}>
      {warnings.map(({ icon, text }) => (
        <Row key={icon} align="flex-start">
          <Icon name={icon} size={18} color="warning" />
          <Text variant="small" color="warning">
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.field },
});
