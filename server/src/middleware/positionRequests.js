const POSITIONS_PATH_PATTERN = /^\/jobs\/([^/]+)\/positions\/?$/i;

/** Sets `request.positionJobId`, which is undefined for any request but `POST /jobs/:id/positions`. */
export function identifyPositionRequests(request, response, next) {
  request.positionJobId =
    request.method === 'POST' ? request.path.match(POSITIONS_PATH_PATTERN)?.[1] : undefined;
  next();
}

export function isPositionRequest(request) {
  return request.positionJobId !== undefined;
}

export function skipWhen(shouldSkip, middleware) {
  return (request, response, next) => (shouldSkip(request) ? next() : middleware(request, response, next));
}
