import { useTranslation } from 'react-i18next';
import DocumentLinkRow from '../../components/documents/DocumentLinkRow';
import NavigationBar from '../../components/NavigationBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { Button, EmptyState, GroupedRow, RowGroupSkeleton } from '../../components/ui';
import { useDocumentList } from '../../hooks/useDocuments';
import { useCurrentUser } from '../../hooks/useSession';
import { flattenGroups } from '../../utils/rowGroups';
import ScopeTabs from './ScopeTabs';

/** The staff's documents. Params: optionally `scope`. */
export default function DocumentLibraryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const scope = route.params?.scope ?? 'job';
  const list = useDocumentList({ scope });
  const isOwnerShown = scope !== 'company' || user.role === 'admin';
  const addDocument = () => navigation.navigate('AddDocument', { draft: { scope } });

  const header = (
    <NavigationBar
      title={t('tabs.Documents')}
      subtitle={user.transporterName ?? user.organisationName}
      actions={<Button size="pill" icon="add" label={t('common.add')} onPress={addDocument} />}
    >
      <ScopeTabs scope={scope} onChange={(newScope) => navigation.setParams({ scope: newScope })} />
    </NavigationBar>
  );

  return (
    <Screen header={header}>
      <PagedList
        key={scope}
        list={{ ...list, items: list.items && flattenGroups([{ items: list.items }]) }}
        renderItem={({ item: row }) => (
          <GroupedRow {...row.frame}>
            <DocumentLinkRow document={row.item} isOwnerShown={isOwnerShown} />
          </GroupedRow>
        )}
        skeleton={<RowGroupSkeleton />}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t('documents.empty.title')}
            message={t(`documents.empty.staff.${scope}`)}
            action={{ icon: 'add', label: t('documents.add'), onPress: addDocument }}
          />
        }
      />
    </Screen>
  );
}
