import { ZodError } from 'zod';

import { UserFacingError } from '@/utils/errors';
import { formatCount } from '@/utils/names';

import { ApiError } from './apiError';
import type { ErrorCode } from './generated';

export const SOS_ACTIVE_MESSAGE = 'You can’t do this while your SOS is active.';
const UNREACHABLE_MESSAGE = 'Can’t reach Porchlight. Check your connection and try again.';
const UNKNOWN_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE: Record<ErrorCode, string> = {
  already_member: 'Already a member',
  group_full: 'This group is full. It can hold 200 members.',
  id_conflict: UNKNOWN_MESSAGE,
  internal_error: 'Porchlight had a problem. Try again in a moment.',
  invalid_request: 'Porchlight couldn’t accept that. Check what you entered and try again.',
  invite_code_not_found: 'Code not found',
  location_check_pending: 'You’re already waiting for their answer.',
  not_found: 'That’s no longer available. Someone may have left the group.',
  not_main_phone: 'Only your main phone can do that.',
  nudge_rate_limited: 'You nudged them a moment ago.',
  photo_invalid: 'That photo couldn’t be read. Choose another one.',
  pin_incorrect: 'Wrong PIN.',
  pin_locked: 'Too many wrong PINs.',
  profile_required: 'Add your name first.',
  push_unavailable: 'This phone can’t receive alerts while the app is closed.',
  rate_limited: 'Too many tries.',
  request_too_large: 'That’s too large to send. Choose something smaller.',
  service_unavailable: 'Porchlight is unavailable right now.',
  sos_active: SOS_ACTIVE_MESSAGE,
  sos_cancelled: 'This SOS has ended.',
  timeout_share_closed: 'This location check has ended.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  verification_code_expired: 'That code has expired. Ask for a new one.',
  verification_code_incorrect: 'That code isn’t right.',
  verification_code_recent: 'We’ve just sent you a code.',
};

function formatNextStep({ code, details }: ApiError): string {
  const { retryAfterSeconds, attemptsRemaining } = details;
  if (retryAfterSeconds) {
    const delay =
      retryAfterSeconds <= 60
        ? `${retryAfterSeconds} s`
        : `${Math.ceil(retryAfterSeconds / 60)} min`;
    return ` Try again in ${delay}.`;
  }
  if (code === 'verification_code_incorrect' && attemptsRemaining === 0) {
    return ' No tries left, so ask for a new one.';
  }
  return attemptsRemaining ? ` ${formatCount(attemptsRemaining, 'try', 'tries')} left.` : '';
}

/** Returns the text to show the user for any failure. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof ZodError) return error.issues[0]?.message ?? UNKNOWN_MESSAGE;
  if (!(error instanceof ApiError)) return UNKNOWN_MESSAGE;
  if (error.code === null) return UNREACHABLE_MESSAGE;
  // A newer server can send a code that this release does not know.
  return (MESSAGES_BY_CODE[error.code] ?? UNKNOWN_MESSAGE) + formatNextStep(error);
}
