import { useShallow } from 'zustand/react/shallow';

import { useGroupsStore } from '@/store/groupsStore';
import { useUserId } from '@/store/sessionStore';

/** Returns the sorted names of the cached groups whose map has the user's pin. */
export function useOwnPinGroupNames(): string[] {
  const userId = useUserId();
  return useGroupsStore(
    useShallow(({ groups }) =>
      groups
        .filter(({ members }) =>
          members.some((each) => each.userId === userId && each.lastLocation),
        )
        .map(({ name }) => name)
        .sort(),
    ),
  );
}
