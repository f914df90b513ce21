import { Notice } from '../../../components/ui';
import { useOrder } from '../useOrders';
import { describeExcess } from './orderLoads';

/** Warns, and never blocks, when `addedLoads` exceed what is left. Each is `{ transporterId, weightT }`, negative for a removal. */
export default function ExcessNotice({ orderId, addedLoads }) {
  const { data: order } = useOrder(orderId);
  const text = order && describeExcess(order, addedLoads);
  return text ? <Notice tone="warning" text={text} /> : null;
}
