import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';

/**
 * Fills a screen that has nothing to show. `action` holds Button props.
 *
 *   <EmptyState icon="cube-outline" title="No jobs yet" message="…" action={{ label: 'New job', onPress }} />
 */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Column align="center" gap="md" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={96} />
      <Text role="heading" variant="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button size="pill" style={styles.spaced} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  spaced: { marginTop: spacing.sm },
});
