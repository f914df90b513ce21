import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { ConfirmSheet } from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useFeedback } from '../../../hooks/useFeedback';
import { useCancelJob } from '../../../hooks/useJob';
import { useCurrentUser } from '../../../hooks/useSession';
import { useSupersededNote } from '../../../hooks/useSupersededNote';

function findCancellation(job) {
  return job.events.find((event) => event.to === 'cancelled');
}

/** It stays mounted while it is closed, so that an accidental tap on the scrim keeps the typed reason. */
export default function CancelJobSheet({ job, isOpen, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const { mutate: cancelJob, isPending, error } = useCancelJob(job.id);
  const getSupersededProps = useSupersededNote({ job, note: useWatch({ control, name: 'reason' }), onClose });
  const userId = useCurrentUser().id;
  if (!isOpen) return null;

  const cancellation = findCancellation(job);

  const submitForm = handleSubmit(({ reason }) =>
    cancelJob(reason, {
      onSuccess(cancelledJob) {
        const { byUserId, note } = findCancellation(cancelledJob);
        if (byUserId !== userId || note !== reason.trim()) return;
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
      {...(cancellation &&
        !isPending &&
        getSupersededProps(
          t('jobs.cancel.superseded', { name: cancellation.byUserName }),
          cancellation.note,
        ))}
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
