import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/forms/ChoiceChips';
import FormDateField from '../../components/forms/FormDateField';
import FormTextField from '../../components/forms/FormTextField';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import FileInput from '../../components/media/FileInput';
import { GroupTitle, ProgressBar } from '../../components/ui';
import { DOCUMENT_SCOPES, OFFERED_DOCUMENT_TYPES } from '../../domain/documents';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useAddDocument } from '../../hooks/useDocuments';
import { useFeedback } from '../../hooks/useFeedback';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useCurrentUser } from '../../hooks/useSession';
import DocumentOwnerField from './DocumentOwnerField';

const OWNER_FIELD_BY_SCOPE = { job: 'jobId', company: 'transporterId', driver: 'driverId' };

function getDefaultValues({ draft, capturedFile } = {}) {
  const file = capturedFile ?? draft?.file ?? null;
  return { scope: 'company', owner: null, title: '', type: 'Permit', expiresOn: null, ...draft, file };
}

/** Params: optionally `draft`, with initial values such as `scope` and `owner`, and `capturedFile`. */
export default function AddDocumentScreen({ route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showSuccess } = useFeedback();
  const { mutate: addDocument, isPending, progress, error } = useAddDocument();
  const form = useForm({ defaultValues: getDefaultValues(route.params) });
  const { control } = form;
  const { scope, type, title, expiresOn, file } = useWatch({ control });
  const fileInput = useController({ control, name: 'file', rules: { required: t('files.required') } });
  const picker = useFilePicker({
    getResumeRoute: () => ({ name: 'AddDocument', params: { draft: form.getValues() } }),
    onPicked: fileInput.field.onChange,
  });
  // The API defaults `transporterId` to the user's own.
  const isOwnerRequired = scope !== 'company' || user.role === 'admin';

  function changeScope(newScope) {
    if (newScope === scope) return;
    form.setValue('scope', newScope);
    form.setValue('owner', null);
  }

  function submitDocument({ owner, ...values }, closeForm) {
    const upload = { [OWNER_FIELD_BY_SCOPE[scope]]: owner?.id, ...values };
    addDocument(upload, {
      onSuccess() {
        showSuccess(t('documents.form.saved'));
        closeForm();
      },
    });
  }

  return (
    <OnlineFormScreen
      title={t('documents.add')}
      form={form}
      hasUnsavedInput={Boolean(file || title || expiresOn)}
      submitButton={{ label: t('documents.form.submit'), isLoading: isPending }}
      progress={isPending && <ProgressBar label={t('queue.state.uploading')} fraction={progress} />}
      error={error}
      onSubmit={submitDocument}
    >
      <GroupTitle>{t('documents.form.scope')}</GroupTitle>
      <ChoiceChips
        label={t('documents.form.scope')}
        values={DOCUMENT_SCOPES}
        getLabel={(option) => t(`documents.scope.${option}`)}
        value={scope}
        onChange={changeScope}
      />
      {isOwnerRequired && <DocumentOwnerField control={control} scope={scope} />}
      <GroupTitle>{t('documents.document')}</GroupTitle>
      <ChoiceChips
        label={t('documents.form.type')}
        values={OFFERED_DOCUMENT_TYPES}
        getLabel={(option) => t(`documents.type.${option}`)}
        value={type}
        onChange={(newType) => form.setValue('type', newType)}
      />
      <FileInput
        file={file}
        picker={picker}
        prompt={t('documents.form.prompt')}
        errorText={fileInput.fieldState.error?.message}
        onRemove={() => fileInput.field.onChange(null)}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('documents.form.title')}
        placeholder={t('documents.form.titlePlaceholder')}
        requiredText={t('documents.form.titleRequired')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormDateField control={control} name="expiresOn" mode="date" label={t('documents.form.expiresOn')} />
    </OnlineFormScreen>
  );
}
