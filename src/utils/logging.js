import { AppError } from './errors';

/** For background work that nobody awaits. Failed requests are routine with no signal, and are not logged. */
export function logUnexpectedError(error) {
  if (!(error instanceof AppError)) console.warn(error);
}
