import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';
import { useIsShortWindow } from './useIsShortWindow';

/**
 * Fills a screen that has nothing to show. `action` holds Button props.
 *
 *   <EmptyState icon="cube-outline" title="No jobs yet" message="…" action={{ label: 'New job', onPress }} />
 */
export default function EmptyState({ icon, tone, title, message, action }) {
  const isShortWindow = useIsShortWindow();

  return (
    <Column
      align="center"
      gap={isShortWindow ? 'xs' : 'md'}
      style={[styles.container, isShortWindow && styles.compact]}
    >
      <IconTile icon={icon} tone={tone} size={isShortWindow ? 56 : 96} />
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
  compact: { padding: spacing.sm },
  spaced: { marginTop: spacing.sm },
});
