import { formatCount } from './counts';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

/** The user's words for the error codes of the sign-in and account routes. */
export const ACCOUNT_MESSAGE_BY_CODE = {
  invalid_credentials: "That email and password don't match.",
  email_taken: 'This email already has an account. Sign in instead.',
  invalid_phone: 'Enter the whole number. If it is from abroad, start with + and the country code.',
  invalid_code: ({ attempts_left: attemptsLeft }) =>
    attemptsLeft > 0
      ? `That code isn't right. ${formatCount(attemptsLeft, 'attempt')} left.`
      : "That code isn't right, and no attempts are left. Ask for a new code.",
  expired_code: 'That code no longer works. Ask for a new code.',
  wrong_password: "That isn't your current password.",
  no_email: 'Your account signs in by phone and has no email address.',
  sms_not_configured: "Signing in by phone isn't available. Use your email.",
  mail_not_configured: "Perkbell can't send email at the moment.",
  // The email is the only field of these routes that the server refuses with this code.
  value_error: INVALID_EMAIL_MESSAGE,
};
