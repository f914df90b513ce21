/** A route's pattern, never the path itself, which holds IDs and tokens. */
function getRouteLabel(request) {
  return request.route ? request.baseUrl.toLowerCase() + request.route.path : 'unmatched';
}

export function measureRequests({ metrics }) {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.on('finish', () => {
      stopTimer({ method: request.method, route: getRouteLabel(request), status: response.statusCode });
    });
    next();
  };
}
