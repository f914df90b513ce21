/** Resolves with the promise's value, or with null when it rejects or `timeoutMs` passes first. */
export function resolveWithin(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve(null), timeoutMs);
  });
  return Promise.race([promise.catch(() => null), timeout]).finally(() => clearTimeout(timeoutId));
}

/**
 * Wraps `task` so that its runs never overlap. Calls during a run cause one more run afterwards, and their
 * promise includes it.
 */
export function serializeRuns(task) {
  let activeRun = null;
  let isRunRequested = false;

  async function runUntilIdle() {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRun = null;
    }
  }

  return function requestRun() {
    isRunRequested = true;
    activeRun ??= Promise.resolve().then(runUntilIdle);
    return activeRun;
  };
}
