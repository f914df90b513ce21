import { logger } from 'react-native-logs';
import { AppError } from './errors';

const MAX_MESSAGE_LENGTH = 200;
const MAX_FRAME_COUNT = 8;

let writeEntry = null;

/** Writes to the phone's diagnostic log: `log.info(text)`, `log.warn(text)` and `log.error(text)`. */
export const log = logger.createLogger({
  printDate: false,
  printLevel: false,
  transport: ({ level, msg }) => writeEntry?.(level.text, msg.trim()),
});

/** `writer(level, text)` receives every entry from now on. */
export function setLogWriter(writer) {
  writeEntry = writer;
}

/** The first frames of `stack`, without the directories of their files. */
export function formatStack(stack) {
  const frames = stack?.match(/^\s+at .+$/gm) ?? [];
  return frames
    .slice(0, MAX_FRAME_COUNT)
    .map((frame) => `  ${frame.trim().replace(/[^\s(]*\//, '')}`)
    .join('\n');
}

export function describeError(error) {
  if (!error?.message) return `A value of type ${typeof error} was thrown`;
  const message = error.message.split('\n')[0].slice(0, MAX_MESSAGE_LENGTH);
  return `${error.code ?? error.name}: ${message}\n${formatStack(error.stack)}`;
}

/** For background work that no caller awaits. The HTTP client logs failed requests itself. */
export function logUnexpectedError(error) {
  if (!(error instanceof AppError)) {
    console.warn(error);
    log.error(describeError(error));
  } else if (!error.status && error.code !== 'unreachable') {
    log.warn(`Operation failed: ${error.code}`);
  }
}
