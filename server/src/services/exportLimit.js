import pLimit from 'p-limit';
import { OverloadError } from '../domain/errors.js';

const MAX_RUNNING_COUNT = 4;
const MAX_RUNNING_COUNT_PER_USER = 2;
const MAX_WAITING_COUNT_PER_USER = 20;
const RETRY_AFTER_SECONDS = 10;

/** Bounds the memory of a process's exports. One user's downloads never take every slot. */
export function createExportLimit() {
  const processLimit = pLimit(MAX_RUNNING_COUNT);
  const usagesByUserId = new Map();

  /** Calls `callback` when its turn comes, unless `signal` has aborted by then. */
  async function runExport(userId, signal, callback) {
    const usage = usagesByUserId.get(userId) ?? {
      exportCount: 0,
      userLimit: pLimit(MAX_RUNNING_COUNT_PER_USER),
    };
    if (usage.userLimit.pendingCount >= MAX_WAITING_COUNT_PER_USER) {
      throw new OverloadError(
        `The user has ${MAX_WAITING_COUNT_PER_USER} exports waiting`,
        RETRY_AFTER_SECONDS,
      );
    }

    usagesByUserId.set(userId, usage);
    usage.exportCount += 1;
    try {
      await usage.userLimit(processLimit, () => {
        signal.throwIfAborted();
        return callback();
      });
    } finally {
      usage.exportCount -= 1;
      if (usage.exportCount === 0) usagesByUserId.delete(userId);
    }
  }

  return { runExport };
}
