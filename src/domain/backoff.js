const BASE_DELAY_MILLISECONDS = 1_000;
const MAX_DELAY_MILLISECONDS = 60_000;

/**
 * Doubles with each failure up to a cap, and adds the Retry-After of `error`. The jitter keeps
 * phones from retrying in step.
 */
export function computeRetryDelay(failureCount, error) {
  const delay = Math.min(BASE_DELAY_MILLISECONDS * 2 ** failureCount, MAX_DELAY_MILLISECONDS);
  return getRetryAfterMilliseconds(error) + delay / 2 + (Math.random() * delay) / 2;
}

export function getRetryAfterMilliseconds(error) {
  return (error?.retryAfterSeconds ?? 0) * 1_000;
}
