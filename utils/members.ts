import type { Group, Member } from '@/api/generated';

const FORMER_MEMBER_NAME = 'A former member';

export function findMember(
  group: Group | undefined,
  userId: string | null | undefined,
): Member | undefined {
  return group?.members.find((member) => member.userId === userId);
}

/** Changes when the pin is set or removed, but not with each SOS point, which is not a check-in. */
export function getPinVersion({ lastLocation }: Member): string | undefined {
  return lastLocation?.source === 'sos' ? 'sos' : lastLocation?.at;
}

export function getMemberName(group: Group | undefined, userId: string | null): string {
  return findMember(group, userId)?.displayName ?? FORMER_MEMBER_NAME;
}
