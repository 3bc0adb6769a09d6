import type { Group, Member } from '@/api/generated';
import { useGroupsStore } from '@/store/groupsStore';

/** Whether the server has erased records that `userId` shared with `groupId`. */
export type IsErased = (groupId: string, userId: string) => boolean;

/**
 * Whether a member has left, deleted their account or removed their pins between two reads of their
 * group. `current` is undefined if they are no longer listed.
 */
export function hasErasedRecords(previous: Member, current: Member | undefined): boolean {
  if (current?.joinedAt !== previous.joinedAt) return true;
  return previous.lastLocation !== null && current.lastLocation === null;
}

function listErasedUserIds(previous: Group, current: Group | undefined): string[] {
  if (previous.members === current?.members) return [];
  const membersByUserId = new Map(current?.members.map((member) => [member.userId, member]));
  return previous.members
    .filter((member) => hasErasedRecords(member, membersByUserId.get(member.userId)))
    .map(({ userId }) => userId);
}

/** Calls `listener` for each change of the cached groups that reveals an erasure. */
export function subscribeToErasures(listener: (isErased: IsErased) => void): () => void {
  return useGroupsStore.subscribe(({ groups }, previous) => {
    const groupsById = new Map(groups.map((group) => [group.id, group]));
    const erasedKeys = new Set(
      previous.groups.flatMap((group) =>
        listErasedUserIds(group, groupsById.get(group.id)).map((userId) => `${group.id}/${userId}`),
      ),
    );
    if (erasedKeys.size > 0) listener((groupId, userId) => erasedKeys.has(`${groupId}/${userId}`));
  });
}
