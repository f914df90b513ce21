import { AppError } from './errors';

/** For background work that no caller awaits. Failed requests are routine offline, and are not logged. */
export function logUnexpectedError(error) {
  if (!(error instanceof AppError)) console.warn(error);
}
