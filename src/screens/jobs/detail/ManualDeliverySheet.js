import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateField from '../../../components/forms/FormDateField';
import FormTextField from '../../../components/forms/FormTextField';
import OfflineNotice from '../../../components/forms/OfflineNotice';
import { ConfirmSheet, IconTile, ItemRow, Notice, RowGroup, ValueRow } from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { findValidProof, isProofMissing, PROOF_ICONS, WEIGHED_PROOF_TYPES } from '../../../domain/proofs';
import { formatWeight } from '../../../domain/weights';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSupersededNote } from '../../../hooks/useSupersededNote';
import { getDraftForType } from '../../proofs/capture/proofValues';
import { useRecordManualDelivery } from '../useDispatch';

function MissingProofRows({ job, types }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {types.map((type) => (
        <ItemRow
          key={type}
          leading={<IconTile icon={PROOF_ICONS[type]} tone="warning" />}
          title={t(`proofs.gate.title.${type}`)}
          onPress={() =>
            navigation.navigate('AddProof', { jobId: job.id, draft: getDraftForType(job, type) })
          }
        />
      ))}
    </RowGroup>
  );
}

/** Counts a load as delivered. It hides while the admin adds a missing proof, and returns afterwards. */
export default function ManualDeliverySheet({ job, isOpen, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const isFocused = useIsFocused();
  const receipt = findValidProof(job.proofs, 'offloading_receipt');
  // Only a receipt that the driver captured tells when the load was delivered.
  const deliveredAt = receipt?.uploadedBy === job.driverId ? receipt.createdAt : null;
  const { control, handleSubmit, setError } = useForm({
    values: { deliveredAt, note: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { mutate, isPending, error } = useRecordManualDelivery(job.id);
  const getSupersededProps = useSupersededNote({ job, note: useWatch({ control, name: 'note' }), onClose });
  if (!isOpen || !isFocused) return null;

  const missingTypes = WEIGHED_PROOF_TYPES.filter((type) => isProofMissing(job, type));
  const isProofUnsent = job.proofs.some(({ queueItem }) => queueItem && !queueItem.rejectionCode);
  const isTimeRefused = (failure) => failure?.fieldErrors?.some(({ path }) => path === 'deliveredAt');
  const submitForm = handleSubmit((values) =>
    mutate(values, {
      onSuccess({ manualDeliveryNote }) {
        if (manualDeliveryNote !== values.note.trim()) return;
        showSuccess(t('jobs.manualDelivery.saved', { ref: job.ref }));
        onClose();
      },
      onError(failure) {
        if (isTimeRefused(failure)) {
          setError('deliveredAt', { message: t('jobs.manualDelivery.timeInvalid') });
        }
      },
    }),
  );

  return (
    <ConfirmSheet
      title={t('jobs.manualDelivery.title', { ref: job.ref })}
      message={t(
        missingTypes.length > 0 ? 'jobs.manualDelivery.proofNeeded' : 'jobs.manualDelivery.message',
        { name: job.driverName },
      )}
      confirmButton={{
        icon: 'checkmark-done',
        label: t('jobs.manualDelivery.action'),
        isDisabled: missingTypes.length > 0 || isProofUnsent,
        isLoading: isPending,
        onPress: submitForm,
      }}
      error={isTimeRefused(error) ? null : error}
      onClose={onClose}
      {...(job.isManuallyDelivered &&
        !isPending &&
        getSupersededProps(
          t('jobs.manualDelivery.superseded', { name: job.manualDeliveryByName }),
          job.manualDeliveryNote,
        ))}
    >
      {missingTypes.length > 0 ? (
        <MissingProofRows job={job} types={missingTypes} />
      ) : (
        <>
          {job.deliveredWeightT ? (
            <ValueRow label={t('jobs.details.deliveredWeightT')} value={formatWeight(job.deliveredWeightT)} />
          ) : (
            <Notice tone="warning" text={t('jobs.manualDelivery.noWeight')} />
          )}
          <FormDateField
            control={control}
            name="deliveredAt"
            mode="datetime"
            label={t('jobs.manualDelivery.time')}
            requiredText={t('jobs.manualDelivery.timeRequired')}
          />
          <FormTextField
            control={control}
            name="note"
            label={t('jobs.manualDelivery.note')}
            requiredText={t('jobs.manualDelivery.noteRequired')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
          />
          {isProofUnsent && <Notice tone="info" text={t('jobs.manualDelivery.proofUnsent')} />}
          {!error && <OfflineNotice />}
        </>
      )}
    </ConfirmSheet>
  );
}
