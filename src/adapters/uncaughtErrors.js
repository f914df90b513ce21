import { describeError, log } from '../utils/logging';
import { resolveWithin } from '../utils/promises';

const WRITE_TIMEOUT_MS = 1000;

/** React Native's own handler ends the process after a fatal error, so it runs once the entry is written. */
export function logUncaughtErrors(diagnosticLog) {
  const handleError = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    log.error(`${isFatal ? 'App crashed' : 'Uncaught error'}: ${describeError(error)}`);
    await resolveWithin(diagnosticLog.waitUntilWritten(), WRITE_TIMEOUT_MS);
    handleError(error, isFatal);
  });
}
