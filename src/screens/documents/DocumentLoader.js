import { useTranslation } from 'react-i18next';
import PendingRecordScreen from '../../components/PendingRecordScreen';
import { useDocument } from '../../hooks/useDocuments';

/** Renders `children(document)` while the document is available. */
export default function DocumentLoader({ documentId, children }) {
  const { t } = useTranslation();
  const { document, error, refetch } = useDocument(documentId);
  if (document) return children(document);

  return (
    <PendingRecordScreen
      title={t('documents.document')}
      missingIcon="document-outline"
      missingTitle={t('documents.missing')}
      error={error}
      onRetry={refetch}
    />
  );
}
