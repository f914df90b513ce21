import { useTranslation } from 'react-i18next';
import JobLoader from '../../components/jobs/JobLoader';
import FileViewer from '../../components/media/FileViewer';
import ShareFileButton from '../../components/media/ShareFileButton';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/ui';
import { getMessagePhoto } from '../../domain/messages';
import { formatDayAndTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useThread } from './useChat';

function ChatPhotoViewer({ job, messageId }) {
  const { t } = useTranslation();
  const message = useThread(job.id).messages.find(({ id }) => id === messageId);

  if (!message) {
    return (
      <Screen header={<NavigationBar title={t('chat.photo')} />}>
        <EmptyState
          icon="image-outline"
          tone="neutral"
          title={t('chat.photoMissing')}
          message={t('errors.not_found')}
        />
      </Screen>
    );
  }

  const photo = getMessagePhoto(message);
  const header = (
    <NavigationBar
      title={message.senderName}
      subtitle={joinDetails(job.ref, formatDayAndTime(message.sentAt))}
      actions={<ShareFileButton file={photo} title={joinDetails(job.ref, t('chat.photo'))} />}
    />
  );

  return (
    <Screen header={header}>
      <FileViewer file={photo} label={t('chat.photo')} />
    </Screen>
  );
}

/** Params: `jobId` and `messageId`. */
export default function ChatPhotoScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, messageId } = route.params;

  return (
    <JobLoader jobId={jobId} title={t('chat.photo')}>
      {(job) => <ChatPhotoViewer job={job} messageId={messageId} />}
    </JobLoader>
  );
}
