import DocumentSummaryRow from '../../components/documents/DocumentSummaryRow';
import FileViewer from '../../components/media/FileViewer';
import ShareFileButton from '../../components/media/ShareFileButton';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import { Row } from '../../components/ui';
import { getDocumentOwnerName } from '../../domain/documents';
import { useIsDriver } from '../../hooks/useSession';
import DeleteDocumentButton from './DeleteDocumentButton';
import DocumentActions from './DocumentActions';
import DocumentLoader from './DocumentLoader';

function DocumentViewer({ document }) {
  const isDriver = useIsDriver();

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
      footer={
        <>
          <DocumentSummaryRow document={document} />
          {!isDriver && <DocumentActions document={document} />}
        </>
      }
    >
      <FileViewer file={document} label={document.title} />
    </Screen>
  );
}

/** Params: `documentId`. */
export default function DocumentScreen({ route }) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(document) => <DocumentViewer document={document} />}
    </DocumentLoader>
  );
}
