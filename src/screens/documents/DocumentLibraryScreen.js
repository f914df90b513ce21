import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListToolbar from '../../components/ListToolbar';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import { Button, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDocumentList } from '../../hooks/useDocuments';
import { useCurrentUser } from '../../hooks/useSession';
import DocumentList from './DocumentList';
import ScopeTabs from './ScopeTabs';

/** The staff's documents. Params: optionally `scope`. */
export default function DocumentLibraryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const scope = route.params?.scope ?? 'job';
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const list = useDocumentList({ scope, query });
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
      <ListToolbar>
        <SearchField label={t('documents.search')} value={searchText} onChangeText={setSearchText} />
      </ListToolbar>
      <DocumentList
        key={scope}
        list={list}
        isOwnerShown={isOwnerShown}
        isSearch={Boolean(query)}
        emptyMessage={t(`documents.empty.staff.${scope}`)}
        onAdd={addDocument}
      />
    </Screen>
  );
}
