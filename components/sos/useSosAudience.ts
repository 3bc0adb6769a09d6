import { useShallow } from 'zustand/react/shallow';

import { useGroupsStore } from '@/store/groupsStore';

/** Who an SOS would reach. While the groups are unknown, it is assumed to reach someone. */
export function useSosAudience() {
  return useGroupsStore(
    useShallow(({ groups, loadStatus }) => ({
      isEmpty: loadStatus === 'loaded' && groups.every((group) => group.members.length <= 1),
      groupCount: groups.length,
      onlyGroupName: groups.length === 1 ? groups[0]?.name : undefined,
    })),
  );
}
