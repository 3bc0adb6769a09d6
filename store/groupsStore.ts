import { create } from 'zustand';

import type { Group } from '@/api/generated';

type GroupsState = {
  /** In order of joining. An unchanged group or member keeps its object identity across events. */
  groups: Group[];
  /** `loaded` once there is data from the server or the disk; a later failure does not change it. */
  loadStatus: 'loading' | 'loaded' | 'failed';
};

export const useGroupsStore = create<GroupsState>()(() => ({ groups: [], loadStatus: 'loading' }));

/** Returns undefined once the user has left the group. */
export function useGroup(groupId: string): Group | undefined {
  return useGroupsStore((state) => state.groups.find((group) => group.id === groupId));
}

export function findGroup(groupId: string): Group | undefined {
  return useGroupsStore.getState().groups.find((group) => group.id === groupId);
}
