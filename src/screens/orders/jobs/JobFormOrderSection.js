import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, IconTile, ItemRow, Notice, RowGroup } from '../../../components/ui';
import { findAllocation, findOrderMismatch } from '../../../domain/orders';
import { spacing } from '../../../theme/tokens';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import FormSection from '../../jobs/form/FormSection';
import { setFormValues } from '../../jobs/form/jobValues';
import RowError from '../../jobs/form/RowError';
import { formatOrderIdentity, formatRemainder } from '../orderText';
import { useOrder, useOrders } from '../useOrders';

function SelectedOrder({ orderId, isEditing, onRemove }) {
  const { t } = useTranslation();
  const { data: order } = useOrder(orderId);

  // Until the order has loaded, the server alone checks the job.
  function validateJob(value, { drivers, ...load }) {
    if (!order || !value) return undefined;
    if (order.status === 'closed' && !isEditing) {
      return t('orders.dispatch.mismatch.closed', { ref: order.ref });
    }
    const field = findOrderMismatch(order, load);
    if (field) {
      return t(`orders.dispatch.mismatch.${field}`, {
        ref: order.ref,
        name: order[field].name ?? order.cargo,
      });
    }
    const driver = drivers.find(({ transporterId }) => !findAllocation(order, transporterId));
    return driver && t('orders.dispatch.mismatch.driver', { ref: order.ref, name: driver.name });
  }

  const { fieldState } = useController({ name: 'orderId', rules: { validate: validateJob } });
  const removeButton = !isEditing && (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('orders.dispatch.remove')}
      onPress={onRemove}
      style={styles.removeButton}
    />
  );

  return (
    <FormSection title={t('orders.order')}>
      <RowGroup>
        <>
          <ItemRow
            leading={<IconTile icon="layers-outline" />}
            title={order?.ref ?? t('common.loading')}
            subtitle={
              order &&
              joinDetails(order.customerName, order.customerRef, preventLineBreaks(formatRemainder(order)))
            }
            trailing={removeButton}
          />
          <RowError error={fieldState.error} />
        </>
      </RowGroup>
    </FormSection>
  );
}

/** A job that is on no order is in no statement, so a load that fits an open order is offered to it. */
function OrderSuggestions({ load, onSelect }) {
  const { t } = useTranslation();
  const { items: orders = [] } = useOrders({ status: 'open' });

  return orders
    .filter((order) => !findOrderMismatch(order, load))
    .map((order) => (
      <Notice
        key={order.id}
        tone="info"
        icon="layers-outline"
        style={styles.suggestion}
        text={t('orders.dispatch.suggestion', { order: formatOrderIdentity(order) })}
        action={{ label: t('orders.dispatch.add'), onPress: () => onSelect(order.id) }}
      />
    ));
}

/** The job form's `orderId`. It renders nothing while the load has no order and fits none. */
export default function JobFormOrderSection({ isEditing }) {
  const form = useFormContext();
  const [orderId, cargo, loading, offloading] = useWatch({
    name: ['orderId', 'cargo', 'loading', 'offloading'],
  });

  function changeOrder(newOrderId) {
    form.clearErrors('orderId');
    setFormValues(form, { orderId: newOrderId });
  }

  if (orderId) {
    return <SelectedOrder orderId={orderId} isEditing={isEditing} onRemove={() => changeOrder(null)} />;
  }
  if (isEditing || !loading || !offloading) return null;
  return <OrderSuggestions load={{ cargo, loading, offloading }} onSelect={changeOrder} />;
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
  suggestion: { marginBottom: spacing.sm },
});
