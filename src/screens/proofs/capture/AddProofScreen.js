import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import DraftJobLoader from '../../../components/jobs/DraftJobLoader';
import FileInput from '../../../components/media/FileInput';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button, ConfirmSheet, ErrorNotice, Notice } from '../../../components/ui';
import { formatJobSubtitle } from '../../../domain/jobText';
import { WEIGHED_PROOF_TYPES } from '../../../domain/proofs';
import { formatWeight, getReferenceWeight, parseWeight } from '../../../domain/weights';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useJobFormDraft } from '../../../hooks/useJobFormDraft';
import { useLocatedWrite } from '../../../hooks/useLocatedWrite';
import { useIsDriver } from '../../../hooks/useSession';
import ProofTextFields from './ProofTextFields';
import ProofTypeChips from './ProofTypeChips';
import { buildProofPayload, getDefaultProofValues, isWeightUnusual } from './proofValues';
import ProofWeightField from './ProofWeightField';

function UnusualWeightSheet({ job, values, onConfirm, onClose }) {
  const { t } = useTranslation();
  const reference = getReferenceWeight({ ...job, type: values.type });
  return (
    <ConfirmSheet
      icon="scale-outline"
      tone="warning"
      title={t('proofs.form.unusual.title', { weight: formatWeight(parseWeight(values.weight).weightT) })}
      message={t(`proofs.form.unusual.${reference.name}`, { weight: formatWeight(reference.weightT) })}
      confirmButton={{ icon: 'checkmark', label: t('proofs.form.unusual.confirm'), onPress: onConfirm }}
      cancelLabel={t('proofs.form.unusual.change')}
      onClose={onClose}
    />
  );
}

function ProofForm({ job, isJobLost, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { submitWrite, isSaving, error } = useLocatedWrite();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const form = useForm({ defaultValues: getDefaultProofValues(job, draft, useIsDriver()) });
  const { control } = form;
  const values = useWatch({ control });
  const { type, isTypeFixed, file, weight, ticketNo, note } = values;
  const fileInput = useController({ control, name: 'file', rules: { required: t('files.required') } });
  // The driver may already have handed over the paper that `file` shows.
  const { picker, closeDraft } = useJobFormDraft({
    routeName: 'AddProof',
    job,
    values,
    hasInput: Boolean(file),
    onPicked: fileInput.field.onChange,
  });
  const isEdited = form.formState.isDirty || !(values.replacesProofId || values.correctedItemId);
  const discardGuard = useDiscardGuard(Boolean(file) || (isEdited && Boolean(weight || ticketNo || note)), {
    isSaving,
    onExit: closeDraft,
  });

  function saveProof(validValues) {
    setIsConfirmationVisible(false);
    const { file: sourceFile, correctedItemId } = validValues;
    submitWrite(
      { kind: 'proof', job, payload: buildProofPayload(validValues), sourceFile, correctedItemId },
      () => {
        showSuccess(t('proofs.form.saved'));
        discardGuard.allowExit();
        navigation.goBack();
      },
    );
  }

  const submitForm = form.handleSubmit((validValues) => {
    if (isWeightUnusual(job, buildProofPayload(validValues))) setIsConfirmationVisible(true);
    else saveProof(validValues);
  });

  const title = t(isTypeFixed ? `proofs.type.${type}` : 'proofs.form.title');
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="checkmark"
        label={t(`proofs.form.submit.${type}`)}
        isLoading={isSaving}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<NavigationBar isForm title={title} subtitle={formatJobSubtitle(job)} />}
      banners={null}
      footer={footer}
    >
      <ScrollBody>
        {isJobLost && <Notice tone="info" text={t('jobs.unavailable.handIn')} />}
        {!isTypeFixed && (
          <ProofTypeChips value={type} onChange={(newType) => form.setValue('type', newType)} />
        )}
        <FileInput
          file={file}
          picker={picker}
          prompt={t('proofs.form.prompt')}
          errorText={fileInput.fieldState.error?.message}
          onRemove={() => fileInput.field.onChange(null)}
        />
        {WEIGHED_PROOF_TYPES.includes(type) && <ProofWeightField form={form} job={job} type={type} />}
        <ProofTextFields control={control} type={type} hasNote={Boolean(note)} />
      </ScrollBody>
      <DiscardSheet guard={discardGuard} />
      {isConfirmationVisible && (
        <UnusualWeightSheet
          job={job}
          values={values}
          onConfirm={() => saveProof(values)}
          onClose={() => setIsConfirmationVisible(false)}
        />
      )}
    </Screen>
  );
}

/** Params: `jobId`, and optionally `draft` (form values), `draftJob` and `capturedFile`. */
export default function AddProofScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, draft, draftJob, capturedFile } = route.params;

  return (
    <DraftJobLoader jobId={jobId} draftJob={draftJob} title={t('proofs.form.title')}>
      {(job, isJobLost) => (
        <ProofForm
          job={job}
          isJobLost={isJobLost}
          draft={capturedFile ? { ...draft, file: capturedFile } : draft}
        />
      )}
    </DraftJobLoader>
  );
}
