import pLimit from 'p-limit';
import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60 * 1000;
const MEMORY_CHECK_INTERVAL_MS = 50;

function getRssMb() {
  return process.memoryUsage.rss() / 1024 / 1024;
}

/**
 * One thread, which runs one call at a time. It is terminated when a call is aborted or exceeds `timeoutMs` or
 * `maxGrowthMb`, and the call then rejects with an AbortError. `modulePath` is relative to this file.
 */
export function createWorkerThread({ modulePath, timeoutMs, maxGrowthMb = Infinity }) {
  const pool = new Piscina({
    filename: new URL(modulePath, import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Calls wait here and not in the pool, so that their limits count from their start.
  const runInOrder = pLimit(1);

  async function runWithinLimits(name, input, callerSignal) {
    callerSignal?.throwIfAborted();
    const controller = new AbortController();
    const deadlineMs = performance.now() + timeoutMs;
    // A thread's `resourceLimits` exclude buffers, and a small PDF can inflate to gigabytes of them.
    const maxRssMb = getRssMb() + maxGrowthMb;
    const timer = setInterval(() => {
      if (callerSignal?.aborted || performance.now() > deadlineMs || getRssMb() > maxRssMb) {
        controller.abort();
      }
    }, MEMORY_CHECK_INTERVAL_MS);

    try {
      return await pool.run(input, { name, signal: controller.signal });
    } finally {
      clearInterval(timer);
    }
  }

  return {
    callFunction: (name, input, signal) => runInOrder(runWithinLimits, name, input, signal),
    close: () => pool.destroy(),
  };
}
