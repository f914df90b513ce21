import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { findAllocation } from '../../../domain/orders';
import { useOrder } from '../useOrders';
import ExcessNotice from './ExcessNotice';
import { toOrderLoad } from './orderLoads';

/** What moving `job`, which has an order, to the transporter of `driver` means for that order. */
export default function TransferNotice({ job, driver }) {
  const { t } = useTranslation();
  const { data: order } = useOrder(job.orderId);
  if (order && !findAllocation(order, driver.transporterId)) {
    return (
      <Notice
        tone="error"
        text={t('orders.dispatch.mismatch.driver', { name: driver.name, ref: order.ref })}
      />
    );
  }

  const { transporterId, weightT } = toOrderLoad(job);
  return (
    <ExcessNotice
      orderId={job.orderId}
      addedLoads={[
        { transporterId, weightT: -weightT },
        { transporterId: driver.transporterId, weightT },
      ]}
    />
  );
}
