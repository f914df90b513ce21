import { authenticateToken } from '../services/accounts/sessions.js';

const PUBLIC_PATHS = ['/health', '/auth/request-code', '/auth/verify'];
const SLOW_BODY_THRESHOLD_MS = 2000;

function getToken(request) {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Sets `request.user`, or responds with 401. */
export function authenticateRequests(dependencies) {
  return async (request, response, next) => {
    if (PUBLIC_PATHS.includes(request.path)) return next();

    request.user = await authenticateToken(dependencies, getToken(request));
    request.authenticatedAtMs = performance.now();
    next();
  };
}

/** Follows body parsing. A body can take minutes to arrive, and its session may have ended meanwhile. */
export function reauthenticateSlowRequests(dependencies) {
  return async (request, response, next) => {
    if (request.file || performance.now() - request.authenticatedAtMs > SLOW_BODY_THRESHOLD_MS) {
      request.user = await authenticateToken(dependencies, getToken(request));
    }
    next();
  };
}
