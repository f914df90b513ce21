import { hashKey } from '@tanstack/query-core';
import { invalidateAfterResponse } from '../../queries/invalidation';
import { jobKeys } from '../../queries/jobs';
import { flattenPages } from '../../queries/pagination';
import { getElapsedMs } from '../../utils/timing';

// An admin of a large fleet receives several events a second.
const MIN_DELAY_MS = 1000;
// A list's response grows with its items, so this bounds the data that each list uses: a page of 50 in 20 s.
const INTERVAL_PER_ITEM_MS = 400;

function listItems({ state: { data } }) {
  return data?.pages ? flattenPages(data) : [];
}

/**
 * Refetches the queries under `jobKeys.lists` after a job has changed, and never cancels a request in flight. Only a
 * list that does not show the job waits longer than MIN_DELAY_MS, unless its key is one of `urgentQueryKeys`.
 */
export function createListRefresher(queryClient, urgentQueryKeys) {
  const urgentHashes = urgentQueryKeys.map(hashKey);
  const refreshesByQuery = new Map();

  function getDelayMs(query, jobId) {
    const items = listItems(query);
    const hasJob = items.some((item) => item.id === jobId || item.jobId === jobId);
    if (hasJob || urgentHashes.includes(query.queryHash)) return MIN_DELAY_MS;
    const ageMs = query.state.fetchStatus === 'fetching' ? 0 : getElapsedMs(query.state.dataUpdatedAt);
    return Math.max(MIN_DELAY_MS, items.length * INTERVAL_PER_ITEM_MS - ageMs);
  }

  function refreshQuery(query) {
    refreshesByQuery.delete(query);
    invalidateAfterResponse(queryClient, query.queryKey);
  }

  function scheduleRefresh(query, delayMs) {
    const dueTimeMs = performance.now() + delayMs;
    const scheduledRefresh = refreshesByQuery.get(query);
    if (scheduledRefresh?.dueTimeMs <= dueTimeMs) return;
    clearTimeout(scheduledRefresh?.timeoutId);
    refreshesByQuery.set(query, { dueTimeMs, timeoutId: setTimeout(() => refreshQuery(query), delayMs) });
  }

  function refreshLists(jobId) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey: jobKeys.lists })) {
      // Invalidating a query that no screen shows sends no request.
      if (query.isActive()) scheduleRefresh(query, getDelayMs(query, jobId));
      else invalidateAfterResponse(queryClient, query.queryKey);
    }
  }

  function cancelRefreshes() {
    for (const { timeoutId } of refreshesByQuery.values()) clearTimeout(timeoutId);
    refreshesByQuery.clear();
  }

  return { refreshLists, cancelRefreshes };
}
