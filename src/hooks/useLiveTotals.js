import { useIsFocused } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateAllAfterResponse } from '../queries/invalidation';
import { useRuntime } from './useRuntime';

const MIN_DELAY_MS = 1000;
const MIN_INTERVAL_MS = 10_000;

/**
 * Completes the options of a query that derives from jobs and is too costly to repeat on every job event. It is
 * refetched when its screen gains focus, and while focused after a job has changed, once in MIN_INTERVAL_MS at most.
 */
export function useLiveTotals(options) {
  const { queryClient, socket } = useRuntime();
  const isFocused = useIsFocused();
  const queryHash = hashKey(options.queryKey);

  useEffect(() => {
    if (!isFocused) return undefined;
    let timeoutId = null;
    let earliestTimeMs = 0;

    function refreshQuery() {
      timeoutId = null;
      earliestTimeMs = performance.now() + MIN_INTERVAL_MS;
      invalidateAllAfterResponse(queryClient, { predicate: (query) => query.queryHash === queryHash });
    }

    function scheduleRefresh() {
      timeoutId ??= setTimeout(refreshQuery, Math.max(MIN_DELAY_MS, earliestTimeMs - performance.now()));
    }

    socket.on('job:updated', scheduleRefresh);
    return () => {
      socket.off('job:updated', scheduleRefresh);
      clearTimeout(timeoutId);
    };
  }, [isFocused, queryClient, queryHash, socket]);

  return { ...options, staleTime: 0, enabled: isFocused };
}
