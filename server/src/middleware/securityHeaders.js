import helmet from 'helmet';

/**
 * Drivers pay for every byte of every position response, so these are only the headers that protect JSON and
 * uploaded files. Helmet's other defaults concern HTML pages and cookies, and the API has neither.
 */
export function setSecurityHeaders() {
  return [
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    }),
  ];
}
