import { useTranslation } from 'react-i18next';
import DocumentSummaryRow from '../../components/documents/DocumentSummaryRow';
import FileViewer from '../../components/media/FileViewer';
import ShareFileButton from '../../components/media/ShareFileButton';
import NavigationBar from '../../components/NavigationBar';
import PendingRecordScreen from '../../components/PendingRecordScreen';
import Screen from '../../components/Screen';
import { Row } from '../../components/ui';
import { getDocumentOwnerName } from '../../domain/documents';
import { useDocument } from '../../hooks/useDocuments';
import { useIsDriver } from '../../hooks/useSession';
import DeleteDocumentButton from './DeleteDocumentButton';

/** Params: `documentId`. */
export default function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const { document, error, refetch } = useDocument(route.params.documentId);

  if (!document) {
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

  const actions = (
    <Row>
      {!isDriver && <DeleteDocumentButton document={document} />}
      <ShareFileButton file={document} title={document.title} />
    </Row>
  );

  return (
    <Screen
      header={
        <NavigationBar title={document.title} subtitle={getDocumentOwnerName(document)} actions={actions} />
      }
      footer={<DocumentSummaryRow document={document} />}
    >
      <FileViewer file={document} label={document.title} />
    </Screen>
  );
}
