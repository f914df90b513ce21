import { i18n } from '../i18n';

/** `code` selects the user's text; `message` is for developers. `status` is set when the API sent the error. */
export class AppError extends Error {
  constructor(code, message, { status, fieldErrors = [], retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** True when the API refused the request, so that repeating it would not help. */
export function isClientError(error) {
  return error.status >= 400 && error.status < 500;
}

export function getErrorText(error) {
  const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
  return i18n.t([`errors.${error.code}`, 'errors.unknown'], { minutes });
}
