import { create, isCancel } from 'axios';

const TIMEOUT_MILLISECONDS = 15_000;
const FILE_CONTENT_TYPE = /^text\/(csv|calendar)/;
const JSON_CONTENT_TYPE = /^application\/json/;

/** The one error that API calls reject with. `status` is null if the API did not respond. */
export class ApiError extends Error {
  constructor({ status, code, message, fieldErrors = {}, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, { status, code, fieldErrors, retryAfterSeconds });
  }

  get isConnectionError() {
    return this.status === null;
  }

  get isRetryable() {
    return this.isConnectionError || this.status === 429 || this.status >= 500;
  }
}

function hasContentType({ headers }, pattern) {
  return pattern.test(headers?.['content-type']);
}

/** False for a captive portal's page and for truncated JSON, which axios leaves as a string. */
function isApiSuccess(response) {
  return (
    response.status === 204 ||
    (typeof response.data === 'object' && response.data !== null) ||
    hasContentType(response, FILE_CONTENT_TYPE) ||
    (response.config?.responseType === 'text' && hasContentType(response, JSON_CONTENT_TYPE))
  );
}

/** Returns null for the response of a proxy or a captive portal. */
function readErrorBody({ data }) {
  try {
    // A request with `responseType: 'text'` also receives its error body unparsed.
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    return typeof body.code === 'string' ? body : null;
  } catch {
    return null;
  }
}

function convertFailure({ response, message }) {
  const body = response && readErrorBody(response);
  const retryAfterSeconds = Number(response?.headers?.['retry-after']) || null;
  if (body) return new ApiError({ message, ...body, status: response.status, retryAfterSeconds });
  // A reverse proxy enforces its own upload limit, and a retry cannot pass it.
  if (response?.status === 413) {
    return new ApiError({ status: 413, code: 'body_too_large', message });
  }
  return new ApiError({ status: null, code: 'no_connection', message, retryAfterSeconds });
}

/**
 * Returns an axios instance whose calls resolve with the response body.
 *
 * @param {object} options
 * @param {string} [options.token] Omitted on the sign-in routes.
 * @param {(error: ApiError | null) => void} [options.onSettled] Called after every request.
 */
export function createApiClient({ apiUrl, network }, { token, onSettled } = {}) {
  const client = create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MILLISECONDS,
    adapter: network.sendRequest,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function handleFailure(failure) {
    if (isCancel(failure)) throw failure;
    const error = convertFailure(failure);
    onSettled?.(error);
    throw error;
  }

  function handleResponse(response) {
    if (!isApiSuccess(response)) {
      return handleFailure({ message: `The ${response.status} response is not from the API.` });
    }
    onSettled?.(null);
    return response.data;
  }

  client.interceptors.response.use(handleResponse, handleFailure);
  return client;
}
