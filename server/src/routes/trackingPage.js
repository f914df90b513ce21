import { Router } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RateLimitError } from '../domain/errors.js';
import { toApiError } from '../domain/systemErrors.js';
import { TRACKING_PAGE_PATH } from '../domain/trackingLinks.js';
import { renderErrorPage, renderTrackingPage, STYLESHEET_HASH } from '../exports/trackingPage/index.js';
import { LANGUAGES } from '../i18n/index.js';
import { rejectUnknownRoute } from '../middleware/errorResponses.js';
import { getReceiptFile, getTrackingPage } from '../services/trackingPage.js';

// An open page makes one request a minute, and a customer's whole office shares one address.
const MAX_REQUESTS_PER_MINUTE = 120;

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; style-src '${STYLESHEET_HASH}'; img-src 'self' data:; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
};

function setPageHeaders(request, response, next) {
  response.set(PAGE_HEADERS);
  next();
}

function limitAddressRate() {
  const counter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });
  return async (request, response, next) => {
    const { consumedPoints, msBeforeNext } = await counter.penalty(request.ip);
    if (consumedPoints > MAX_REQUESTS_PER_MINUTE) {
      const message = `The address has exceeded ${MAX_REQUESTS_PER_MINUTE} requests a minute`;
      throw new RateLimitError(message, Math.ceil(msBeforeNext / 1000));
    }
    next();
  };
}

function getPageOptions(request) {
  const { lang, refresh } = request.query;
  const browserLanguage = request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
  return { language: LANGUAGES.includes(lang) ? lang : browserLanguage, isPaused: refresh === 'off' };
}

function sendErrorPage(error, request, response, next) {
  if (response.headersSent) return next(error);

  // Express throws a URIError, which quotes the token, for a malformed escape sequence in the path.
  const { status, retryAfterSeconds } = error instanceof URIError ? { status: 404 } : toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.removeHeader('Content-Disposition');
  response
    .status(status)
    .type('html')
    .send(renderErrorPage(status, getPageOptions(request)));
}

/** Serves HTML to a browser without a session, so it precedes the API's authentication and validation. */
export function createTrackingPageRouter(dependencies) {
  const router = Router();
  router.use(setPageHeaders, limitAddressRate());

  router.get('/:token', async (request, response) => {
    const { token } = request.params;
    const page = await getTrackingPage(dependencies, token);
    const receiptPath = `${TRACKING_PAGE_PATH}/${token}/receipt`;
    response.type('html').send(renderTrackingPage({ ...page, receiptPath }, getPageOptions(request)));
  });

  router.get('/:token/receipt', async (request, response) => {
    const { jobRef, mime, filePath } = await getReceiptFile(dependencies, request.params.token);
    // Not every browser displays a PDF under this Content-Security-Policy.
    if (mime === 'application/pdf') response.attachment(`${jobRef}-receipt.pdf`);
    response.type(mime).sendFile(filePath, { dotfiles: 'allow' });
  });

  router.use(rejectUnknownRoute, sendErrorPage);
  return router;
}
