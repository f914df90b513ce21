import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/forms/ChoiceChips';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import FileInput from '../../components/media/FileInput';
import { GroupTitle, Notice, ProgressBar } from '../../components/ui';
import { DOCUMENT_SCOPES } from '../../domain/documents';
import { useAddDocument } from '../../hooks/useDocuments';
import { useFeedback } from '../../hooks/useFeedback';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useCurrentUser } from '../../hooks/useSession';
import DocumentFields from './DocumentFields';
import DocumentOwnerField from './DocumentOwnerField';

const OWNER_FIELD_BY_SCOPE = { job: 'jobId', company: 'transporterId', driver: 'driverId' };

function getDefaultValues({ draft, capturedFile } = {}) {
  const file = capturedFile ?? draft?.file ?? null;
  return {
    scope: 'company',
    owner: null,
    title: '',
    type: 'Permit',
    expiresOn: null,
    vehicleReg: '',
    ...draft,
    file,
  };
}

/**
 * Params: optionally `draft`, with initial values such as `scope` and `owner`, and `capturedFile`. The draft of a
 * renewal has `replacedDocument`.
 */
export default function AddDocumentScreen({ route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showSuccess } = useFeedback();
  const { mutate: addDocument, isPending, progress, error } = useAddDocument();
  const form = useForm({ defaultValues: getDefaultValues(route.params) });
  const { control } = form;
  const { scope, title, expiresOn, file, replacedDocument } = useWatch({ control });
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

  function submitDocument({ owner, type, vehicleReg }, closeForm) {
    const upload = {
      [OWNER_FIELD_BY_SCOPE[scope]]: owner?.id,
      scope,
      title,
      type,
      expiresOn,
      vehicleReg: (scope === 'company' && vehicleReg) || null,
      replacedDocumentId: replacedDocument?.id,
      file,
    };
    addDocument(upload, {
      onSuccess() {
        showSuccess(t('documents.form.saved'));
        closeForm();
      },
    });
  }

  return (
    <OnlineFormScreen
      title={t(replacedDocument ? 'documents.renew.title' : 'documents.add')}
      subtitle={replacedDocument && form.getValues('owner.name')}
      form={form}
      hasUnsavedInput={Boolean(file || expiresOn || (title && !replacedDocument))}
      submitButton={{ label: t('documents.form.submit'), isLoading: isPending }}
      progress={isPending && <ProgressBar label={t('queue.state.uploading')} fraction={progress} />}
      error={error}
      onSubmit={submitDocument}
    >
      {replacedDocument ? (
        <Notice tone="info" text={t('documents.renew.notice')} />
      ) : (
        <>
          <GroupTitle>{t('documents.form.scope')}</GroupTitle>
          <ChoiceChips
            label={t('documents.form.scope')}
            values={DOCUMENT_SCOPES}
            getLabel={(option) => t(`documents.scope.${option}`)}
            value={scope}
            onChange={changeScope}
          />
          {isOwnerRequired && <DocumentOwnerField control={control} scope={scope} />}
        </>
      )}
      <GroupTitle>{t('documents.document')}</GroupTitle>
      <DocumentFields control={control} scope={scope} isExpiryRequired={Boolean(replacedDocument?.expiresOn)}>
        <FileInput
          file={file}
          picker={picker}
          prompt={t('documents.form.prompt')}
          errorText={fileInput.fieldState.error?.message}
          onRemove={() => fileInput.field.onChange(null)}
        />
      </DocumentFields>
    </OnlineFormScreen>
  );
}
