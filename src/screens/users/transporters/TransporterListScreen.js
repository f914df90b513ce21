import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListToolbar from '../../../components/ListToolbar';
import NavigationBar from '../../../components/NavigationBar';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import {
  EmptyState,
  GroupedRow,
  IconTile,
  ItemRow,
  RowGroupSkeleton,
  SearchField,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useSession';
import { useTransporters } from '../../../hooks/useUsers';
import { flattenGroups } from '../../../utils/rowGroups';
import { joinDetails, matchesSearch } from '../../../utils/text';

function TransporterRow({ transporter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, registrationNo, driverCount = 0, invitationCount } = transporter;

  return (
    <ItemRow
      leading={<IconTile icon="business-outline" />}
      title={name}
      subtitle={joinDetails(
        t('transporters.driverCount', { count: driverCount }),
        invitationCount > 0 && t('transporters.invitedCount', { invitationCount }),
        registrationNo,
      )}
      onPress={() => navigation.navigate('EditTransporter', { transporter })}
    />
  );
}

export default function TransporterListScreen({ navigation }) {
  const { t } = useTranslation();
  const { organisationName } = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const list = useTransporters();
  const matches = list.items?.filter(({ name, registrationNo }) =>
    matchesSearch(searchText, [name, registrationNo]),
  );

  const emptyState = searchText ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('transporters.noMatch.title')}
      message={t('transporters.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon="business-outline"
      title={t('transporters.empty.title')}
      message={t('transporters.empty.message')}
      action={{
        icon: 'person-add',
        label: t('users.invite.submit.transporter'),
        onPress: () => navigation.navigate('Invite'),
      }}
    />
  );

  return (
    <Screen header={<NavigationBar title={t('transporters.title')} subtitle={organisationName} />}>
      <ListToolbar>
        <SearchField label={t('transporters.search')} value={searchText} onChangeText={setSearchText} />
      </ListToolbar>
      <PagedList
        list={{ ...list, items: matches && flattenGroups([{ items: matches }]) }}
        renderItem={({ item: row }) => (
          <GroupedRow {...row.frame}>
            <TransporterRow transporter={row.item} />
          </GroupedRow>
        )}
        skeleton={<RowGroupSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
