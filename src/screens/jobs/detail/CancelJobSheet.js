import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { ConfirmSheet } from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useFeedback } from '../../../hooks/useFeedback';
import { useCancelJob } from '../../../hooks/useJob';

/** It stays mounted while it is closed, so that a stray tap on the scrim keeps the typed reason. */
export default function CancelJobSheet({ job, isOpen, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const { mutate: cancelJob, isPending, error } = useCancelJob(job.id);
  if (!isOpen) return null;

  const submitForm = handleSubmit(({ reason }) =>
    cancelJob(reason, {
      onSuccess() {
        showSuccess(t('jobs.cancel.saved', { ref: job.ref }));
        onClose();
      },
    }),
  );

  return (
    <ConfirmSheet
      title={t('jobs.cancel.title', { ref: job.ref })}
      message={t('jobs.cancel.message', { name: job.driverName })}
      confirmButton={{
        variant: 'danger',
        icon: 'close-circle',
        label: t('jobs.cancel.action'),
        isLoading: isPending,
        onPress: submitForm,
      }}
      cancelLabel={t('jobs.cancel.keep')}
      error={error}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('jobs.cancel.reason')}
        requiredText={t('jobs.cancel.reasonRequired')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
