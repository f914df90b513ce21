import { useTranslation } from 'react-i18next';
import FileViewer from '../../components/media/FileViewer';
import ShareFileButton from '../../components/media/ShareFileButton';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/ui';
import { listIssuePhotos } from '../../domain/issues';
import { joinDetails } from '../../utils/text';
import IssueLoader from './IssueLoader';

/** Params: `jobId`, `issueId` and `photoId`. */
export default function IssuePhotoScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, issueId, photoId } = route.params;
  const title = t('issues.photoTitle');

  function renderPhoto(issue, job) {
    const file = listIssuePhotos(issue).find(({ id }) => id === photoId);
    const jobRef = job?.ref ?? issue.jobRef;
    const shareButton = file && <ShareFileButton file={file} title={joinDetails(jobRef, title)} />;
    return (
      <Screen header={<NavigationBar title={title} subtitle={jobRef} actions={shareButton} />}>
        {file ? (
          <FileViewer file={file} label={title} />
        ) : (
          <EmptyState
            icon="image-outline"
            tone="neutral"
            title={t('issues.photoMissing')}
            message={t('errors.not_found')}
          />
        )}
      </Screen>
    );
  }

  return (
    <IssueLoader jobId={jobId} issueId={issueId} title={title}>
      {renderPhoto}
    </IssueLoader>
  );
}
