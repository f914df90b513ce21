import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { getErrorText } from '../utils/errors';
import ShowMoreButton from './ShowMoreButton';
import { Notice, RowGroup, Skeleton, SkeletonGroup, Text } from './ui';

function ListStatus({ list, emptyText }) {
  const { t } = useTranslation();
  if (list.items) return <Text color="textMuted">{emptyText}</Text>;
  if (list.error) {
    const retryAction = { label: t('common.retry'), onPress: () => list.refetch() };
    return <Notice icon="cloud-offline-outline" text={getErrorText(list.error)} action={retryAction} />;
  }
  return (
    <SkeletonGroup>
      <Skeleton width="55%" />
      <Skeleton width="80%" height={10} />
    </SkeletonGroup>
  );
}

/**
 * A RowGroup for a short list, with its loading, empty and error states. `renderRow` returns a keyed element.
 *
 *   <ListCard title="Open jobs" list={list} emptyText="No open jobs." renderRow={renderJob} />
 */
export default function ListCard({ list, emptyText, renderRow, ...groupProps }) {
  return (
    <RowGroup {...groupProps}>
      {list.items?.map(renderRow)}
      {list.hasNextPage && <ShowMoreButton list={list} />}
      {!list.items?.length && (
        <View style={styles.status}>
          <ListStatus list={list} emptyText={emptyText} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.lg },
});
