import { createPersistedStore } from '../stores/persistedStore';

/**
 * What tracking needs from one runtime to the next, because Android can start a new one for every fix.
 * - `lastSampleByJobId` is what the next sample of each active job is measured from.
 * - `endTimeMsByJobId` says when each recent job stopped being active.
 * - `backoff` is `{ startTimeMs, delayMs, retryCount, isApiError }` after a failed request, or null.
 * - `failedChunkPaths` and `chunkRetryTimeMs` are the state of failedChunks.js.
 * - `reminder` is `{ scheduleTimeMs, isPresented }` while a resume reminder exists, or null.
 */
export function createProgressStore(keyValueStore) {
  return createPersistedStore(keyValueStore, 'session/tracking', {
    lastSampleByJobId: {},
    endTimeMsByJobId: {},
    backoff: null,
    failedChunkPaths: [],
    chunkRetryTimeMs: 0,
    reminder: null,
  });
}
