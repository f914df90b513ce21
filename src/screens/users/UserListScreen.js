import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListToolbar from '../../components/ListToolbar';
import NavigationBar from '../../components/NavigationBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import ShowMoreButton from '../../components/ShowMoreButton';
import {
  Avatar,
  Button,
  EmptyState,
  GroupedRow,
  ItemRow,
  RowGroupSkeleton,
  SearchField,
} from '../../components/ui';
import UserStatusBadge from '../../components/users/UserStatusBadge';
import { formatRoleAndTransporter } from '../../domain/users';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCurrentUser, useIsAdmin } from '../../hooks/useSession';
import { formatPhone } from '../../utils/phoneNumbers';
import { normalizeDigits, preventLineBreaks } from '../../utils/text';
import FleetActions from './FleetActions';
import InvitationSheet from './InvitationSheet';
import UserRow from './UserRow';
import { useUserRows } from './useUserRows';

function InvitationRow({ invitation, onPress }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const roleText = isAdmin ? formatRoleAndTransporter(invitation) : t(`roles.${invitation.role}`);
  return (
    <ItemRow
      leading={<Avatar name={invitation.name} tone="neutral" />}
      title={invitation.name}
      subtitle={`${roleText}\n${preventLineBreaks(formatPhone(invitation.phone))}`}
      trailing={<UserStatusBadge status={invitation.isExpired ? 'expired' : 'pending'} />}
      onPress={onPress}
    />
  );
}

export default function UserListScreen({ navigation }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const [openInvitation, setOpenInvitation] = useState(null);
  const query = useDebouncedValue(normalizeDigits(searchText).trim());
  const list = useUserRows(query);
  const isOnlyUser = !query && list.items?.every(({ id }) => id === currentUser.id);

  function renderRowContent(item) {
    if (item.pagedList) return <ShowMoreButton list={item.pagedList} />;
    if (item.invitedBy) return <InvitationRow invitation={item} onPress={() => setOpenInvitation(item)} />;
    return <UserRow user={item} />;
  }

  const header = (
    <NavigationBar
      title={t('users.title')}
      subtitle={currentUser.transporterName ?? currentUser.organisationName}
      actions={
        <Button
          size="pill"
          icon="person-add"
          label={t('users.invite.action')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <ListToolbar>
        <SearchField label={t('users.search')} value={searchText} onChangeText={setSearchText} />
      </ListToolbar>
      <PagedList
        list={list}
        header={searchText ? null : <FleetActions isOnlyUser={isOnlyUser} />}
        renderItem={({ item: row }) => <GroupedRow {...row.frame}>{renderRowContent(row.item)}</GroupedRow>}
        skeleton={<RowGroupSkeleton />}
        emptyState={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('users.noResults.title')}
            message={t('users.noResults.message')}
          />
        }
      />
      {openInvitation && (
        <InvitationSheet invitation={openInvitation} onClose={() => setOpenInvitation(null)} />
      )}
    </Screen>
  );
}
