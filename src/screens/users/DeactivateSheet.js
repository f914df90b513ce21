import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useDeactivateUser, useDriverJobs } from '../../hooks/useUsers';

/** Asks before deactivating `user`, then offers to reassign their open jobs. */
export default function DeactivateSheet({ user, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { mutate: deactivateUser, isPending, isSuccess, error } = useDeactivateUser(user.id);
  const openJobs = useDriverJobs(user.id).items ?? [];
  const [firstJob] = openJobs;
  const savedText = t('users.deactivate.saved', { name: user.name });
  const openJobsText = t('users.deactivate.openJobs', { count: openJobs.length });

  function handleDeactivated() {
    showSuccess(savedText);
    if (!firstJob) onClose();
  }

  function reassignFirstJob() {
    onClose();
    navigation.navigate('ReassignJob', { jobId: firstJob.id });
  }

  if (isSuccess && firstJob) {
    return (
      <ConfirmSheet
        icon="swap-horizontal"
        tone="warning"
        title={savedText}
        message={openJobsText}
        confirmButton={{
          icon: 'swap-horizontal',
          label: t('users.deactivate.reassignJob', { ref: firstJob.ref }),
          onPress: reassignFirstJob,
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      icon="person-remove-outline"
      tone="error"
      title={t('users.deactivate.title', { name: user.name })}
      message={t('users.deactivate.message')}
      confirmButton={{
        variant: 'danger',
        icon: 'person-remove',
        label: t('users.deactivate.action'),
        isLoading: isPending,
        onPress: () => deactivateUser(undefined, { onSuccess: handleDeactivated }),
      }}
      error={error}
      onClose={onClose}
    >
      {firstJob && <Notice tone="warning" text={openJobsText} />}
    </ConfirmSheet>
  );
}
