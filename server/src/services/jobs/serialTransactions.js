import pLimit from 'p-limit';
import { acquireAdvisoryLock } from '../../database/transactions.js';

const queuesByKey = new Map();

/**
 * Runs `callback(transaction)` after the earlier transactions with the same `key`. Within a process they wait in
 * memory, so that a burst holds one connection of the pool. Between processes they wait for an advisory lock.
 */
export async function runSerialTransaction(db, key, callback) {
  const queue = queuesByKey.get(key) ?? { runInTurn: pLimit(1), size: 0 };
  queuesByKey.set(key, queue);
  queue.size += 1;
  try {
    return await queue.runInTurn(() =>
      db.transaction(async (transaction) => {
        await acquireAdvisoryLock(transaction, key);
        return callback(transaction);
      }),
    );
  } finally {
    queue.size -= 1;
    if (queue.size === 0) queuesByKey.delete(key);
  }
}
