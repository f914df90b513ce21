import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import NavigationBar from '../../components/NavigationBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import ShowMoreButton from '../../components/ShowMoreButton';
import { Button, EmptyState, GroupedRow, Notice, RowGroupSkeleton, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCurrentUser } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { normalizeDigits } from '../../utils/text';
import InvitationRow from './InvitationRow';
import InvitationSheet from './InvitationSheet';
import PersonRow from './PersonRow';
import { usePeopleRows } from './usePeopleRows';

export default function PeopleScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const [openInvitation, setOpenInvitation] = useState(null);
  const query = useDebouncedValue(normalizeDigits(searchText).trim());
  const list = usePeopleRows(query);
  const isOnlyUser = !query && list.items?.every(({ id }) => id === user.id);

  function renderRowContent(item) {
    if (item.pagedList) return <ShowMoreButton list={item.pagedList} />;
    if (item.invitedBy) return <InvitationRow invitation={item} onPress={() => setOpenInvitation(item)} />;
    return <PersonRow person={item} />;
  }

  const header = (
    <NavigationBar
      title={t('people.title')}
      subtitle={user.transporterName ?? user.organisationName}
      actions={
        <Button
          size="pill"
          icon="person-add"
          label={t('people.invite.action')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <SearchField
        label={t('people.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      <PagedList
        list={list}
        header={isOnlyUser ? <Notice tone="info" text={t(`people.onlyUser.${user.role}`)} /> : null}
        renderItem={({ item: row }) => <GroupedRow {...row.frame}>{renderRowContent(row.item)}</GroupedRow>}
        skeleton={<RowGroupSkeleton />}
        emptyState={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('people.noResults.title')}
            message={t('people.noResults.message')}
          />
        }
      />
      {openInvitation && (
        <InvitationSheet invitation={openInvitation} onClose={() => setOpenInvitation(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
});
