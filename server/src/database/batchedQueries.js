import DataLoader from 'dataloader';
import { findSessionUserBatch } from '../repositories/accounts/sessions.js';
import { findTrackingBatch, saveTrackingBatch } from '../repositories/tracking/state.js';

const MAX_BATCH_SIZE = 50;
// No user waits for a position request, so it can wait for others to share its statements and its commit.
const POSITION_BATCH_DELAY_MS = 5;

/** Without `batchScheduleFn`, a batch holds the calls of the current tick. */
function batchCalls(runBatch, batchScheduleFn) {
  const loader = new DataLoader(runBatch, { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn });
  return (input) => loader.load(input);
}

/**
 * The statements of the most frequent requests. Concurrent calls share one round trip, so the cost of a request
 * falls as the load rises. Nothing is cached, and a call resolves only after its statement has committed.
 */
export function createBatchedQueries(db) {
  return {
    findSessionUser: batchCalls((tokenHashes) => findSessionUserBatch(db, tokenHashes), setImmediate),
    findTracking: batchCalls(
      (jobIds) => findTrackingBatch(db, jobIds),
      (dispatchBatch) => setTimeout(dispatchBatch, POSITION_BATCH_DELAY_MS),
    ),
    saveTracking: batchCalls((writes) => saveTrackingBatch(db, writes)),
  };
}
