// The collector's words for each error code of the API.
import type { ErrorCode } from './generated';

export const OFFLINE_MESSAGE = 'You’re offline. Check your connection and try again.';
export const UNKNOWN_ERROR_MESSAGE = 'Something went wrong on our side. Please try again.';

export const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  validation_failed: 'Something you entered isn’t valid. Check it and try again.',
  unauthorized: 'Please sign in again.',
  forbidden: 'You don’t have permission to do that.',
  profile_required: 'Finish setting up your profile first.',
  not_found: 'That’s no longer available.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'That’s a lot at once. Wait a little and try again.',
  service_unavailable: 'Lanyard is taking a short break. Please try again in a moment.',

  code_incorrect: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Send yourself a new one.',
  code_attempts_exceeded: 'Too many tries with that code. Send yourself a new one.',
  email_unavailable: 'We couldn’t send the email. Please try again in a moment.',
  identity_invalid: 'That sign-in couldn’t be confirmed. Please try again.',
  handle_taken: 'Someone already has that handle.',

  scanner_busy: 'Lots of collectors are scanning right now. Please try again in a moment.',
  image_corrupt: 'That photo couldn’t be read. Try another one.',
  image_too_large: 'That photo is too large. Try another one.',
  image_unsupported: 'Use a JPEG, PNG or WebP photo.',
};
