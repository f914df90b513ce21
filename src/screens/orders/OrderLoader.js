import { useTranslation } from 'react-i18next';
import PendingRecordScreen from '../../components/PendingRecordScreen';
import { useOrder } from './useOrders';

/** Renders `children(order, query)` once the order is available, and until then a screen that says why it is not. */
export default function OrderLoader({ orderId, title, children }) {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  if (query.data) return children(query.data, query);

  return (
    <PendingRecordScreen
      title={title}
      missingIcon="layers-outline"
      missingTitle={t('orders.missing')}
      error={query.error}
      onRetry={query.refetch}
    />
  );
}
