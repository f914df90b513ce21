import { ApiError, ConflictError, UnavailableError } from './errors.js';

const UNIQUE_VIOLATION = '23505';
const STORAGE_ERROR_CODES = [
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
  'EROFS',
  'EACCES',
  'EPERM',
  'ENOENT',
  'ENOTDIR',
  'EIO',
  'ESTALE',
];
// Socket errors, and the SQLSTATE classes for connection (08), resource (53) and shutdown (57P) errors.
const CONNECTION_ERROR_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08|53|57P)/;
// The SQLSTATEs of `lock_timeout`, `statement_timeout` and a deadlock.
const CONTENTION_ERROR_CODES = ['55P03', '57014', '40P01'];
// pg reports a closed or unresponsive connection with a message and no code.
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /Connection terminated|is not queryable|timeout expired|Query read timeout/;
const CONNECTION_SYSTEM_CALLS = ['connect', 'getaddrinfo'];

function isDatabaseUnavailable(error) {
  return (
    error.name === 'KnexTimeoutError' ||
    error.severity === 'FATAL' ||
    CONTENTION_ERROR_CODES.includes(error.code) ||
    CONNECTION_SYSTEM_CALLS.includes(error.syscall) ||
    CONNECTION_ERROR_CODE_PATTERN.test(error.code) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)
  );
}

/** Converts any thrown error to what an HTTP or socket client is told. */
export function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.code === UNIQUE_VIOLATION && error.constraint.endsWith('_pkey')) {
    return new ConflictError('id_in_use', 'id is already used by another record');
  }
  if (isDatabaseUnavailable(error)) {
    return new UnavailableError('database_unavailable', 'The database is unavailable');
  }
  if (STORAGE_ERROR_CODES.includes(error.code)) {
    return new UnavailableError('storage_unavailable', `MEDIA_DIRECTORY is not writable (${error.code})`);
  }
  return new ApiError(500, 'internal_error', 'The server failed to process the request');
}
