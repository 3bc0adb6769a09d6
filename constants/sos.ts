export const SOS_HOLD_DURATION_MS = 2_000;

/** A fix becomes a point after this interval or this distance, whichever comes first. */
export const SOS_POINT_INTERVAL_MS = 15_000;
export const SOS_POINT_DISTANCE_M = 20;
export const SOS_POINT_BATCH_SIZE = 200;
export const MAX_TRAIL_POINT_COUNT = 1_000;

/** "Text my location" is offered once the start has been undelivered for this long. */
export const SOS_TEXT_OFFER_DELAY_MS = 10_000;
/** A location stops being "live" at this age, for the sender and for receivers. */
export const SOS_LIVE_MAX_AGE_MS = 60_000;
export const SOS_LOST_CONTACT_AGE_MS = 72 * 60 * 60 * 1_000;

export const PIN_LOCK_DURATION_MS = 60_000;
