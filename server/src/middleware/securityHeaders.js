import helmet from 'helmet';

// Otherwise a phone's HTTP cache keeps responses on disk after sign-out. A route may override the header.
function preventCaching(request, response, next) {
  if (request.method === 'GET') response.set('Cache-Control', 'no-store');
  next();
}

/**
 * Drivers pay for every byte of every position response, so these are only the headers that protect JSON and
 * uploaded files. Helmet's other defaults concern HTML pages and cookies, and the API has neither.
 */
export function setSecurityHeaders() {
  return [
    preventCaching,
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    }),
  ];
}
