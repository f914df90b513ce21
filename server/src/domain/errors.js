/** An error that the client can act on. `code` is public interface; `message` is for developers. */
export class ApiError extends Error {
  constructor(status, code, message, cause) {
    super(message, { cause });
    this.name = this.constructor.name;
    this.status = status;
    this.code = code;
  }

  toJSON() {
    return { code: this.code, message: this.message };
  }
}

export class ValidationError extends ApiError {
  /** @param {...{ path: string, message: string }} errors `path` is a field, such as `loading.windowEnd`. */
  constructor(...errors) {
    super(400, 'validation_failed', errors.map(({ path, message }) => `${path}: ${message}`).join('; '));
    this.errors = errors;
  }

  toJSON() {
    return { ...super.toJSON(), errors: this.errors };
  }
}

export class UnauthorizedError extends ApiError {
  constructor() {
    super(401, 'unauthorized', 'The session token is missing, invalid or expired');
  }
}

export class ForbiddenError extends ApiError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

/** Also thrown for a record that exists but that the user may not see. */
export class NotFoundError extends ApiError {
  constructor(entityName, id) {
    super(404, 'not_found', `${entityName} "${id}" was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class EditConflictError extends ConflictError {
  /** @param {string[]} paths The fields that another user has changed since the editor read them. */
  constructor(paths) {
    super('edit_conflict', `Another user has changed ${paths.join(', ')}`);
    this.errors = paths.map((path) => ({ path, message: 'differs from its original value' }));
  }

  toJSON() {
    return { ...super.toJSON(), errors: this.errors };
  }
}

export class UnsupportedFileError extends ApiError {
  /** @param {'type' | 'damaged' | 'password' | 'too_complex'} reason */
  constructor(reason, message) {
    super(415, 'unsupported_file', message);
    this.reason = reason;
  }

  toJSON() {
    return { ...super.toJSON(), reason: this.reason };
  }
}

export class RateLimitError extends ApiError {
  constructor(message, retryAfterSeconds) {
    super(429, 'rate_limited', message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class UnavailableError extends ApiError {
  retryAfterSeconds = 5;

  constructor(code, message, cause) {
    super(503, code, message, cause);
  }
}

/** The gateway did not respond in time, so it may have sent the SMS. */
export class SmsTimeoutError extends UnavailableError {
  constructor(cause) {
    super('sms_unavailable', 'The SMS gateway did not respond', cause);
  }
}

export class OverloadError extends UnavailableError {
  constructor(message, retryAfterSeconds) {
    super('overloaded', message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A setting or resource that the operator must correct. Its message names the environment variable. */
export class StartupError extends Error {}
