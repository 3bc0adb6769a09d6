import type { Group, Nudge } from '@/api/generated';
import { NUDGE_INTERVAL_MS } from '@/constants/checks';
import { findMember } from '@/utils/members';
import { convertToMs, formatTimeAgo, isLater, type Time } from '@/utils/time';

/** Returns the nudge that blocks another one. The limit for a pair holds across groups. */
export function findRecentNudge(
  groups: Group[],
  { fromId, toId }: { fromId: string | undefined; toId: string },
  nowMs: number,
): Nudge | undefined {
  return groups
    .flatMap((group) => group.nudges)
    .find(
      (nudge) =>
        nudge.fromId === fromId &&
        nudge.toId === toId &&
        nowMs - convertToMs(nudge.createdAt) < NUDGE_INTERVAL_MS,
    );
}

/** A nudge is answered once its recipient has checked in to its group. */
function listReceivedNudges(groups: Group[], userId: string | undefined, isAnswered: boolean) {
  return groups.flatMap((group) =>
    group.nudges.filter(
      (nudge) =>
        nudge.toId === userId &&
        isAnswered !== isLater(nudge.createdAt, findMember(group, userId)?.lastCheckInAt ?? null),
    ),
  );
}

export function listUnansweredNudges(groups: Group[], userId: string | undefined): Nudge[] {
  return listReceivedNudges(groups, userId, false);
}

export function listAnsweredNudges(groups: Group[], userId: string | undefined): Nudge[] {
  return listReceivedNudges(groups, userId, true);
}

/** Returns "Nudged 3 min ago". */
export function formatNudgeAge(nudgedAt: Time, nowMs: number): string {
  return `Nudged ${formatTimeAgo(nudgedAt, nowMs)}`;
}
