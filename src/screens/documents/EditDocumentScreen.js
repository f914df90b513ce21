import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import OnlineFormScreen from '../../components/forms/OnlineFormScreen';
import EditConflictNotice from '../../components/users/EditConflictNotice';
import { formatDocumentType, getDocumentOwnerName } from '../../domain/documents';
import { useChangedFields } from '../../hooks/useChangedFields';
import { useEditDocument } from '../../hooks/useDocuments';
import { useFeedback } from '../../hooks/useFeedback';
import { formatDate } from '../../utils/dates';
import DocumentFields from './DocumentFields';
import DocumentLoader from './DocumentLoader';

function DocumentForm({ document }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate: editDocument, isPending, error } = useEditDocument(document.id);
  const { title, type, expiresOn, vehicleReg } = document;
  const { conflictingFields, buildChanges } = useChangedFields({ title, type, expiresOn, vehicleReg }, error);
  const form = useForm({ defaultValues: { title, type, expiresOn, vehicleReg: vehicleReg ?? '' } });
  const savedFields = {
    title: [t('documents.form.title'), title],
    type: [t('documents.form.type'), formatDocumentType(type)],
    expiresOn: [t('documents.renew.expiresOn'), expiresOn && formatDate(expiresOn)],
    vehicleReg: [t('jobs.details.vehicle'), vehicleReg],
  };

  function submitChanges(values, closeForm) {
    editDocument(buildChanges(values), {
      onSuccess() {
        showSuccess(t('documents.form.saved'));
        closeForm();
      },
    });
  }

  return (
    <OnlineFormScreen
      title={t('documents.edit')}
      subtitle={getDocumentOwnerName(document)}
      form={form}
      hasUnsavedInput={form.formState.isDirty}
      submitButton={{ label: t('users.edit.submit'), isLoading: isPending }}
      progress={<EditConflictNotice fields={conflictingFields.map((field) => savedFields[field])} />}
      error={conflictingFields.length > 0 ? null : error}
      onSubmit={submitChanges}
    >
      <DocumentFields control={form.control} scope={document.scope} />
    </OnlineFormScreen>
  );
}

/** Params: `documentId`. */
export default function EditDocumentScreen({ route }) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(document) => <DocumentForm document={document} />}
    </DocumentLoader>
  );
}
