import { ApiError, StartupError } from './domain/errors.js';

function isUsageError(error) {
  return (
    error instanceof StartupError ||
    error instanceof ApiError ||
    String(error.code).startsWith('ERR_PARSE_ARGS')
  );
}

/** Runs an entry point. An error that the operator can correct prints as one line, with no stack trace. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!isUsageError(error)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
