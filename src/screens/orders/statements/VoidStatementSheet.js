import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { ConfirmSheet } from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useFeedback } from '../../../hooks/useFeedback';
import { useVoidStatement } from './useStatements';

/** It stays mounted while it is closed, so that a stray tap on the scrim keeps the typed reason. */
export default function VoidStatementSheet({ statement, isOpen, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const { mutate: voidStatement, isPending, error } = useVoidStatement(statement.id);
  if (!isOpen) return null;

  const submitForm = handleSubmit(({ reason }) =>
    voidStatement(reason, {
      onSuccess() {
        showSuccess(t('statements.void.saved', { ref: statement.ref }));
        onClose();
      },
    }),
  );

  return (
    <ConfirmSheet
      title={t('statements.void.title', { ref: statement.ref })}
      message={t('statements.void.message', { name: statement.transporterName })}
      confirmButton={{
        variant: 'danger',
        icon: 'ban',
        label: t('statements.void.confirm'),
        isLoading: isPending,
        onPress: submitForm,
      }}
      error={error}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('statements.void.reason')}
        requiredText={t('statements.void.reasonRequired')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
