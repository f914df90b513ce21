import { create } from 'axios';
import { AppError } from '../utils/errors';
import { log } from '../utils/logging';

const REQUEST_TIMEOUT_MS = 15_000;

function isJsonObject(data) {
  return typeof data === 'object' && data !== null;
}

// A captive portal or a proxy can respond with any status. Only the API's own body makes a response valid.
function createInvalidResponseError(response) {
  return new AppError('unreachable', `Response with status ${response.status} is not from the API`);
}

function convertRequestError(error) {
  const { response } = error;
  if (!response) return new AppError('unreachable', `Request failed: ${error.message}`, { cause: error });
  if (typeof response.data?.code !== 'string') return createInvalidResponseError(response);

  return new AppError(response.data.code, response.data.message, {
    status: response.status,
    fieldErrors: response.data.errors,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

/** A failed read is logged only when the server answered it, because reads fail in bulk while offline. */
function logFailedRequest({ code, config: { method, url }, response }, error) {
  if (method === 'get' && !response) return;
  log.warn(`${method.toUpperCase()} ${url} failed: ${error.code} (${response?.status ?? code})`);
}

/** The one axios client. Every rejection is an AppError. */
export function createHttpClient({ apiUrl, getToken, onApiResponse, onUnreachable, onUnauthorized }) {
  const httpClient = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  httpClient.interceptors.request.use(async (config) => {
    config.token ??= await getToken();
    if (config.token) config.headers.Authorization = `Bearer ${config.token}`;
    config.requestedAtMs = Date.now();
    return config;
  });

  httpClient.interceptors.response.use(
    (response) => {
      if (response.status !== 204 && !isJsonObject(response.data)) throw createInvalidResponseError(response);
      onApiResponse(response);
      return response;
    },
    (requestError) => {
      const error = convertRequestError(requestError);
      if (requestError.config) logFailedRequest(requestError, error);
      if (error.status) onApiResponse(requestError.response);
      else onUnreachable();
      if (error.status === 401) onUnauthorized(requestError.config.token);
      throw error;
    },
  );

  return httpClient;
}
