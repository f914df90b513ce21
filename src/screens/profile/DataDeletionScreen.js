import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { Button, ConfirmSheet, ErrorNotice, Notice } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentUser } from '../../hooks/useSession';
import { formatDate } from '../../utils/dates';
import DeletionEffects from './DeletionEffects';
import { useRequestDeletion, useWithdrawDeletionRequest } from './useProfile';

const WITHDRAWAL_PERIOD_DAYS = 14;

function RequestButton() {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const {
    mutate: requestDeletion,
    isPending,
    error,
  } = useRequestDeletion(() => showSuccess(t('deletion.requested')));

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deletion.action')}
        onPress={() => setIsConfirmationVisible(true)}
      />
      {isConfirmationVisible && (
        <ConfirmSheet
          icon="trash-outline"
          tone="error"
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage', { days: WITHDRAWAL_PERIOD_DAYS })}
          confirmButton={{
            variant: 'danger',
            icon: 'trash-outline',
            label: t('deletion.confirm'),
            isLoading: isPending,
            onPress: () => requestDeletion(),
          }}
          cancelLabel={t('deletion.keep')}
          error={error}
          onClose={() => setIsConfirmationVisible(false)}
        />
      )}
    </>
  );
}

function WithdrawButton() {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const withdrawal = useWithdrawDeletionRequest(() => showSuccess(t('deletion.withdrawn')));

  return (
    <>
      <ErrorNotice error={withdrawal.error} />
      <Button
        icon="arrow-undo"
        label={t('deletion.withdraw')}
        isLoading={withdrawal.isPending}
        onPress={() => withdrawal.mutate()}
      />
    </>
  );
}

export default function DataDeletionScreen() {
  const { t } = useTranslation();
  const { deletionScheduledAt, canRequestDeletion = true } = useCurrentUser();
  const button = deletionScheduledAt ? <WithdrawButton /> : <RequestButton />;

  return (
    <Screen
      header={<NavigationBar title={t('deletion.title')} />}
      footer={canRequestDeletion ? button : <Notice tone="warning" text={t('deletion.staffCode')} />}
    >
      <ScrollBody>
        {deletionScheduledAt ? (
          <Notice
            tone="error"
            icon="time-outline"
            text={t('deletion.scheduledDetail', { date: formatDate(deletionScheduledAt) })}
          />
        ) : (
          <Notice
            tone="info"
            icon="time-outline"
            text={t('deletion.when', { days: WITHDRAWAL_PERIOD_DAYS })}
          />
        )}
        <DeletionEffects />
      </ScrollBody>
    </Screen>
  );
}
