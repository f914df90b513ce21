import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Card from './Card';
import Divider from './Divider';
import GroupTitle from './GroupTitle';
import Row from './Row';

/**
 * A card of rows with dividers between them. `action` stands beside the title.
 *
 *   <RowGroup title="Proof" action={<Button … />}><ItemRow … /></RowGroup>
 */
export default function RowGroup({ title, action, children }) {
  return (
    <Card style={styles.card}>
      {title && (
        <Row justify="space-between" style={styles.header}>
          <GroupTitle>{title}</GroupTitle>
          {action}
        </Row>
      )}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {(Boolean(title) || index > 0) && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.lg },
  header: { minHeight: sizes.touchTarget },
});
