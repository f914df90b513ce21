import { randomUUID } from 'node:crypto';
import pinoHttp from 'pino-http';
import { redactLinkToken } from '../domain/trackingLinks.js';
import { serializeError } from '../logger.js';

/** Logs one line a request. Headers, queries and bodies hold personal data, so they are left out. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    genReqId: () => randomUUID(),
    wrapSerializers: false,
    serializers: {
      req: (request) => ({
        id: request.id,
        method: request.method,
        path: redactLinkToken(request.originalUrl.split('?')[0]),
      }),
      res: (response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}

/** An error handler. A position request skips `logRequest`, and so gets its ID and its line only when it fails. */
export function logFailedRequests(logRequest) {
  return (error, request, response, next) => {
    if (!request.log) logRequest(request, response);
    next(error);
  };
}
