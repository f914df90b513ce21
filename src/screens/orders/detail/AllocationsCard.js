import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { getUnallocatedWeightT } from '../../../domain/orders';
import { formatWeight } from '../../../domain/weights';
import { joinDetails } from '../../../utils/text';
import { toOrderFilter } from '../filters/jobFilters';
import { formatHaulageRate, formatRemainder } from '../orderText';
import ProgressRow from '../ProgressRow';

/** Each transporter's progress, for an admin. A row opens that transporter's loads. */
export default function AllocationsCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unallocatedWeightT = getUnallocatedWeightT(order);

  function openLoads({ transporterId, transporterName }) {
    const filters = {
      order: toOrderFilter(order),
      transporter: { id: transporterId, name: transporterName },
    };
    navigation.navigate('JobSearch', { filters });
  }

  return (
    <RowGroup title={t('orders.transporters')}>
      {order.allocations.map((allocation) => (
        <ProgressRow
          key={allocation.transporterId}
          title={allocation.transporterName}
          totals={allocation}
          onPress={() => openLoads(allocation)}
        >
          {joinDetails(
            allocation.inTransitCount > 0 &&
              t('orders.loadCount.inTransitCount', { loadCount: allocation.inTransitCount }),
            formatRemainder(allocation),
            formatHaulageRate(allocation, order),
          )}
        </ProgressRow>
      ))}
      {unallocatedWeightT > 0 && order.status === 'open' && (
        <ItemRow
          leading={<IconTile icon="add" />}
          title={t('orders.unallocated', { weight: formatWeight(unallocatedWeightT) })}
          subtitle={t('orders.unallocatedHint')}
          onPress={() => navigation.navigate('OrderForm', { orderId: order.id })}
        />
      )}
    </RowGroup>
  );
}
