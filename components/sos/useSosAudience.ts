import { useShallow } from 'zustand/react/shallow';

import type { Group } from '@/api/generated';
import { useGroupsStore } from '@/store/groupsStore';

function formatAudience(groups: Group[]): string {
  if (groups.length > 1) return `your ${groups.length} groups`;
  return groups[0]?.name ?? 'your groups';
}

/** Who an SOS would reach. While the groups are unknown, it is assumed to reach someone. */
export function useSosAudience() {
  return useGroupsStore(
    useShallow(({ groups, loadStatus }) => ({
      isEmpty: loadStatus === 'loaded' && groups.every((group) => group.members.length <= 1),
      label: formatAudience(groups),
    })),
  );
}
