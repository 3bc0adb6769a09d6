import { create } from 'zustand';

import type { CheckIn, Member } from '@/api/generated';

export type CachedHistory = {
  groupId: string;
  /** The member as last seen, from which a later erasure is detected. */
  member: Member;
  /** Newest first. */
  checkIns: CheckIn[];
};

type MemberHistoryState = {
  /** The last loaded history of each member whom the user has opened. */
  histories: CachedHistory[];
};

export const useMemberHistoryStore = create<MemberHistoryState>()(() => ({ histories: [] }));

export function selectHistory(
  { histories }: MemberHistoryState,
  groupId: string,
  userId: string,
): CachedHistory | undefined {
  return histories.find((each) => each.groupId === groupId && each.member.userId === userId);
}
