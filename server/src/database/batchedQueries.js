import DataLoader from 'dataloader';
import QuickLRU from 'quick-lru';
import { findSessionUserBatch } from '../repositories/accounts/sessions.js';
import { findLaneModelBatch } from '../repositories/tracking/lanes.js';
import { findTrackingBatch, saveTrackingBatch } from '../repositories/tracking/state.js';

const MAX_BATCH_SIZE = 50;

// About 100 KB each.
const MAX_CACHED_LANE_COUNT = 1000;

/** A batch holds the calls of one turn of the event loop. */
function batchCalls(runBatch) {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}

/**
 * The statements of the most frequent requests. Concurrent calls share one round trip, so the cost of a request
 * falls as the load rises. A call resolves only after its statement has committed. Only lane models are cached: each
 * rebuild gives a model a new ID, so an entry is never stale.
 */
export function createBatchedQueries(db) {
  const laneModelLoader = new DataLoader((modelIds) => findLaneModelBatch(db, modelIds), {
    cacheMap: new QuickLRU({ maxSize: MAX_CACHED_LANE_COUNT }),
  });

  return {
    findSessionUser: batchCalls((tokenHashes) => findSessionUserBatch(db, tokenHashes)),
    findTracking: batchCalls((jobIds) => findTrackingBatch(db, jobIds)),
    findLaneModel: (modelId) => laneModelLoader.load(modelId),
    saveTracking: batchCalls((writes) => saveTrackingBatch(db, writes)),
  };
}
