import { authenticateToken } from '../services/accounts/sessions.js';

const PUBLIC_PATHS = ['/health', '/auth/request-code', '/auth/verify'];

/** Sets `request.user`, or responds with 401. */
export function authenticateRequests(dependencies) {
  return async (request, response, next) => {
    if (PUBLIC_PATHS.includes(request.path)) return next();

    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    request.user = await authenticateToken(dependencies, token);
    next();
  };
}
