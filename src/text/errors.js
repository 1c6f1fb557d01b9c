/** Turns the server's error codes into the user's words. */
import { formatCount } from './counts';

export const NEEDS_CONNECTION_MESSAGE = 'Needs connection';

const MESSAGE_BY_CODE = {
  no_connection: NEEDS_CONNECTION_MESSAGE,
  service_unavailable: 'Perkbell is unavailable right now. Try again in a moment.',
  not_found: "We couldn't find that. It may have been removed.",
  forbidden: "Your account isn't allowed to do that.",
  invalid_input: "Something in the form isn't right. Check it and try again.",
};

function describeRateLimit(retryAfterSeconds) {
  if (!retryAfterSeconds) return 'Too many attempts. Try again later.';
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const delay =
    minuteCount <= 90
      ? formatCount(minuteCount, 'minute')
      : formatCount(Math.ceil(minuteCount / 60), 'hour');
  return `Too many attempts. Try again in ${delay}.`;
}

/** @param messageByCode Words for the codes that only the caller's route returns. */
export function describeError(error, messageByCode = {}) {
  if (messageByCode[error.code]) return messageByCode[error.code];
  if (error.status === 429) return describeRateLimit(error.retryAfterSeconds);
  return MESSAGE_BY_CODE[error.code] ?? 'Something went wrong. Please try again.';
}

/** Serves the server's field errors and the same checks in the forms. */
export function describeFieldError({ code, params = {} }) {
  switch (code) {
    case 'missing':
      return 'This is required.';
    case 'string_too_short':
      return `Use at least ${formatCount(params.min_length, 'character')}.`;
    case 'string_too_long':
      return `Use at most ${formatCount(params.max_length, 'character')}.`;
    case 'too_short':
      return `Choose at least ${params.min_length}.`;
    case 'too_long':
      return `Use at most ${params.max_length}.`;
    case 'greater_than':
      return `Enter more than ${params.gt}.`;
    case 'greater_than_equal':
      return `Enter ${params.ge} or more.`;
    case 'less_than_equal':
      return `Enter ${params.le} or less.`;
    case 'date_in_future':
      return "Choose a date that isn't in the future.";
    case 'year_out_of_range':
      return `Choose a year from ${params.min_year} to ${params.max_year}.`;
    default:
      return "This doesn't look right. Check it and try again.";
  }
}
