import type { LocationCheck } from '@/api/generated';
import { CHECK_IN_KIND } from '@/services/checkIns/checkInKind';
import { selectPayloads } from '@/services/queue/queueTypes';
import { findCheckRecord } from '@/store/checksStore';
import { useConnectionStore } from '@/store/connectionStore';
import { findGroup, useGroupsStore } from '@/store/groupsStore';
import { useQueueStore } from '@/store/queueStore';
import { getUserId } from '@/store/sessionStore';
import { findMember } from '@/utils/members';
import { convertToMs, isLater } from '@/utils/time';

/** Returns the cached checks on the user, earliest expiry first. */
export function listIncomingChecks(): LocationCheck[] {
  const userId = getUserId();
  return useGroupsStore
    .getState()
    .groups.flatMap((group) => group.locationChecks)
    .filter((check) => check.targetId === userId)
    .sort((first, second) => convertToMs(first.expiresAt) - convertToMs(second.expiresAt));
}

function getLastCheckInAt(check: LocationCheck): string | null {
  return findMember(findGroup(check.groupId), check.targetId)?.lastCheckInAt ?? null;
}

function hasQueuedCheckInAfter(serverTime: string): boolean {
  const { serverClockOffsetMs } = useConnectionStore.getState();
  return selectPayloads(useQueueStore.getState().entries, CHECK_IN_KIND).some(({ capturedAt }) =>
    isLater(convertToMs(capturedAt) + serverClockOffsetMs, serverTime),
  );
}

/** Whether the user has checked in since `check` was requested, even offline. */
export function hasAnswered(check: LocationCheck): boolean {
  return (
    findCheckRecord(check.id)?.isAnswered === true ||
    hasQueuedCheckInAfter(check.createdAt) ||
    isLater(getLastCheckInAt(check), check.createdAt)
  );
}

export function isCheckOpen(check: LocationCheck, nowMs: number): boolean {
  return check.state === 'pending' && isLater(check.expiresAt, nowMs) && !hasAnswered(check);
}

/** The cache can still say `pending` after `expiresAt`. */
export function hasExpired(check: LocationCheck, nowMs: number): boolean {
  return (
    check.state === 'timed_out' || (check.state === 'pending' && !isLater(check.expiresAt, nowMs))
  );
}

export function isCheckMissed(check: LocationCheck, nowMs: number): boolean {
  if (!hasExpired(check, nowMs) || findCheckRecord(check.id)?.isDismissed) return false;
  if (check.state === 'pending') {
    // The refetch in progress may show that the check was cancelled or answered on another phone.
    return useConnectionStore.getState().status !== 'connecting' && !hasAnswered(check);
  }
  // An answer that was delivered after the expiry leaves the group seeing "No answer".
  return (
    !hasQueuedCheckInAfter(check.createdAt) && !isLater(getLastCheckInAt(check), check.expiresAt)
  );
}
