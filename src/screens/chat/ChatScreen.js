import { useTranslation } from 'react-i18next';
import JobLoader from '../../components/jobs/JobLoader';
import Screen from '../../components/Screen';
import ChatHeader from './ChatHeader';
import ChatThread from './ChatThread';
import MessageComposer from './MessageComposer';
import ThreadSkeleton from './ThreadSkeleton';

/** Params: `jobId`, and optionally `capturedFile`. */
export default function ChatScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, capturedFile } = route.params;

  return (
    <JobLoader jobId={jobId} title={t('chat.title')} skeleton={<ThreadSkeleton />}>
      {(job) => (
        <Screen
          header={<ChatHeader job={job} />}
          footer={<MessageComposer job={job} initialPhoto={capturedFile} />}
        >
          <ChatThread job={job} />
        </Screen>
      )}
    </JobLoader>
  );
}
