import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import ListToolbar from '../../components/ListToolbar';
import NavigationBar from '../../components/NavigationBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { DoubleTapOverlay, EmptyState, GroupedRow, RowGroupSkeleton, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useVehicleList } from './useVehicles';
import VehicleListRow from './VehicleListRow';

/** A searchable list of the vehicles that match `criteria`, which are parameters of `GET /vehicles`. */
export default function VehicleSearchModal({ title: listTitle, criteria, onSelect, onClose }) {
  const { t } = useTranslation();
  const title = listTitle ?? t('map.vehicles.search');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const list = useVehicleList({ ...criteria, query: query || undefined });

  function renderVehicle({ item, index }) {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === list.items.length - 1}>
        <VehicleListRow vehicle={item} onSelect={onSelect} />
      </GroupedRow>
    );
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Screen header={<NavigationBar title={title} onBack={onClose} />} banners={null}>
        <ListToolbar>
          <SearchField
            label={t('map.vehicles.searchLabel')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus={!criteria.filter}
          />
        </ListToolbar>
        <PagedList
          list={list}
          keyExtractor={({ driverId }) => driverId}
          renderItem={renderVehicle}
          skeleton={<RowGroupSkeleton />}
          emptyState={
            <EmptyState
              icon="search"
              title={t('map.vehicles.noResultTitle')}
              message={t('map.vehicles.noResultMessage')}
            />
          }
        />
      </Screen>
      <DoubleTapOverlay />
    </Modal>
  );
}
