import { useTranslation } from 'react-i18next';
import ScrollBody from '../../components/ScrollBody';
import { EmptyState, ErrorState } from '../../components/ui';
import { useIsDriver } from '../../hooks/useSession';
import MessageList from './MessageList';
import ThreadSkeleton from './ThreadSkeleton';
import { useThread, useThreadSubscription } from './useChat';

export default function ChatThread({ job }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const thread = useThread(job.id);
  useThreadSubscription(job.id);

  const { messages, isLoaded, error, refetch } = thread;
  if (messages.length > 0) return <MessageList thread={thread} />;

  return (
    <ScrollBody>
      {!isLoaded && !error && <ThreadSkeleton />}
      {!isLoaded && error && <ErrorState error={error} onRetry={refetch} />}
      {isLoaded && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.empty.title')}
          message={t(isDriver ? 'chat.empty.driver' : 'chat.empty.staff', { driverName: job.driverName })}
        />
      )}
    </ScrollBody>
  );
}
