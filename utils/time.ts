import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const DAYS_PER_WEEK = 7;

/** An ISO 8601 timestamp or Unix milliseconds. */
export type Time = string | number;

export function convertToMs(time: Time): number {
  return new Date(time).getTime();
}

/** Rounds down to the largest unit: "45 s", "3 min", "2 h", "1 day", "12 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  const dayCount = Math.floor(durationMs / DAY_MS);
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

/** Returns "just now" for an age under a minute, negative ages included, and else "3 min ago". */
export function formatTimeAgo(time: Time, nowMs: number): string {
  const ageMs = nowMs - convertToMs(time);
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

/** Returns "4:07". Rounds up, so "0:00" appears only once the time is over. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns the time of day in the phone's locale, such as "9:41 PM" or "21:41". */
export function formatClockTime(time: Time): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Returns "Today", "Yesterday", a weekday within the last week, "3 Jan" or "3 Jan 2025". */
export function formatDay(time: Time, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, time);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < DAYS_PER_WEEK) return format(time, 'EEEE');
  const isThisYear = new Date(time).getFullYear() === new Date(nowMs).getFullYear();
  return format(time, isThisYear ? 'd MMM' : 'd MMM yyyy');
}

/** Whether `time` is after `otherTime`. Null is before every time. */
export function isLater(time: Time | null, otherTime: Time | null): boolean {
  if (time === null) return false;
  return otherTime === null || convertToMs(time) > convertToMs(otherTime);
}
