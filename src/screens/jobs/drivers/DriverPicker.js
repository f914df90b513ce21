import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListToolbar from '../../../components/ListToolbar';
import PagedList from '../../../components/PagedList';
import { EmptyState, GroupedRow, RowGroupSkeleton, SearchField } from '../../../components/ui';
import { useActiveDrivers } from '../useDispatch';
import DriverOption from './DriverOption';

/** A searchable, paged list of the active drivers, of one transporter when `transporterId` is given. */
export default function DriverPicker({ selectedIds, canSelectMany = false, transporterId, header, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const list = useActiveDrivers({ searchText, transporterId });

  function renderDriver({ item: driver, index }) {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === list.items.length - 1}>
        <DriverOption
          driver={driver}
          role={canSelectMany ? 'checkbox' : 'radio'}
          isSelected={selectedIds.includes(driver.id)}
          onPress={() => onPress(driver)}
        />
      </GroupedRow>
    );
  }

  const emptyState = searchText ? (
    <EmptyState
      icon="search"
      title={t('dispatch.drivers.noMatch.title')}
      message={t('dispatch.drivers.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('dispatch.drivers.empty.title')}
      message={t('dispatch.drivers.empty.message')}
      action={{
        icon: 'person-add',
        label: t('dispatch.setup.inviteDriver.action'),
        onPress: () => navigation.navigate('Invite', { role: 'driver' }),
      }}
    />
  );

  return (
    <>
      <ListToolbar>
        <SearchField label={t('driverPicker.search')} value={searchText} onChangeText={setSearchText} />
      </ListToolbar>
      <PagedList
        list={list}
        header={searchText && canSelectMany ? undefined : header}
        renderItem={renderDriver}
        extraData={selectedIds}
        skeleton={<RowGroupSkeleton />}
        emptyState={emptyState}
      />
    </>
  );
}
