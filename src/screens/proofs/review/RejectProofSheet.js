import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { ConfirmSheet, ItemRow, RowGroup } from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';

function listPresetKeys(proof) {
  return [
    proof.hasDuplicateFile && 'duplicate',
    'unreadable',
    'cropped',
    'wrongDocument',
    proof.weightT && 'weightMismatch',
  ].filter(Boolean);
}

/** A tap on a preset calls `onReject(reason)` at once. */
export default function RejectProofSheet({ proof, defaultReason, onReject, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: defaultReason } });
  const presetReasons = listPresetKeys(proof).map((key) => t(`review.reject.preset.${key}`));

  return (
    <ConfirmSheet
      title={t('review.reject.title')}
      message={t('review.reject.message', { name: proof.driverName })}
      confirmButton={{
        variant: 'danger',
        icon: 'close',
        label: t('review.reject.confirm'),
        onPress: handleSubmit(({ reason }) => onReject(reason.trim())),
      }}
      onClose={onClose}
    >
      <RowGroup>
        {presetReasons.map((reason) => (
          <ItemRow key={reason} title={reason} onPress={() => onReject(reason)} />
        ))}
      </RowGroup>
      <FormTextField
        control={control}
        name="reason"
        label={t('review.reject.otherReason')}
        requiredText={t('review.reject.reasonRequired')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmSheet>
  );
}
