import type { Group, LocationCheck, Member } from '@/api/generated';
import { ANSWER_NOTICE_DURATION_MS, TIMEOUT_SHARE_GRACE_MS } from '@/constants/checks';
import type { StatusContext } from '@/utils/memberStatus';
import { convertToMs, isLater } from '@/utils/time';

/** A check as its requester sees it. */
export type CheckProgress =
  'pending' | 'answered' | 'waiting' | 'sharedAfterTimeout' | 'noLocation' | 'resultUnknown';

/** Searches every group, since a pair has at most one pending check across all of them. */
export function findNewestCheck(
  groups: Group[],
  requesterId: string | undefined,
  targetId: string,
): LocationCheck | undefined {
  return groups
    .flatMap((group) => group.locationChecks)
    .filter((check) => check.requesterId === requesterId && check.targetId === targetId)
    .sort((first, second) => convertToMs(second.createdAt) - convertToMs(first.createdAt))[0];
}

/** Returns null once `check` says nothing current about `target`. */
export function getCheckProgress(
  check: LocationCheck,
  target: Member,
  { nowMs, isOnline }: StatusContext,
): CheckProgress | null {
  if (check.state === 'cancelled') return null;
  if (check.state === 'answered') {
    const ageMs = nowMs - convertToMs(check.resolvedAt ?? check.createdAt);
    return ageMs < ANSWER_NOTICE_DURATION_MS ? 'answered' : null;
  }
  if (check.state === 'pending' && isLater(check.expiresAt, nowMs)) return 'pending';
  if (isLater(target.lastCheckInAt, check.expiresAt)) return null;

  if (check.outcome === 'location_shared') return 'sharedAfterTimeout';
  if (check.outcome === 'no_location') return 'noLocation';
  if (!isOnline) return 'resultUnknown';
  return nowMs - convertToMs(check.expiresAt) < TIMEOUT_SHARE_GRACE_MS ? 'waiting' : 'noLocation';
}
