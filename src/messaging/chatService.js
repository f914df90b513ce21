import { updateUnreadCount } from '../queries/jobs';
import { getThreadQuery, hasCachedMessage, refreshThread, storeReadReceipt } from '../queries/messages';
import { invalidateNotifications } from '../queries/notifications';
import { emitSocketEvent } from '../services/socketClient';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';
import { createChatStore } from './chatStore';

/** A session service that keeps the open thread live and sends read receipts. The offline queue sends messages. */
export function createChatService({
  api,
  appStateMonitor,
  keyValueStore,
  pushGateway,
  queryClient,
  sessionStore,
  socket,
}) {
  const chatStore = createChatStore(keyValueStore);
  const { saveUnsentReceipt } = chatStore.getState();
  let openThread = null;

  async function joinOpenThread() {
    if (!openThread || !socket.connected) return;
    const { jobId } = openThread;
    await emitSocketEvent(socket, 'job:join', { jobId });
    // Events from before the join did not reach this socket.
    await refreshThread(queryClient, jobId);
  }

  /** Keeps the socket in the job's room, across reconnects. Returns a function that unsubscribes. */
  function subscribeToThread(jobId) {
    const thread = { jobId };
    openThread = thread;
    joinOpenThread();

    return function unsubscribeFromThread() {
      // The next chat screen can gain focus before this one loses it.
      if (openThread === thread) openThread = null;
      if (openThread?.jobId !== jobId) emitSocketEvent(socket, 'job:leave', { jobId });
    };
  }

  const sendReadReceipts = serializeRuns(async () => {
    for (const [jobId, messageId] of Object.entries(chatStore.getState().unsentReceipts)) {
      const acknowledgement = await emitSocketEvent(socket, 'message:read', { jobId, messageId });
      const isLatestReceipt = chatStore.getState().unsentReceipts[jobId] === messageId;
      if (acknowledgement && isLatestReceipt) saveUnsentReceipt(jobId, null);
    }
  });

  /** Marks `message` and the earlier ones as read. With no connection the receipt is sent on reconnect. */
  function markThreadRead({ id, jobId, sequenceNumber }) {
    const userId = sessionStore.getState().user.id;
    const newlyReadCount = storeReadReceipt(queryClient, { jobId, sequenceNumber, userId });
    updateUnreadCount(queryClient, jobId, (count) => Math.max(0, count - newlyReadCount));
    saveUnsentReceipt(jobId, id);
    pushGateway.dismissNotification({ target: { type: 'chat', id: jobId } }).catch(logUnexpectedError);
    return sendReadReceipts();
  }

  function handleThreadUpdate({ jobId, messageId, senderId }) {
    if (senderId !== sessionStore.getState().user?.id) {
      updateUnreadCount(queryClient, jobId, (count) => count + 1);
    }
    // `message:new` precedes this event, but reaches only the sockets in the job's room.
    if (!hasCachedMessage(queryClient, jobId, messageId)) refreshThread(queryClient, jobId);
  }

  function handleReadReceipt(receipt) {
    storeReadReceipt(queryClient, receipt);
    if (receipt.userId !== sessionStore.getState().user?.id) return;
    updateUnreadCount(queryClient, receipt.jobId, () => receipt.unreadMessageCount);
    invalidateNotifications(queryClient);
  }

  function resumeAfterConnect() {
    joinOpenThread();
    sendReadReceipts();
  }

  function clearChatState() {
    chatStore.setState(chatStore.getInitialState());
    chatStore.persist.clearStorage();
  }

  return {
    chatStore,
    subscribeToThread,
    markThreadRead,
    handleThreadUpdate,
    handleReadReceipt,
    resumeAfterConnect,
    isThreadOnScreen: (jobId) => openThread?.jobId === jobId && appStateMonitor.isForeground(),
    prefetchThread: (jobId) =>
      queryClient.prefetchInfiniteQuery({ ...getThreadQuery(api, jobId), retry: false }),
    start: () => chatStore.persist.rehydrate(),
    stop: clearChatState,
  };
}
