import type { Group, LocationCheck, Member } from '@/api/generated';
import { useGroupsStore } from '@/store/groupsStore';
import { findMember } from '@/utils/members';

export type CheckParties = { check: LocationCheck; group: Group; requester: Member };

/** Joins each check with its group and requester. Omits a check whose requester has left. */
export function useCheckParties(checks: LocationCheck[]): CheckParties[] {
  const groups = useGroupsStore((state) => state.groups);
  return checks.flatMap((check) => {
    const group = groups.find(({ id }) => id === check.groupId);
    const requester = findMember(group, check.requesterId);
    return group && requester ? [{ check, group, requester }] : [];
  });
}
