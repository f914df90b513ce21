import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme/tokens';
import ListCell from './ListCell';
import PullToRefresh from './PullToRefresh';
import ScrollBody from './ScrollBody';
import StaleDataNotice from './StaleDataNotice';
import { Column, ErrorState } from './ui';

/**
 * A virtualised list with paging, pull to refresh, and its loading, empty and error states. `list` comes from
 * usePagedQuery. A search box belongs above the list, not in `header`, which remounts between states.
 *
 *   <PagedList list={list} renderItem={renderJob} skeleton={<JobListSkeleton />} emptyState={<EmptyState … />} />
 */
export default function PagedList({ list, header, skeleton, emptyState, ...listProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const { items, error, refetch, loadNextPage, isLoadingNextPage } = list;

  const listHeader = (list.staleSince || header) && (
    <Column gap="md">
      <StaleDataNotice query={list} />
      {header}
    </Column>
  );

  if (!items?.length) {
    const pendingState = error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
    return (
      <ScrollBody onRefresh={refetch}>
        {listHeader}
        {items ? emptyState : pendingState}
      </ScrollBody>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      CellRendererComponent={ListCell}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      // By default an item that arrives at the top is inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
      ListHeaderComponent={listHeader || null}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        isLoadingNextPage ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : null
      }
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
