import { MINUTE_MS, SECOND_MS } from '@/utils/time';

/** Shown until the server's configuration has been read. */
export const DEFAULT_CHECK_TIMEOUT_MS = 5 * MINUTE_MS;

/** A timeout share requires that the check was shown for at least this final fraction of its window. */
export const MIN_SHOWN_WINDOW_FRACTION = 1 / 5;

/** The server accepts a timeout share for this long after `expiresAt`. */
export const TIMEOUT_SHARE_GRACE_MS = 2 * MINUTE_MS;

/** A countdown or socket event that is later than this was not triggered by the expiry itself. */
export const EXPIRY_TRIGGER_MAX_DELAY_MS = 10 * SECOND_MS;

/** How long the requester is shown that a check was answered. */
export const ANSWER_NOTICE_DURATION_MS = 10 * MINUTE_MS;

/** A check request or nudge that is still queued at this age is dropped. */
export const QUEUED_REQUEST_MAX_AGE_MS = 5 * MINUTE_MS;

export const NUDGE_INTERVAL_MS = 10 * MINUTE_MS;
