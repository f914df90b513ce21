import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { addQueuedMessages, isUnreadBy } from '../../domain/messages';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQueueItems } from '../../hooks/useQueue';
import { useRuntime } from '../../hooks/useRuntime';
import { useCurrentUser } from '../../hooks/useSession';
import { getThreadQuery, removeEarlierPages } from '../../queries/messages';

function useIsForeground() {
  const { appStateMonitor } = useRuntime();
  return useSyncExternalStore(appStateMonitor.subscribe, appStateMonitor.isForeground);
}

/** A job's `messages`, newest first. Until `isLoaded`, they are only those in the offline queue. */
export function useThread(jobId) {
  const { api } = useRuntime();
  const user = useCurrentUser();
  const { items, ...list } = usePagedQuery(getThreadQuery(api, jobId));
  const queueItems = useQueueItems();

  const messages = useMemo(
    () => addQueuedMessages(items ?? [], queueItems, { jobId, user }),
    [items, queueItems, jobId, user],
  );

  return {
    ...list,
    messages,
    isLoaded: Boolean(items),
    hasEarlierMessages: items?.at(-1)?.sequenceNumber > 1,
  };
}

/** Receives the thread's live events while the screen has focus. */
export function useThreadSubscription(jobId) {
  const { chatService, queryClient } = useRuntime();
  useFocusEffect(useCallback(() => chatService.subscribeToThread(jobId), [chatService, jobId]));
  useEffect(() => () => removeEarlierPages(queryClient, jobId), [queryClient, jobId]);
}

/**
 * Sends a receipt for the newest unread message in the viewport, while the user can see the screen. Returns the
 * list's `onViewableItemsChanged`.
 */
export function useReadReceipts() {
  const { chatService } = useRuntime();
  const userId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  // Scrolling through read messages leaves this undefined, and so renders nothing again.
  const [unreadMessage, setUnreadMessage] = useState();

  useEffect(() => {
    if (unreadMessage && isFocused && isForeground) chatService.markThreadRead(unreadMessage);
  }, [chatService, unreadMessage, isFocused, isForeground]);

  return useCallback(
    ({ viewableItems }) => setUnreadMessage(viewableItems.find(({ item }) => isUnreadBy(item, userId))?.item),
    [userId],
  );
}

/** Like `useState`, for typed text that outlives the screen and a restart. */
export function useMessageDraft(jobId) {
  const { chatStore } = useRuntime().chatService;
  const draft = useStore(chatStore, (chat) => chat.drafts[jobId] ?? '');
  return [draft, (text) => chatStore.getState().saveDraft(jobId, text)];
}

/** `sendMessage({ text, photo })` resolves once the message is in the offline queue. */
export function useSendMessage(job) {
  const { offlineQueue } = useRuntime();
  return ({ text, photo }) =>
    offlineQueue.enqueueWrite({ kind: 'message', job, payload: { text }, sourceFile: photo });
}
