import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { TRACKING_PAGE_PATH } from './domain/trackingLinks.js';
import { authenticateRequests } from './middleware/authentication.js';
import { validateContract } from './middleware/contractValidation.js';
import { rejectUnknownRoute, sendErrorResponse } from './middleware/errorResponses.js';
import { limitRequestRate } from './middleware/rateLimiting.js';
import { logRequests } from './middleware/requestLogging.js';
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

  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.set('x-powered-by', false);
  app.use(logRequests(logger));
  app.use(setSecurityHeaders());
  if (config.corsOrigins.length > 0) {
    // The app reads `Date` to measure its clock offset.
    app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['Date', 'Retry-After', 'X-Request-Id'] }));
  }
  app.use(compression({ level: GZIP_LEVEL }));
  app.use(TRACKING_PAGE_PATH, createTrackingPageRouter(dependencies));

  // Authentication precedes body parsing, so an anonymous request cannot write an upload to disk.
  app.use(authenticateRequests(dependencies));
  app.use(limitRequestRate(dependencies));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(parseUploads(dependencies));
  app.use(validateContract(dependencies));

  app.use(createRouters(dependencies));
  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}
