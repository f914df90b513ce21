import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { ConfirmSheet, Icon, ItemRow, RowGroup } from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { describeRejectionEffect } from './reviewText';

function listPresetKeys(proof) {
  return [
    proof.hasDuplicateFile && 'duplicate',
    proof.hasDuplicateTicket && 'duplicateTicket',
    'unreadable',
    'cropped',
    'wrongDocument',
    proof.weightT && 'weightMismatch',
  ].filter(Boolean);
}

/** A tap on a preset calls `onReject({ rejectReason, isReplacementRequired })` at once. */
export default function RejectProofSheet({ proof, defaultReason, onReject, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: defaultReason } });
  const [isReplacementRequired, setIsReplacementRequired] = useState(true);
  const rejectWithReason = (rejectReason) => onReject({ rejectReason, isReplacementRequired });
  const presetReasons = listPresetKeys(proof).map((key) => t(`review.reject.preset.${key}`));

  return (
    <ConfirmSheet
      title={t('review.reject.title')}
      message={describeRejectionEffect(proof, isReplacementRequired)}
      confirmButton={{
        variant: 'danger',
        icon: 'close',
        label: t('review.reject.confirm'),
        onPress: handleSubmit(({ reason }) => rejectWithReason(reason.trim())),
      }}
      onClose={onClose}
    >
      {!proof.isFromPreviousTransporter && (
        <ItemRow
          role="checkbox"
          aria-checked={!isReplacementRequired}
          title={t('review.reject.noReplacement')}
          trailing={
            isReplacementRequired ? (
              <Icon name="square-outline" size={24} color="textMuted" />
            ) : (
              <Icon name="checkbox" size={24} color="info" />
            )
          }
          onPress={() => setIsReplacementRequired(!isReplacementRequired)}
        />
      )}
      <RowGroup>
        {presetReasons.map((reason) => (
          <ItemRow key={reason} title={reason} onPress={() => rejectWithReason(reason)} />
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
