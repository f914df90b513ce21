import { randomUUID } from 'node:crypto';
import pinoHttp from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs one line a request. Headers, queries and bodies hold personal data, so they are left out. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    genReqId: () => randomUUID(),
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ id: request.id, method: request.method, path: request.url.split('?')[0] }),
      res: (response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}
