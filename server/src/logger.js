import pino from 'pino';

// A driver error's other properties (`detail`, `where`) quote row values such as phone numbers.
export function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
