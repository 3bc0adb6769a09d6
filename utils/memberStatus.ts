import type { Group, Member } from '@/api/generated';

import { convertToMs, HOUR_MS, isLater } from './time';

const RECENT_CHECK_IN_MAX_AGE_MS = 12 * HOUR_MS;

const STATUSES_BY_URGENCY = [
  'sos',
  'pendingCheck',
  'noAnswer',
  'resultUnknown',
  'noCheckIn',
  'okStale',
  'ok',
] as const;

/** `ok` is green. `okStale` is the grey OK of a check-in older than 12 hours. */
export type MemberStatus = (typeof STATUSES_BY_URGENCY)[number];

export type StatusContext = {
  /** Server time. */
  nowMs: number;
  /** Whether the cache is receiving events, so that an answer to a check would be known. */
  isOnline: boolean;
};

export function getMemberStatus(
  group: Group,
  member: Member,
  { nowMs, isOnline }: StatusContext,
): MemberStatus {
  if (member.safetyStatus === 'sos') return 'sos';

  const unresolvedChecks = group.locationChecks.filter(
    (check) => check.targetId === member.userId && check.state === 'pending',
  );
  if (unresolvedChecks.some((check) => isLater(check.expiresAt, nowMs))) return 'pendingCheck';
  if (unresolvedChecks.some((check) => isLater(check.expiresAt, member.lastCheckInAt))) {
    return isOnline ? 'noAnswer' : 'resultUnknown';
  }

  if (isLater(member.lastCheckTimedOutAt, member.lastCheckInAt)) return 'noAnswer';
  if (member.lastCheckInAt === null) return 'noCheckIn';
  return nowMs - convertToMs(member.lastCheckInAt) <= RECENT_CHECK_IN_MAX_AGE_MS ? 'ok' : 'okStale';
}

/** Negative if `status` is more urgent than `otherStatus`. */
export function compareUrgency(status: MemberStatus, otherStatus: MemberStatus): number {
  return STATUSES_BY_URGENCY.indexOf(status) - STATUSES_BY_URGENCY.indexOf(otherStatus);
}

/** Returns the most urgent status in `group`, and the members who have it. */
export function getGroupStatus(
  group: Group,
  context: StatusContext,
): { status: MemberStatus; members: Member[] } {
  const statuses = group.members.map((member) => getMemberStatus(group, member, context));
  const status = STATUSES_BY_URGENCY.find((each) => statuses.includes(each)) ?? 'noCheckIn';
  return { status, members: group.members.filter((_, index) => statuses[index] === status) };
}
