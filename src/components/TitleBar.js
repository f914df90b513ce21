import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import HeaderSurface from './HeaderSurface';
import { Row, Text } from './ui';

/** A tab's header: a large title, `actions` beside it, and `children`, such as SegmentTabs, below it. */
export default function TitleBar({ title, actions, children }) {
  return (
    <HeaderSurface>
      <Row style={styles.row}>
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
