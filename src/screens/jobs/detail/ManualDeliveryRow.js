import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsAdmin } from '../../../hooks/useSession';
import { useWithdrawManualDelivery } from '../useDispatch';

function WithdrawalSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate, isPending, error } = useWithdrawManualDelivery(job.id);

  function reportWithdrawal() {
    showSuccess(t('jobs.manualDelivery.withdraw.saved', { ref: job.ref }));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('jobs.manualDelivery.withdraw.title', { ref: job.ref })}
      message={t('jobs.manualDelivery.withdraw.message')}
      confirmButton={{
        variant: 'danger',
        icon: 'arrow-undo',
        label: t('jobs.manualDelivery.withdraw.action'),
        isLoading: isPending,
        onPress: () => mutate(undefined, { onSuccess: reportWithdrawal }),
      }}
      error={error}
      onClose={onClose}
    />
  );
}

/** Lets an admin count a load that its driver has not delivered, or withdraw that. It renders nothing for others. */
export default function ManualDeliveryRow({ job, onRecord }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [isWithdrawalOpen, setIsWithdrawalOpen] = useState(false);
  if (!isAdmin || job.status === 'delivered') return null;

  return (
    <>
      <RowGroup>
        {job.isManuallyDelivered ? (
          <ItemRow
            leading={<IconTile icon="arrow-undo-outline" tone="neutral" />}
            title={t('jobs.manualDelivery.withdraw.action')}
            subtitle={t('jobs.manualDelivery.withdraw.hint')}
            onPress={() => setIsWithdrawalOpen(true)}
          />
        ) : (
          <ItemRow
            leading={<IconTile icon="checkmark-done-outline" tone="success" />}
            title={t('jobs.manualDelivery.action')}
            subtitle={t('jobs.manualDelivery.hint')}
            onPress={onRecord}
          />
        )}
      </RowGroup>
      {isWithdrawalOpen && <WithdrawalSheet job={job} onClose={() => setIsWithdrawalOpen(false)} />}
    </>
  );
}
