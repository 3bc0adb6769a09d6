import {
  listActivity,
  listLocationShares,
  type ActivityEntry,
  type LocationShare,
} from '@/api/generated';
import { subscribeToErasures, type IsErased } from '@/services/groups/memberErasure';
import type { ServiceContext } from '@/services/serviceContext';
import { useActivityFeedStore, useLocationShareFeedStore } from '@/store/activityStore';
import { useGroupsStore } from '@/store/groupsStore';
import { getUserId, isSignedIn } from '@/store/sessionStore';

import { createMemberHistories } from './createMemberHistories';
import { createPagedFeed } from './createPagedFeed';

function removeErasedEntries(entries: ActivityEntry[], isErased: IsErased): ActivityEntry[] {
  return entries.flatMap((entry) => {
    const { actor, counterpart } = entry;
    const groupIds = entry.groupIds.filter(
      (groupId) =>
        !isErased(groupId, actor.userId) && !(counterpart && isErased(groupId, counterpart.userId)),
    );
    if (groupIds.length === entry.groupIds.length) return entry;
    return groupIds.length > 0 ? { ...entry, groupIds } : [];
  });
}

/** A share names its requester without an id, and a name in no group may be a deleted account's. */
function removeFormerRequesterNames(shares: LocationShare[]): LocationShare[] {
  const members = useGroupsStore.getState().groups.flatMap((group) => group.members);
  const memberNames = new Set(members.map(({ displayName }) => displayName));
  return shares.map(({ requesterName, ...share }) =>
    requesterName && memberNames.has(requesterName) ? { ...share, requesterName } : share,
  );
}

/**
 * The feeds and the members' histories are held in memory only. A feed follows events while it is
 * on screen.
 */
export function createActivityService(context: ServiceContext) {
  const { client, events, lifecycle } = context;
  const everything = createPagedFeed(useActivityFeedStore, async (cursor) => {
    const { data } = await listActivity({ client, query: { cursor } });
    return { items: data.entries, nextCursor: data.nextCursor };
  });
  const myLocation = createPagedFeed(useLocationShareFeedStore, async (cursor) => {
    const { data } = await listLocationShares({ client, query: { cursor } });
    return { items: data.shares, nextCursor: data.nextCursor };
  });
  const feeds = [everything, myLocation];
  const refreshWatchedFeeds = () => feeds.forEach((feed) => feed.refreshIfWatched());

  for (const name of ['checkin', 'locationCheck', 'nudge', 'account'] as const) {
    events.on(name, everything.refreshNewestIfWatched);
  }
  for (const name of ['sos:start', 'sos:cancel', 'group'] as const) {
    events.on(name, refreshWatchedFeeds);
  }
  events.on(
    'checkin',
    ({ userId }) => userId === getUserId() && myLocation.refreshNewestIfWatched(),
  );
  events.on('sos:receipt', myLocation.refreshNewestIfWatched);
  lifecycle.on('refetch', refreshWatchedFeeds);

  const unsubscribeFromErasures = subscribeToErasures((isErased) => {
    if (!isSignedIn()) return;
    everything.applyErasure((entries) => removeErasedEntries(entries, isErased));
    myLocation.applyErasure(removeFormerRequesterNames);
  });
  lifecycle.on('dispose', unsubscribeFromErasures);
  lifecycle.on('sessionEnd', () => feeds.forEach((feed) => feed.clear()));

  return { everything, myLocation, ...createMemberHistories(context) };
}
