import type { CheckIn, Group } from '@/api/generated';
import { formatAccuracy } from '@/utils/accuracy';
import { findMember } from '@/utils/members';
import { convertToMs, formatClockTime, formatDay, formatTimeAgo, HOUR_MS } from '@/utils/time';

export type LocatedCheckIn = CheckIn & { lat: number; lng: number };

export function isLocated(checkIn: CheckIn): checkIn is LocatedCheckIn {
  return checkIn.lat !== null && checkIn.lng !== null;
}

/** Returns "40 min ago" within the hour, and else "Yesterday 23:40". */
function formatEventTime(at: string, nowMs: number): string {
  if (nowMs - convertToMs(at) < HOUR_MS) return formatTimeAgo(at, nowMs);
  return `${formatDay(at, nowMs)} ${formatClockTime(at)}`;
}

/** Returns "40 min ago · within 12 m". */
export function describeFix(at: string, accuracyM: number | null, nowMs: number): string {
  const time = formatEventTime(at, nowMs);
  return accuracyM === null ? time : `${time} · within ${formatAccuracy(accuracyM)}`;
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
  return isLocated(checkIn)
    ? describeFix(checkIn.createdAt, checkIn.accuracyM, nowMs)
    : `${formatEventTime(checkIn.createdAt, nowMs)} · no location`;
}
