import { create } from 'axios';

const TIMEOUT_MILLISECONDS = 15_000;

/** The one error that API calls reject with. `status` is null if no response arrived. */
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

function convertAxiosError({ response, message }) {
  if (!response) return new ApiError({ status: null, code: 'no_connection', message });
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? 'unexpected_response',
    message: response.data?.message ?? message,
    fieldErrors: response.data?.fieldErrors,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  });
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
  client.interceptors.response.use(
    (response) => {
      onSettled?.(null);
      return response.data;
    },
    (axiosError) => {
      const error = convertAxiosError(axiosError);
      onSettled?.(error);
      throw error;
    },
  );
  return client;
}
