import { useTranslation } from 'react-i18next';
import JobLoader from '../../components/jobs/JobLoader';
import MissingJobRecord from '../../components/jobs/MissingJobRecord';
import FileViewer from '../../components/media/FileViewer';
import ShareFileButton from '../../components/media/ShareFileButton';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import { listIssuePhotos } from '../../domain/issues';
import { formatJobSubtitle } from '../../domain/jobText';
import { joinDetails } from '../../utils/text';

/** Params: `jobId` and `photoId`. */
export default function IssuePhotoScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, photoId } = route.params;
  const title = t('issues.photoTitle');

  function renderPhoto(job) {
    const file = job.issues.flatMap(listIssuePhotos).find(({ id }) => id === photoId);
    const shareButton = file && <ShareFileButton file={file} title={joinDetails(job.ref, title)} />;

    return (
      <Screen
        header={<NavigationBar title={title} subtitle={formatJobSubtitle(job)} actions={shareButton} />}
      >
        {file ? (
          <FileViewer file={file} label={title} />
        ) : (
          <MissingJobRecord jobId={jobId} icon="image-outline" title={t('issues.photoMissing')} />
        )}
      </Screen>
    );
  }

  return (
    <JobLoader jobId={jobId} title={title}>
      {renderPhoto}
    </JobLoader>
  );
}
