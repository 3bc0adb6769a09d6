import { listActivity, listLocationShares } from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import { useActivityFeedStore, useLocationShareFeedStore } from '@/store/activityStore';
import { getUserId } from '@/store/sessionStore';

import { createPagedFeed, type PagedFeed } from './createPagedFeed';

function refreshIfWatched(feed: PagedFeed) {
  if (feed.isWatched()) void feed.refresh();
}

function refreshNewestIfWatched(feed: PagedFeed) {
  if (feed.isWatched()) void feed.refreshNewest();
}

/** Both feeds are held in memory only, and follow events while they are on screen. */
export function createActivityService({ client, events, lifecycle }: ServiceContext) {
  const everything = createPagedFeed(useActivityFeedStore, async (cursor) => {
    const { data } = await listActivity({ client, query: { cursor } });
    return { items: data.entries, nextCursor: data.nextCursor };
  });
  const myLocation = createPagedFeed(useLocationShareFeedStore, async (cursor) => {
    const { data } = await listLocationShares({ client, query: { cursor } });
    return { items: data.shares, nextCursor: data.nextCursor };
  });
  const feeds = [everything, myLocation];

  for (const name of ['checkin', 'locationCheck', 'nudge', 'account'] as const) {
    events.on(name, () => refreshNewestIfWatched(everything));
  }
  for (const name of ['sos:start', 'sos:cancel'] as const) {
    events.on(name, () => feeds.forEach(refreshIfWatched));
  }
  events.on(
    'checkin',
    ({ userId }) => userId === getUserId() && refreshNewestIfWatched(myLocation),
  );
  events.on('sos:receipt', () => refreshNewestIfWatched(myLocation));
  // The entries of a member who left must not reappear when the tab is next opened.
  events.on('group', () => {
    for (const feed of feeds) {
      if (feed.isWatched()) void feed.refresh();
      else feed.clear();
    }
  });
  lifecycle.on('refetch', () => feeds.forEach(refreshIfWatched));
  lifecycle.on('sessionEnd', () => feeds.forEach((feed) => feed.clear()));

  return { everything, myLocation };
}
