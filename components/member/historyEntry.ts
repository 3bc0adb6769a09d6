import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import type { CheckIn, Group } from '@/api/generated';
import { findMember } from '@/utils/members';
import { convertToMs, formatClockTime, formatTimeAgo, HOUR_MS } from '@/utils/time';

const DAYS_PER_WEEK = 7;
const METRES_PER_KILOMETRE = 1000;

export type LocatedCheckIn = CheckIn & { lat: number; lng: number };

export function isLocated(checkIn: CheckIn): checkIn is LocatedCheckIn {
  return checkIn.lat !== null && checkIn.lng !== null;
}

/** Returns "40 min ago" within the hour, then "Today 7:15 AM", "Yesterday …", "Friday …" or "3 Jan …". */
export function formatEventTime(at: string, nowMs: number): string {
  if (nowMs - convertToMs(at) < HOUR_MS) return formatTimeAgo(at, nowMs);
  const dayCount = differenceInCalendarDays(nowMs, at);
  const day =
    ['Today', 'Yesterday'][dayCount] ?? format(at, dayCount < DAYS_PER_WEEK ? 'EEEE' : 'd MMM');
  return `${day} ${formatClockTime(at)}`;
}

export function formatAccuracy(accuracyM: number): string {
  return accuracyM < METRES_PER_KILOMETRE
    ? `within ${Math.max(1, Math.round(accuracyM))} m`
    : `within ${Number((accuracyM / METRES_PER_KILOMETRE).toFixed(1))} km`;
}

export function getEntryTitle(
  checkIn: CheckIn,
  group: Group,
  viewerId: string | undefined,
): string {
  if (checkIn.kind === 'timeout_share') return 'Location shared after timeout';
  const place = checkIn.placeLabel ? ` at ${checkIn.placeLabel}` : '';
  if (checkIn.kind === 'manual') return `Checked in${place}`;
  if (checkIn.requesterId === viewerId) return `Answered your check${place}`;
  const requester = findMember(group, checkIn.requesterId);
  return `Answered ${requester ? `${requester.displayName}’s` : 'a'} check${place}`;
}

export function getEntrySubtitle(checkIn: CheckIn, nowMs: number): string {
  const time = formatEventTime(checkIn.createdAt, nowMs);
  if (!isLocated(checkIn)) return `${time} · no location`;
  return checkIn.accuracyM === null ? time : `${time} · ${formatAccuracy(checkIn.accuracyM)}`;
}
