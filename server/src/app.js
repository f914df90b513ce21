import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { TRACKING_PAGE_PATH } from './domain/trackingLinks.js';
import { authenticateRequests, reauthenticateSlowRequests } from './middleware/authentication.js';
import { validateContract } from './middleware/contractValidation.js';
import { rejectUnknownRoute, sendErrorResponse } from './middleware/errorResponses.js';
import { identifyPositionRequests, isPositionRequest, skipWhen } from './middleware/positionRequests.js';
import { limitRequestRate } from './middleware/rateLimiting.js';
import { logFailedPositionRequests, logRequests } from './middleware/requestLogging.js';
import { measureRequests } from './middleware/requestMetrics.js';
import { setSecurityHeaders } from './middleware/securityHeaders.js';
import { parseUploads } from './middleware/uploadParsing.js';
import { createRouters } from './routes/index.js';
import { createTrackingPageRouter } from './routes/trackingPage.js';

const MAX_JSON_BODY_SIZE = '256kb';
// For 10,000 vehicles, the default level of 6 takes 70% longer and saves under 4% of the bytes.
const GZIP_LEVEL = 3;

export function createApp(dependencies) {
  const { config, logger } = dependencies;
  const app = express();
  const logRequest = logRequests(logger);

  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.set('x-powered-by', false);
  if (config.metricsPort !== undefined) app.use(measureRequests(dependencies));
  app.use(identifyPositionRequests);
  // Position requests outnumber all others, so they skip each step that a tiny, successful response does not need.
  app.use(skipWhen(isPositionRequest, logRequest));
  app.use(setSecurityHeaders());
  if (config.corsOrigins.length > 0) {
    // The app reads `Date` to measure its clock offset.
    app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['Date', 'Retry-After', 'X-Request-Id'] }));
  }
  app.use(dependencies.loadShedder.admitRequest);
  app.use(skipWhen(isPositionRequest, compression({ level: GZIP_LEVEL })));
  app.use(TRACKING_PAGE_PATH, createTrackingPageRouter(dependencies));

  // Authentication precedes body parsing, so an anonymous request cannot write an upload to disk.
  app.use(authenticateRequests(dependencies));
  app.use(limitRequestRate(dependencies));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(skipWhen(isPositionRequest, parseUploads(dependencies)));
  app.use(reauthenticateSlowRequests(dependencies));
  app.use(validateContract(dependencies));

  app.use(createRouters(dependencies));
  app.use(rejectUnknownRoute);
  app.use(logFailedPositionRequests(logRequest));
  app.use(sendErrorResponse);
  return app;
}
