import { listMemberCheckIns } from '@/api/generated';
import { hasErasedRecords } from '@/services/groups/memberErasure';
import type { ServiceContext } from '@/services/serviceContext';
import { useConnectionStore } from '@/store/connectionStore';
import { findGroup, useGroupsStore } from '@/store/groupsStore';
import {
  selectHistory,
  useMemberHistoryStore,
  type CachedHistory,
} from '@/store/memberHistoryStore';
import { findMember, getPinVersion } from '@/utils/members';

/** Returns `history` with its member as now cached, or null if it may hold erased records. */
function revalidateHistory(history: CachedHistory): CachedHistory | null {
  const member = findMember(findGroup(history.groupId), history.member.userId);
  if (!member || hasErasedRecords(history.member, member)) return null;
  // While events were missed, the member may have removed their pins and then shared a new one.
  const hasMissedEvents = useConnectionStore.getState().status !== 'online';
  if (hasMissedEvents && getPinVersion(member) !== getPinVersion(history.member)) return null;
  return { ...history, member };
}

function setHistories(histories: CachedHistory[]): void {
  useMemberHistoryStore.setState({
    histories: histories.flatMap((history) => revalidateHistory(history) ?? []),
  });
}

/** Keeps each loaded history for as long as the cached groups show that nothing of it was erased. */
export function createMemberHistories({ client, lifecycle }: ServiceContext) {
  const latestRequestsByKey = new Map<string, Promise<unknown>>();

  // The end of a session empties the groups, and with them every history.
  const unsubscribe = useGroupsStore.subscribe(() =>
    setHistories(useMemberHistoryStore.getState().histories),
  );
  lifecycle.on('dispose', unsubscribe);

  return {
    /** Loads the last 20 check-ins into the store. A failure rejects and keeps the previous ones. */
    async refreshMemberHistory(groupId: string, userId: string): Promise<void> {
      const member = findMember(findGroup(groupId), userId);
      if (!member) return;
      const key = `${groupId}/${userId}`;
      const request = listMemberCheckIns({ client, path: { id: groupId, userId } });
      latestRequestsByKey.set(key, request);
      const { checkIns } = (await request).data;
      if (latestRequestsByKey.get(key) !== request) return;
      latestRequestsByKey.delete(key);

      const state = useMemberHistoryStore.getState();
      const previous = selectHistory(state, groupId, userId);
      const otherHistories = state.histories.filter((history) => history !== previous);
      setHistories([...otherHistories, { groupId, member, checkIns }]);
    },
  };
}
