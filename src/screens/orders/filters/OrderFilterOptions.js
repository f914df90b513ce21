import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import ListCard from '../../../components/ListCard';
import { SearchField } from '../../../components/ui';
import { formatOrderIdentity, formatOrderTitle } from '../orderText';
import { useOrders } from '../useOrders';
import { toOrderFilter } from './jobFilters';

export default function OrderFilterOptions({ value, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const list = useOrders({ searchText });

  return (
    <>
      <SearchField label={t('orders.search')} value={searchText} onChangeText={setSearchText} />
      <ListCard
        list={list}
        emptyText={t('forms.noOptions')}
        renderRow={(order) => (
          <ChoiceRow
            key={order.id}
            title={formatOrderTitle(order)}
            subtitle={formatOrderIdentity(order)}
            isChecked={order.id === value?.id}
            onPress={() => onSelect(toOrderFilter(order))}
          />
        )}
      />
    </>
  );
}
