import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormWeightField from '../../../components/forms/FormWeightField';
import { ConfirmSheet, Text } from '../../../components/ui';
import { formatWeight, getReferenceWeight, parseWeight } from '../../../domain/weights';
import { useFeedback } from '../../../hooks/useFeedback';
import { useReviewProof } from './useProofDecisions';

/** Changes or adds the weight, and leaves the review as it is. */
export default function CorrectWeightSheet({ proof, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const form = useForm({ defaultValues: { weight: String(proof.weightT ?? '') } });
  const { mutate: reviewProof, isPending, error } = useReviewProof();
  const reference = getReferenceWeight(proof);

  function handleSaved() {
    showSuccess(t('review.weight.saved'));
    onClose();
  }

  const submitForm = form.handleSubmit(({ weight }) =>
    reviewProof({ proof, changes: { weightT: parseWeight(weight).weightT } }, { onSuccess: handleSaved }),
  );

  return (
    <ConfirmSheet
      title={t(proof.weightT ? 'review.weight.correct' : 'review.weight.add')}
      message={t('review.weight.message')}
      confirmButton={{
        icon: 'checkmark',
        label: t('review.weight.save'),
        isLoading: isPending,
        onPress: submitForm,
      }}
      error={error}
      onClose={onClose}
    >
      <FormWeightField
        form={form}
        name="weight"
        label={t('proofs.form.netWeight')}
        requiredText={t('review.weight.required')}
        hint={t(`proofs.form.${reference.name}Hint`, { weight: formatWeight(reference.weightT) })}
        textVariant="monoDisplay"
        trailing={<Text color="textMuted">{t('units.tonnesWord')}</Text>}
        selectTextOnFocus
      />
    </ConfirmSheet>
  );
}
