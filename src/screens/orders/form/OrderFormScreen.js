import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findAllocation } from '../../../domain/orders';
import { useFeedback } from '../../../hooks/useFeedback';
import { useOrganisationDate } from '../../../hooks/useOrganisationDate';
import { joinDetails } from '../../../utils/text';
import OrderLoader from '../OrderLoader';
import { formatOrderTitle } from '../orderText';
import { useOfficeSummary, useOrderMutation } from '../useOrders';
import OrderFormStack from './OrderFormStack';
import {
  adoptOrderValues,
  buildOrderChanges,
  buildOrderInput,
  getEmptyOrderValues,
  getOrderValues,
  getRepeatedOrderValues,
} from './orderValues';
import { useCreateOrder } from './useCreateOrder';

// Until the organisation's currency has loaded, rates show without a symbol.
const UNKNOWN_CURRENCY = { currency: '', currencySymbol: '' };

function NewOrderForm({ repeatedOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const currentDate = useOrganisationDate();
  const { data: summary } = useOfficeSummary();
  const mutation = useCreateOrder();

  function showOrder(order) {
    showSuccess(t('orders.form.created', { ref: order.ref }));
    navigation.replace('Order', { orderId: order.id });
  }

  return (
    <OrderFormStack
      title={t('orders.new')}
      submitLabel={t('orders.form.create')}
      initialValues={
        repeatedOrder ? getRepeatedOrderValues(repeatedOrder, currentDate) : getEmptyOrderValues(currentDate)
      }
      currencyFields={repeatedOrder ?? summary ?? UNKNOWN_CURRENCY}
      mutation={mutation}
      buildRequest={buildOrderInput}
      onSaved={showOrder}
    />
  );
}

function EditOrderForm({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const mutation = useOrderMutation((api, changes) => api.editOrder(order.id, changes));
  const [knownValues, setKnownValues] = useState(() => getOrderValues(order));
  const conflictingPaths =
    mutation.error?.code === 'edit_conflict' ? mutation.error.fieldErrors.map(({ path }) => path) : [];
  const hasConflict = conflictingPaths.length > 0;

  function getFieldName(path) {
    const [field, transporterId] = path.split('.');
    return findAllocation(order, transporterId)?.transporterName ?? t(`orders.field.${field}`);
  }

  // Saving again after a conflict replaces the values that the notice has named.
  function buildRequest(values) {
    const originalValues = adoptOrderValues(knownValues, getOrderValues(order), conflictingPaths);
    setKnownValues(originalValues);
    return buildOrderChanges(originalValues, values);
  }

  function showOrder() {
    showSuccess(t('dispatch.form.edited', { ref: order.ref }));
    navigation.pop();
  }

  return (
    <OrderFormStack
      title={t('orders.edit')}
      subtitle={joinDetails(order.ref, formatOrderTitle(order))}
      submitLabel={t(hasConflict ? 'dispatch.form.overwrite' : 'dispatch.form.save')}
      conflictText={
        hasConflict && t('orders.form.conflict', { fields: conflictingPaths.map(getFieldName).join(', ') })
      }
      initialValues={knownValues}
      currencyFields={order}
      mutation={mutation}
      buildRequest={buildRequest}
      onSaved={showOrder}
    />
  );
}

/** With the param `orderId` it edits that order; with `repeatOrderId` it starts a new order from that one. */
export default function OrderFormScreen({ route }) {
  const { t } = useTranslation();
  const { orderId, repeatOrderId } = route.params ?? {};
  if (!orderId && !repeatOrderId) return <NewOrderForm />;

  return (
    <OrderLoader orderId={orderId ?? repeatOrderId} title={t(orderId ? 'orders.edit' : 'orders.new')}>
      {(order) => (orderId ? <EditOrderForm order={order} /> : <NewOrderForm repeatedOrder={order} />)}
    </OrderLoader>
  );
}
