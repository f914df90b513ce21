import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { TRACKING_PAGE_PATH } from './domain/trackingLinks.js';
import { authenticateRequests, reauthenticateSlowRequests } from './middleware/authentication.js';
import { validateContract, validatePositionRequests } from './middleware/contractValidation.js';
import { rejectUnknownRoute, sendErrorResponse } from './middleware/errorResponses.js';
import { limitRequestRate } from './middleware/rateLimiting.js';
import { groupRequests } from './middleware/requestGrouping.js';
import { logFailedRequests, logRequests } from './middleware/requestLogging.js';
import { measureRequests } from './middleware/requestMetrics.js';
import { setSecurityHeaders } from './middleware/securityHeaders.js';
import { parseUploads } from './middleware/uploadParsing.js';
import { createRouters } from './routes/index.js';
import { createPositionHandler } from './routes/tracking.js';
import { createTrackingPageRouter } from './routes/trackingPage.js';

const MAX_JSON_BODY_SIZE = '256kb';
// For 10,000 vehicles, the default level of 6 takes 70% longer and saves under 4% of the bytes.
const GZIP_LEVEL = 3;

function setResponseHeaders({ corsOrigins }) {
  if (corsOrigins.length === 0) return setSecurityHeaders();
  // The app reads `Date` to measure its clock offset.
  const exposedHeaders = ['Date', 'Retry-After', 'X-Request-Id'];
  return [setSecurityHeaders(), cors({ origin: corsOrigins, exposedHeaders })];
}

export function createApp(dependencies) {
  const { config, logger } = dependencies;
  const app = express();
  const logRequest = logRequests(logger);
  const setHeaders = setResponseHeaders(config);
  // Authentication precedes body parsing, so an anonymous request cannot write an upload to disk.
  const readRequest = [
    authenticateRequests(dependencies),
    limitRequestRate(dependencies),
    express.json({ limit: MAX_JSON_BODY_SIZE }),
  ];
  const reauthenticateRequest = reauthenticateSlowRequests(dependencies);
  const validateRequest = validateContract(config);

  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.set('x-powered-by', false);
  if (config.metricsPort !== undefined) app.use(measureRequests(dependencies));

  // Position requests outnumber all others, so they skip each step that a tiny, successful response does not need.
  app.post(
    '/jobs/:id/positions',
    setHeaders,
    groupRequests(),
    readRequest,
    reauthenticateRequest,
    validatePositionRequests(config, validateRequest),
    createPositionHandler(dependencies),
  );

  app.use(logRequest);
  app.use(setHeaders);
  app.use(compression({ level: GZIP_LEVEL }));
  app.use(TRACKING_PAGE_PATH, createTrackingPageRouter(dependencies));
  app.use(readRequest);
  app.use(parseUploads(dependencies));
  app.use(reauthenticateRequest);
  app.use(validateRequest);
  app.use(createRouters(dependencies));
  app.use(rejectUnknownRoute);

  app.use(logFailedRequests(logRequest));
  app.use(sendErrorResponse);
  return app;
}
