import { isRefusal } from '@/api/apiError';
import type { ApiClient } from '@/api/createApiClient';
import {
  getGroup,
  listGroups,
  type CheckIn,
  type Group,
  type LastLocation,
  type LocationCheck,
  type Nudge,
  type SocketEvents,
} from '@/api/generated';
import type { LifecycleEvents } from '@/services/serviceContext';
import type { Storage } from '@/services/storage/createStorage';
import {
  createSnapshotSync,
  type RefetchOptions,
  type Update,
} from '@/services/sync/createSnapshotSync';
import { getServerNowMs, useConnectionStore } from '@/store/connectionStore';
import { findGroup, useGroupsStore } from '@/store/groupsStore';
import { isSignedIn } from '@/store/sessionStore';
import type { Subscribable } from '@/utils/createEmitter';

import { createGroupStorage } from './createGroupStorage';
import * as groupUpdates from './groupUpdates';

type Dependencies = {
  client: ApiClient;
  events: Subscribable<SocketEvents>;
  lifecycle: Subscribable<LifecycleEvents>;
  storage: Storage;
};

const getGroups = () => useGroupsStore.getState().groups;

/** An unchanged group keeps its identity, so it is neither rendered nor stored again. */
function reuseIfUnchanged(group: Group): Group {
  const cachedGroup = findGroup(group.id);
  return cachedGroup && JSON.stringify(cachedGroup) === JSON.stringify(group) ? cachedGroup : group;
}

function addIfAbsent(groups: Group[], group: Group): Group[] {
  return groups.some(({ id }) => id === group.id) ? groups : [...groups, group];
}

/** The only writer of the groups store: it combines the disk, refetches, events and responses. */
export function createGroupCache({ client, events, lifecycle, storage }: Dependencies) {
  const groupStorage = createGroupStorage(storage);
  const snapshotSync = createSnapshotSync(getGroups, (groups) => {
    if (isSignedIn()) setGroups(groups);
  });

  function setGroups(groups: Group[]) {
    if (groups === getGroups()) return;
    groupStorage.writeChanges(getGroups(), groups);
    useGroupsStore.setState({ groups });
  }

  function setUpdatedAt(cacheUpdatedAtMs: number | null) {
    groupStorage.writeUpdatedAt(cacheUpdatedAtMs);
    useConnectionStore.setState({ cacheUpdatedAtMs });
  }

  function updateGroup(groupId: string, update: Update<Group>) {
    snapshotSync.applyUpdate((groups) =>
      groupUpdates.updateMatching(groups, ({ id }) => id === groupId, update),
    );
  }

  function createApplier<Value extends { groupId: string }>(
    apply: (group: Group, value: Value) => Group,
  ) {
    return (value: Value) => updateGroup(value.groupId, (group) => apply(group, value));
  }

  async function loadAllGroups(): Promise<Update<Group[]>> {
    const { data } = await listGroups({ client });
    return () => data.groups.map(reuseIfUnchanged);
  }

  async function refetchAll(options?: RefetchOptions) {
    try {
      await snapshotSync.refetch('all', loadAllGroups, options);
    } catch (error) {
      if (isSignedIn() && useGroupsStore.getState().loadStatus === 'loading') {
        useGroupsStore.setState({ loadStatus: 'failed' });
      }
      throw error;
    }
    if (!isSignedIn()) return;
    useGroupsStore.setState({ loadStatus: 'loaded' });
    setUpdatedAt(getServerNowMs());
  }

  function refetchGroup(groupId: string) {
    return snapshotSync.refetch(groupId, async () => {
      try {
        const { data: group } = await getGroup({ client, path: { id: groupId } });
        return (groups) =>
          addIfAbsent(groups, group).map((each) => (each.id === groupId ? group : each));
      } catch (error) {
        if (!isRefusal(error, 'not_found')) throw error;
        return (groups) => groups.filter(({ id }) => id !== groupId);
      }
    });
  }

  function clear() {
    setGroups([]);
    setUpdatedAt(null);
    useGroupsStore.setState({ loadStatus: 'loading' });
  }

  const cache = {
    applyCheckIn: createApplier<CheckIn>(groupUpdates.applyCheckIn),
    applyLocationCheck: createApplier<LocationCheck>(groupUpdates.applyLocationCheck),
    applyNudge: createApplier<Nudge>(groupUpdates.applyNudge),
    movePin: createApplier<LastLocation>(groupUpdates.applyLastLocation),
    updateGroup,
    refetchAll,
    refetchGroup,
    setUpdatedAt,

    addGroup(group: Group) {
      snapshotSync.applyUpdate((groups) => addIfAbsent(groups, group));
    },

    removeGroup(groupId: string) {
      snapshotSync.applyUpdate((groups) => groups.filter(({ id }) => id !== groupId));
    },

    async restore() {
      const { groups, updatedAtMs } = await groupStorage.read();
      useGroupsStore.setState({ groups, loadStatus: updatedAtMs === null ? 'loading' : 'loaded' });
      useConnectionStore.setState({ cacheUpdatedAtMs: updatedAtMs });
    },
  };

  events.on('checkin', cache.applyCheckIn);
  events.on('lastLocation', cache.movePin);
  events.on('locationCheck', cache.applyLocationCheck);
  events.on('nudge', cache.applyNudge);
  events.on('group', ({ groupId }) => refetchGroup(groupId));
  // These two name no group, and change the sender's `safetyStatus` in each.
  events.on('sos:start', () => refetchAll({ isUrgent: true }));
  events.on('sos:cancel', () => refetchAll());
  lifecycle.on('sessionEnd', clear);

  return cache;
}

export type GroupCache = ReturnType<typeof createGroupCache>;
