import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import PullToRefresh from '../../../components/PullToRefresh';
import Screen from '../../../components/Screen';
import StaleDataNotice from '../../../components/StaleDataNotice';
import StatusBanners from '../../../components/StatusBanners';
import { Button, Column, IconTile, ItemRow, Notice, RowGroup } from '../../../components/ui';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useIsAdmin } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { toOrderFilter } from '../filters/jobFilters';
import { countLoads } from '../jobs/orderLoads';
import OrderLoader from '../OrderLoader';
import { describePace, formatLoadCounts } from '../orderText';
import TicketsExportRow from '../TicketsExportRow';
import AllocationsCard from './AllocationsCard';
import OrderDetailsCard from './OrderDetailsCard';
import OrderSummary from './OrderSummary';
import OrderTopBar from './OrderTopBar';
import OwnAllocationCard from './OwnAllocationCard';

const BANNERS_CHILD_INDEX = 1;
const PACE_STYLES = {
  unknown: { tone: 'info', icon: 'time-outline' },
  on_track: { tone: 'success', icon: 'trending-up' },
  behind: { tone: 'warning', icon: 'trending-down' },
  complete: { tone: 'success', icon: 'checkmark-done' },
};

function PaceNotice({ order }) {
  const { t } = useTranslation();
  if (order.status === 'closed') {
    return (
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        text={t('orders.closedNotice', { date: formatDate(order.closedAt) })}
      />
    );
  }
  return <Notice {...PACE_STYLES[order.pace]} text={describePace(order)} />;
}

function OrderDetail({ order, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const paddingBottom = useBottomInset() + spacing.xs;
  const loadCount = countLoads(order);

  const footer = order.status === 'open' && order.allocations.length > 0 && (
    <Button
      icon="paper-plane"
      label={t('orders.assign')}
      onPress={() => navigation.navigate('JobForm', { orderId: order.id })}
    />
  );

  return (
    <Screen header={<OrderTopBar order={order} />} banners={null} footer={footer}>
      <ScrollView
        stickyHeaderIndices={[BANNERS_CHILD_INDEX]}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      >
        <OrderSummary order={order} />
        <View>
          <StatusBanners />
        </View>
        <Column gap="md" style={[styles.sections, { paddingBottom }]}>
          <StaleDataNotice query={query} />
          <PaceNotice order={order} />
          {isAdmin ? <AllocationsCard order={order} /> : <OwnAllocationCard order={order} />}
          {loadCount > 0 && (
            <RowGroup>
              <ItemRow
                leading={<IconTile icon="cube-outline" />}
                title={t('reports.loads', { count: loadCount })}
                subtitle={formatLoadCounts(order)}
                onPress={() => navigation.navigate('JobSearch', { filters: { order: toOrderFilter(order) } })}
              />
              <TicketsExportRow path={`/orders/${order.id}`} reference={order.ref} />
            </RowGroup>
          )}
          <OrderDetailsCard order={order} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

/** Params: `orderId`. */
export default function OrderScreen({ route }) {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('orders.order')}>
      {(order, query) => <OrderDetail order={order} query={query} />}
    </OrderLoader>
  );
}

const styles = StyleSheet.create({
  sections: { padding: spacing.lg },
});
