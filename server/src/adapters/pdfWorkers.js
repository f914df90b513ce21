import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { UnsupportedFileError } from '../domain/errors.js';

const IDLE_TIMEOUT_MS = 60 * 1000;
const MEMORY_CHECK_INTERVAL_MS = 50;
const VALIDATOR = { modulePath: '../exports/pdfReader.js', timeoutMs: 20_000, maxGrowthMb: 250 };
const RENDERER = { modulePath: '../exports/pdfWorker.js', timeoutMs: 120_000, maxGrowthMb: 600 };
const LIMIT_DEFECT = {
  reason: 'too_complex',
  message: `file needs over ${VALIDATOR.timeoutMs} ms or ${VALIDATOR.maxGrowthMb} MB to open`,
};

function getRssMb() {
  return process.memoryUsage.rss() / 1024 / 1024;
}

/** One thread, which is terminated when a call is aborted or exceeds `timeoutMs` or `maxGrowthMb`. */
function createWorker({ modulePath, timeoutMs, maxGrowthMb }) {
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

/** PDFs are parsed and laid out synchronously, so both run in worker threads. An upload never waits for an export. */
export function createPdfWorkers() {
  const validator = createWorker(VALIDATOR);
  const renderer = createWorker(RENDERER);

  function findDefect(filePath) {
    return validator.callFunction('findPdfDefect', filePath).catch((error) => {
      if (error.name === 'AbortError') return LIMIT_DEFECT;
      throw error;
    });
  }

  async function assertPdfReadable(filePath) {
    let defect = await findDefect(filePath);
    // Memory is measured for the whole process, so an export may have caused the growth.
    if (defect === LIMIT_DEFECT) defect = await findDefect(filePath);
    if (defect) throw new UnsupportedFileError(defect.reason, defect.message);
  }

  /** @param {string} functionName An export of exports/pdfWorker.js, which receives a copy of `data`. */
  async function renderPdf(functionName, data, signal) {
    const bytes = await renderer.callFunction(functionName, data, signal);
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  return { assertPdfReadable, renderPdf, close: () => Promise.all([validator.close(), renderer.close()]) };
}
