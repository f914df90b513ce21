import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListToolbar from '../../components/ListToolbar';
import NavigationBar from '../../components/NavigationBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import {
  Button,
  EmptyState,
  GroupedRow,
  RowGroupSkeleton,
  SearchField,
  SegmentTabs,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useSession';
import OrderRow from './OrderRow';
import { useOrders } from './useOrders';

const STATUSES = ['open', 'closed'];

export default function OrderListScreen({ navigation }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [status, setStatus] = useState('open');
  const [searchText, setSearchText] = useState('');
  const list = useOrders({ status, searchText });
  const emptyReason = searchText.trim() ? 'noMatch' : status;

  const newOrderButton = role === 'admin' && (
    <Button size="pill" icon="add" label={t('orders.new')} onPress={() => navigation.navigate('OrderForm')} />
  );
  const header = (
    <NavigationBar title={t('orders.title')} actions={newOrderButton}>
      <SegmentTabs
        tabs={STATUSES.map((value) => ({ value, label: t(`orders.status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
    </NavigationBar>
  );

  return (
    <Screen header={header}>
      <ListToolbar>
        <SearchField label={t('orders.search')} value={searchText} onChangeText={setSearchText} />
      </ListToolbar>
      <PagedList
        key={status}
        list={list}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === list.items.length - 1}>
            <OrderRow order={item} hasReference />
          </GroupedRow>
        )}
        skeleton={<RowGroupSkeleton />}
        emptyState={
          <EmptyState
            icon="layers-outline"
            title={t(`orders.empty.${emptyReason}.title`)}
            message={t(
              emptyReason === 'open' ? `orders.invitation.${role}` : `orders.empty.${emptyReason}.message`,
            )}
          />
        }
      />
    </Screen>
  );
}
