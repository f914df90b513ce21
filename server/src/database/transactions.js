/** Calls `callback` once `transaction` has committed, and never if it rolls back. */
export function runAfterCommit(transaction, callback) {
  // The rejection reaches the caller of `db.transaction`, which handles it.
  transaction.executionPromise.then(callback, () => {});
}

/** Serialises the transactions that pass the same `key`, where there is no row to lock yet. */
export async function acquireAdvisoryLock(transaction, key) {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [key]);
}

/** `acquireAdvisoryLock` for several keys, in one statement and in an order that cannot deadlock. */
export async function acquireAdvisoryLocks(transaction, keys) {
  await transaction.raw(
    'select pg_advisory_xact_lock(hashtextextended(key, 0)) from unnest(?::text[]) as key',
    [keys.toSorted()],
  );
}
