import { useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import FormTextField from '../../../components/forms/FormTextField';
import JobLoader from '../../../components/jobs/JobLoader';
import FileInput from '../../../components/media/FileInput';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button, ErrorNotice } from '../../../components/ui';
import { formatJobSubtitle } from '../../../domain/jobText';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { findValidProof, WEIGHED_PROOF_TYPES } from '../../../domain/proofs';
import { parseWeight } from '../../../domain/weights';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocatedWrite } from '../../../hooks/useLocatedWrite';
import ProofTypeChips from './ProofTypeChips';
import ProofWeightField from './ProofWeightField';
import { useProofCapture } from './useProofCapture';

function getDefaultValues(job, draft) {
  const missingType = WEIGHED_PROOF_TYPES.find((type) => !findValidProof(job.proofs, type));
  return { type: missingType ?? 'delivery_note', file: null, weight: '', note: '', ...draft };
}

function buildPayload({ type, weight, note }) {
  const { weightT = null } = WEIGHED_PROOF_TYPES.includes(type) ? parseWeight(weight) : {};
  return { type, weightT, note: note.trim() || null };
}

function ProofForm({ job, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { submitWrite, isSaving, error } = useLocatedWrite();
  const form = useForm({ defaultValues: getDefaultValues(job, draft) });
  const { control } = form;
  const { type, file, weight, note } = useWatch({ control });
  const fileInput = useController({ control, name: 'file', rules: { required: t('files.required') } });
  const { picker, closeDraft } = useProofCapture(
    job.id,
    { type, file, weight, note },
    fileInput.field.onChange,
  );
  const discardGuard = useDiscardGuard(Boolean(file || weight || note), closeDraft);

  const submitForm = form.handleSubmit((values) => {
    submitWrite({ kind: 'proof', job, payload: buildPayload(values), sourceFile: values.file }, () => {
      showSuccess(t('proofs.form.saved'));
      discardGuard.allowExit();
      navigation.goBack();
    });
  });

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
      header={<NavigationBar isForm title={t('proofs.form.title')} subtitle={formatJobSubtitle(job)} />}
      banners={null}
      footer={footer}
    >
      <ScrollBody>
        <ProofTypeChips value={type} onChange={(newType) => form.setValue('type', newType)} />
        <FileInput
          file={file}
          picker={picker}
          prompt={t('proofs.form.prompt')}
          errorText={fileInput.fieldState.error?.message}
          onRemove={() => fileInput.field.onChange(null)}
        />
        {WEIGHED_PROOF_TYPES.includes(type) && <ProofWeightField form={form} job={job} type={type} />}
        <FormTextField
          control={control}
          name="note"
          label={t('proofs.form.note')}
          placeholder={t('proofs.form.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
        />
      </ScrollBody>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}

/** Params: `jobId`, and optionally `draft` (form values) and `capturedFile`. */
export default function AddProofScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, draft, capturedFile } = route.params;

  return (
    <JobLoader jobId={jobId} title={t('proofs.form.title')}>
      {(job) => <ProofForm job={job} draft={capturedFile ? { ...draft, file: capturedFile } : draft} />}
    </JobLoader>
  );
}
