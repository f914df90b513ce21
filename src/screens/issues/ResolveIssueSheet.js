import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/forms/FormTextField';
import { ConfirmSheet } from '../../components/ui';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useFeedback } from '../../hooks/useFeedback';
import { useResolveIssue } from '../../hooks/useIssues';

export default function ResolveIssueSheet({ issue, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } });
  const { mutate, isPending, error } = useResolveIssue(issue.id, () =>
    showSuccess(t('issues.resolve.saved')),
  );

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
