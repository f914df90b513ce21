import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/forms/FormTextField';
import { ConfirmSheet } from '../../components/ui';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useFeedback } from '../../hooks/useFeedback';
import { useResolveIssue } from '../../hooks/useIssues';
import { useCurrentUser } from '../../hooks/useSession';
import { useSupersededNote } from '../../hooks/useSupersededNote';

export default function ResolveIssueSheet({ issue, job, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } });
  // The chat of a transferred job belongs to the next transporter.
  const chatJob = job?.transporterId === issue.transporterId ? job : undefined;
  const getSupersededProps = useSupersededNote({
    job: chatJob,
    note: useWatch({ control, name: 'note' }),
    onClose,
  });
  const userId = useCurrentUser().id;
  const { mutate, isPending, error } = useResolveIssue(issue.id, ({ resolvedBy, resolutionNote }, note) => {
    if (resolvedBy !== userId || (resolutionNote ?? '') !== note) return;
    showSuccess(t('issues.resolve.saved'));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('issues.resolve.title')}
      message={t('issues.resolve.message', { name: issue.driverName })}
      confirmButton={{
        icon: 'checkmark-done',
        label: t('issues.resolve.confirm'),
        isLoading: isPending,
        onPress: handleSubmit(({ note }) => mutate(note.trim())),
      }}
      error={error}
      onClose={onClose}
      {...(issue.status === 'resolved' &&
        !isPending &&
        getSupersededProps(
          t('issues.resolve.superseded', { name: issue.resolvedByName }),
          issue.resolutionNote,
        ))}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('issues.resolve.note')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
