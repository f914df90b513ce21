import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import { ConfirmActions, ErrorNotice, IconTile, ItemRow, Sheet } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSheetLock } from '../../../hooks/useSheetLock';
import { formatOrderTitle } from '../orderText';
import { useOrderMutation } from '../useOrders';

function CloseConfirmation({ order, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [isCancellationChosen, setIsCancellationChosen] = useState(true);
  const { mutate, isPending, error } = useOrderMutation((api, closure) => api.closeOrder(order.id, closure));
  const hasUndepartedJobs = order.undepartedCount > 0;

  function closeOrder() {
    mutate(
      { isCancellationRequested: hasUndepartedJobs && isCancellationChosen },
      {
        onSuccess() {
          showSuccess(t('orders.close.saved', { ref: order.ref }));
          onClose();
        },
      },
    );
  }

  return (
    <>
      {hasUndepartedJobs && (
        <ChoiceRow
          role="checkbox"
          title={t('orders.close.cancelJobs', { count: order.undepartedCount })}
          subtitle={t('orders.close.cancelHint')}
          isChecked={isCancellationChosen}
          onPress={() => setIsCancellationChosen(!isCancellationChosen)}
        />
      )}
      <ConfirmActions
        confirmButton={{
          variant: 'danger',
          icon: 'lock-closed',
          label: t('orders.close.action'),
          isLoading: isPending,
          onPress: closeOrder,
        }}
        error={error}
        onCancel={onClose}
      />
    </>
  );
}

function OrderActions({ order, onStartClosing, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { mutate, isPending, error } = useOrderMutation((api) => api.reopenOrder(order.id));
  useSheetLock(isPending);

  function openForm(params) {
    onClose();
    navigation.navigate('OrderForm', params);
  }

  function reopenOrder() {
    mutate(undefined, {
      onSuccess() {
        showSuccess(t('orders.reopened', { ref: order.ref }));
        onClose();
      },
    });
  }

  return (
    <View>
      <ItemRow
        leading={<IconTile icon="create-outline" />}
        title={t('orders.edit')}
        onPress={() => openForm({ orderId: order.id })}
      />
      <ItemRow
        leading={<IconTile icon="repeat" />}
        title={t('orders.repeat')}
        onPress={() => openForm({ repeatOrderId: order.id })}
      />
      {order.status === 'open' ? (
        <ItemRow
          leading={<IconTile icon="lock-closed-outline" tone="error" />}
          title={t('orders.close.action')}
          onPress={onStartClosing}
        />
      ) : (
        <ItemRow
          leading={<IconTile icon="lock-open-outline" />}
          title={t('orders.reopen')}
          aria-busy={isPending}
          disabled={isPending}
          onPress={reopenOrder}
        />
      )}
      <ErrorNotice error={error} />
    </View>
  );
}

/** An admin's actions. The confirmation replaces them within the same sheet. */
export default function OrderMenuSheet({ order, onClose }) {
  const { t } = useTranslation();
  const [isClosing, setIsClosing] = useState(false);

  if (isClosing) {
    return (
      <Sheet
        title={t('orders.close.title', { ref: order.ref })}
        message={t('orders.close.message')}
        onClose={onClose}
      >
        <CloseConfirmation order={order} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={formatOrderTitle(order)} onClose={onClose}>
      <OrderActions order={order} onStartClosing={() => setIsClosing(true)} onClose={onClose} />
    </Sheet>
  );
}
