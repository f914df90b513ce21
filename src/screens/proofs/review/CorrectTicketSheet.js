import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { Button, ConfirmSheet, Notice } from '../../../components/ui';
import { MAX_TICKET_LENGTH } from '../../../domain/proofs';
import { useFeedback } from '../../../hooks/useFeedback';
import { useReviewProof } from './useProofDecisions';

/** Changes the ticket number or clears its duplicate flag, and leaves the review as it is. */
export default function CorrectTicketSheet({ proof, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit } = useForm({ defaultValues: { ticketNo: proof.ticketNo ?? '' } });
  const { mutate: reviewProof, isPending, error } = useReviewProof();

  function saveChanges(changes) {
    reviewProof(
      { proof, changes },
      {
        onSuccess() {
          showSuccess(t('review.ticket.saved'));
          onClose();
        },
      },
    );
  }

  function openOtherJob() {
    onClose();
    navigation.push('JobDetail', { jobId: proof.duplicateTicketJobId });
  }

  return (
    <ConfirmSheet
      title={t('review.ticket.title')}
      confirmButton={{
        icon: 'checkmark',
        label: t('review.ticket.save'),
        isLoading: isPending,
        onPress: handleSubmit(saveChanges),
      }}
      error={error}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="ticketNo"
        label={t('proofs.form.ticketNo')}
        maxLength={MAX_TICKET_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        textVariant="monoLarge"
      />
      {proof.hasDuplicateTicket && (
        <>
          <Notice
            tone="warning"
            text={t('review.warning.duplicateTicket')}
            action={{
              label: t('review.ticket.openOther', { ref: proof.duplicateTicketJobRef }),
              onPress: openOtherJob,
            }}
          />
          <Button
            variant="secondary"
            size="medium"
            icon="checkmark-done"
            label={t('review.ticket.clear')}
            isDisabled={isPending}
            onPress={() => saveChanges({ isDuplicateTicketCleared: true })}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
