import { ApiError } from '../domain/errors.js';
import { SpreadsheetLimitError } from '../domain/spreadsheets/limits.js';
import { createWorkerThread } from './workerThread.js';

const TIMEOUT_MS = 60_000;

/** An ApiError that was thrown in the worker thread. */
class WorkerApiError extends ApiError {
  constructor({ status, body }) {
    super(status, body.code, body.message);
    this.body = body;
  }

  toJSON() {
    return this.body;
  }
}

/** Spreadsheets are parsed and matched synchronously. One thread does it, so the limits of one file bound the memory. */
export function createSpreadsheetWorker() {
  const thread = createWorkerThread({
    modulePath: '../services/spreadsheets/workerFunctions.js',
    timeoutMs: TIMEOUT_MS,
  });

  /** @param {string} functionName A function of services/spreadsheets/workerFunctions.js, which receives a copy of `input`. */
  async function callFunction(functionName, input) {
    const { result, apiError } = await thread.callFunction(functionName, input).catch((error) => {
      throw error.name === 'AbortError' ? new SpreadsheetLimitError(TIMEOUT_MS, 'ms of processing') : error;
    });
    if (apiError) throw new WorkerApiError(apiError);
    return result;
  }

  return { callFunction, close: thread.close };
}
