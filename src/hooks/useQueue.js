import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getUploadState } from '../offline/queue/retryPolicy';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

export function useQueueState(selector) {
  return useStore(useRuntime().offlineQueue.queueStore, selector);
}

/** The unsent items in order, each with its `uploadState`. */
export function useQueueItems() {
  const items = useQueueState((queue) => queue.items);
  const isOnline = useIsOnline();
  const activeItemId = useQueueState((queue) => (isOnline ? queue.activeItemId : null));

  return useMemo(
    () => items.map((item) => ({ ...item, uploadState: getUploadState(item, { activeItemId, isOnline }) })),
    [items, activeItemId, isOnline],
  );
}

export function useQueueActions() {
  const { retryItem, discardItem, flushQueue } = useRuntime().offlineQueue;
  return { retryItem, discardItem, flushQueue };
}
