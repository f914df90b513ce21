import { useTranslation } from 'react-i18next';
import DocumentLinkRow from '../../components/documents/DocumentLinkRow';
import PagedList from '../../components/PagedList';
import { EmptyState, GroupedRow, RowGroupSkeleton } from '../../components/ui';
import { flattenGroups } from '../../utils/rowGroups';

/** The staff's list of documents, with its empty state. */
export default function DocumentList({ list, isOwnerShown, isSearch = false, emptyMessage, onAdd }) {
  const { t } = useTranslation();
  const emptyState = isSearch ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('documents.noMatch.title')}
      message={t('documents.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={t('documents.empty.title')}
      message={emptyMessage}
      action={{ icon: 'add', label: t('documents.add'), onPress: onAdd }}
    />
  );

  return (
    <PagedList
      list={{ ...list, items: list.items && flattenGroups([{ items: list.items }]) }}
      renderItem={({ item: row }) => (
        <GroupedRow {...row.frame}>
          <DocumentLinkRow document={row.item} isOwnerShown={isOwnerShown} />
        </GroupedRow>
      )}
      skeleton={<RowGroupSkeleton />}
      emptyState={emptyState}
    />
  );
}
