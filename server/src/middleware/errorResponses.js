import { ApiError, NotFoundError, ValidationError } from '../domain/errors.js';
import { toApiError } from '../domain/systemErrors.js';

function isRequestError(error) {
  if (error instanceof ApiError) return false;
  return error.status >= 400 && error.status < 500;
}

/** Converts the validator's `/body/loading/name` to `loading.name`. */
function toFieldError({ path, message }) {
  const fieldPath = path.match(/^\/(?:body|query|params)\/(.+)$/)?.[1] ?? 'body';
  return { path: fieldPath.replaceAll('/', '.'), message };
}

/** Converts a 4xx error from the body parser or the OpenAPI validator. */
function convertRequestError(error, request) {
  if (error.status === 404) return new NotFoundError('Path', request.path);
  if (error.status === 405) return new ApiError(405, 'method_not_allowed', error.message);
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'body_too_large', `The request body exceeds ${error.limit} bytes`);
  }
  const fieldErrors = error.errors ?? [{ path: '', message: error.message }];
  return new ValidationError(...fieldErrors.map(toFieldError));
}

export function rejectUnknownRoute(request) {
  throw new NotFoundError('Path', request.path);
}

export function sendErrorResponse(error, request, response, next) {
  if (response.headersSent) return next(error);

  const apiError = isRequestError(error) ? convertRequestError(error, request) : toApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (apiError.retryAfterSeconds) response.set('Retry-After', String(apiError.retryAfterSeconds));
  response.set('X-Request-Id', request.id);
  response.status(apiError.status).type('json').json(apiError.toJSON());
}
