import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { UnsupportedFileError } from '../domain/errors.js';
import { createWorkerThread } from './workerThread.js';

const VALIDATOR = { modulePath: '../exports/pdfReader.js', timeoutMs: 20_000, maxGrowthMb: 250 };
const RENDERER = { modulePath: '../exports/pdfWorker.js', timeoutMs: 120_000, maxGrowthMb: 600 };
const LIMIT_DEFECT = {
  reason: 'too_complex',
  message: `file needs over ${VALIDATOR.timeoutMs} ms or ${VALIDATOR.maxGrowthMb} MB to open`,
};

/** PDFs are parsed and laid out synchronously, so both run in worker threads. An upload never waits for an export. */
export function createPdfWorkers() {
  const validator = createWorkerThread(VALIDATOR);
  const renderer = createWorkerThread(RENDERER);
  // A waiting upload holds no bytes in memory.
  const validateInOrder = pLimit(1);

  function findDefect(bytes) {
    return validator.callFunction('findPdfDefect', bytes).catch((error) => {
      if (error.name === 'AbortError') return LIMIT_DEFECT;
      throw error;
    });
  }

  async function validatePdf(filePath) {
    // Read here, so that a slow disk does not count towards the validator's timeout.
    const bytes = await readFile(filePath);
    let defect = await findDefect(bytes);
    // Memory is measured for the whole process, so an export may have caused the growth.
    if (defect === LIMIT_DEFECT) defect = await findDefect(bytes);
    if (defect) throw new UnsupportedFileError(defect.reason, defect.message);
  }

  /** @param {string} functionName An export of exports/pdfWorker.js, which receives a copy of `data`. */
  async function renderPdf(functionName, data, signal) {
    const bytes = await renderer.callFunction(functionName, data, signal);
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  return {
    assertPdfReadable: (filePath) => validateInOrder(validatePdf, filePath),
    renderPdf,
    close: () => Promise.all([validator.close(), renderer.close()]),
  };
}
