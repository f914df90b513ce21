import { useTranslation } from 'react-i18next';
import ScrollBody from '../../components/ScrollBody';
import { EmptyState, ErrorState } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsDriver } from '../../hooks/useSession';
import MessageList from './MessageList';
import ThreadSkeleton from './ThreadSkeleton';
import { useThread, useThreadSubscription } from './useChat';
import { useUnreadMarker } from './useUnreadMarker';

export default function ChatThread({ job }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const thread = useThread(job.id);
  const unreadMarker = useUnreadMarker(job, thread);
  const isOnline = useIsOnline();
  useThreadSubscription(job.id);

  const { messages, isLoaded, error, refetch } = thread;
  if (messages.length > 0) return <MessageList job={job} thread={thread} unreadMarker={unreadMarker} />;

  return (
    <ScrollBody>
      {!isLoaded && !error && <ThreadSkeleton />}
      {!isLoaded && error && isOnline && <ErrorState error={error} onRetry={refetch} />}
      {!isLoaded && error && !isOnline && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('chat.offline.title')}
          message={t('chat.offline.message')}
        />
      )}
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
