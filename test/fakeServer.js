import { AxiosError } from 'axios';

export function buildErrorResponse(status, code, fields) {
  return { status, data: { code, message: `Test error "${code}"`, ...fields } };
}

export function buildPage(items, fields) {
  return { items, nextCursor: null, ...fields };
}

function parseBody(data) {
  if (data instanceof FormData) return Object.fromEntries(data);
  return data && JSON.parse(data);
}

/**
 * An axios adapter that stands in for the API. A route is "METHOD /path", and its handler takes
 * `{ params, body, token }` and returns `{ status, data, headers }`. A route with no handler, or a handler that
 * returns null, is a network error.
 */
export function createFakeServer() {
  const handlers = new Map();
  const requests = [];

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = { route, params: config.params, body: parseBody(config.data), token: config.token };
    requests.push(request);

    const result = await handlers.get(route)?.(request);
    if (!result) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { status: 200, headers: {}, config, ...result };
    if (response.status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  }

  return {
    handleRequest,
    setHandler: (route, handler) => handlers.set(route, handler),
    setData: (route, data) => handlers.set(route, () => ({ data })),
    setError: (route, status, code, fields) =>
      handlers.set(route, () => buildErrorResponse(status, code, fields)),
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}
