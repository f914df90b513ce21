import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useDeactivateUser, useDriverJobs } from '../../hooks/usePeople';

/** Asks before deactivating `person`, then offers to reassign their open jobs. */
export default function DeactivateSheet({ person, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { mutate: deactivateUser, isPending, isSuccess, error } = useDeactivateUser(person.id);
  const openJobs = useDriverJobs(person.id).items ?? [];
  const [firstJob] = openJobs;
  const savedText = t('people.deactivate.saved', { name: person.name });
  const openJobsText = t('people.deactivate.openJobs', { count: openJobs.length });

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
          label: t('people.deactivate.reassignJob', { ref: firstJob.ref }),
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
      title={t('people.deactivate.title', { name: person.name })}
      message={t('people.deactivate.message')}
      confirmButton={{
        variant: 'danger',
        icon: 'person-remove',
        label: t('people.deactivate.action'),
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
