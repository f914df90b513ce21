import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DocumentLinkRow from '../../components/documents/DocumentLinkRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import TitleBar from '../../components/TitleBar';
import { EmptyState, GroupedRow, RowGroupSkeleton } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import OfflineFilesStatus from './OfflineFilesStatus';
import ScopeTabs from './ScopeTabs';
import { useOfflineDocumentRows } from './useOfflineDocumentRows';
import WeighbridgeBillRow from './WeighbridgeBillRow';

function renderRow({ item: { item, frame } }) {
  const isDocument = 'scope' in item;
  return (
    <GroupedRow {...frame}>
      {isDocument ? <DocumentLinkRow document={item} /> : <WeighbridgeBillRow bill={item} />}
    </GroupedRow>
  );
}

export default function DriverDocumentsScreen() {
  const { t } = useTranslation();
  const { transporterName } = useCurrentUser();
  const [scope, setScope] = useState('job');
  const list = useOfflineDocumentRows(scope);

  const titleBar = (
    <TitleBar title={t('tabs.Documents')}>
      <ScopeTabs scope={scope} onChange={setScope} />
    </TitleBar>
  );

  return (
    <Screen header={titleBar}>
      <PagedList
        key={scope}
        list={list}
        renderItem={renderRow}
        ListFooterComponent={list.items && <OfflineFilesStatus files={list.items.map((row) => row.item)} />}
        ListFooterComponentStyle={styles.footer}
        skeleton={<RowGroupSkeleton rowCount={4} />}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t('documents.empty.title')}
            message={t(`documents.empty.driver.${scope}`, { transporterName })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});
