const BASE_DELAY_MILLISECONDS = 1_000;
const MAX_DELAY_MILLISECONDS = 60_000;

/** Doubles with each failure up to a cap. The jitter keeps phones from retrying in step. */
export function computeRetryDelay(failureCount) {
  const delay = Math.min(BASE_DELAY_MILLISECONDS * 2 ** failureCount, MAX_DELAY_MILLISECONDS);
  return delay / 2 + (Math.random() * delay) / 2;
}
