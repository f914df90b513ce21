import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui';
import { formatDay } from '../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { formatOrderTitle } from './orderText';
import ProgressRow from './ProgressRow';

export default function OrderRow({ order, hasReference = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = order.status === 'open';
  const dateText = t(isOpen ? 'orders.ends' : 'orders.closedOn', {
    day: formatDay(order.closedAt ?? order.endDate, { isInline: true }),
  });

  return (
    <ProgressRow
      title={formatOrderTitle(order)}
      totals={order}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      {hasReference && `${joinDetails(order.ref, order.customerRef)}\n`}
      {joinDetails(order.customerName, preventLineBreaks(dateText))}
      {isOpen && order.pace === 'behind' && (
        <>
          {' · '}
          <Text variant="smallStrong" color="warning">
            {t('orders.behind')}
          </Text>
        </>
      )}
    </ProgressRow>
  );
}
