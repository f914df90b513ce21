import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import { ConfirmSheet } from '../../../components/ui';
import { findAllocation } from '../../../domain/orders';
import { useFeedback } from '../../../hooks/useFeedback';
import { joinDetails } from '../../../utils/text';
import { formatPeriod } from '../../reports/reportPeriods';
import { formatOrderIdentity, formatRemainder } from '../orderText';
import ExcessNotice from './ExcessNotice';
import { toOrderLoad } from './orderLoads';
import { useLinkableOrders, useLinkJob } from './useOrderJobs';

export default function LinkOrderSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const orders = useLinkableOrders(job.id);
  const [orderId, setOrderId] = useState(job.orderId ?? orders[0]?.id ?? null);
  const { mutate, isPending, error } = useLinkJob(job.id);

  function saveLink() {
    mutate(orderId, {
      onSuccess() {
        showSuccess(t('dispatch.form.edited', { ref: job.ref }));
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      title={t('orders.link.title', { ref: job.ref })}
      message={t('orders.link.message')}
      confirmButton={{
        icon: 'checkmark',
        label: t('orders.link.save'),
        isLoading: isPending,
        onPress: saveLink,
      }}
      error={error}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('orders.order')}>
        {orders.map((order) => (
          <ChoiceRow
            key={order.id}
            title={formatOrderIdentity(order)}
            subtitle={joinDetails(
              formatPeriod(order),
              formatRemainder(findAllocation(order, job.transporterId) ?? order),
            )}
            isChecked={order.id === orderId}
            onPress={() => setOrderId(order.id)}
          />
        ))}
        <ChoiceRow
          title={t('orders.link.none')}
          isChecked={orderId === null}
          onPress={() => setOrderId(null)}
        />
      </View>
      {orderId && orderId !== job.orderId && (
        <ExcessNotice orderId={orderId} addedLoads={[toOrderLoad(job)]} />
      )}
    </ConfirmSheet>
  );
}
