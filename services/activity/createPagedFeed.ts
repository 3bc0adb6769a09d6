import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import type { Feed } from '@/store/activityStore';
import { logError } from '@/utils/errors';

type Page<Item> = Pick<Feed<Item>, 'items' | 'nextCursor'>;

/** Fills `store` from a cursor-paged route. No method rejects: a failure is shown in the store. */
export function createPagedFeed<Item>(
  store: StoreApi<Feed<Item>>,
  loadPage: (cursor?: string) => Promise<Page<Item>>,
) {
  const mutex = new Mutex();
  let waitingRefresh: Promise<void> | null = null;
  let pageCount = 1;
  let watcherCount = 0;

  /** Reloads every loaded page, since older entries change or disappear too. */
  async function reloadPages() {
    waitingRefresh = null;
    if (store.getState().loadStatus === 'failed' && store.getState().items.length === 0) {
      store.setState({ loadStatus: 'loading' });
    }
    try {
      let { items, nextCursor } = await loadPage();
      for (let pageIndex = 1; pageIndex < pageCount && nextCursor; pageIndex += 1) {
        const page = await loadPage(nextCursor);
        items = [...items, ...page.items];
        nextCursor = page.nextCursor;
      }
      store.setState({ items, nextCursor, loadStatus: 'loaded', nextPageStatus: 'idle' });
    } catch (error) {
      logError('Loading the activity', error);
      store.setState({ loadStatus: 'failed' });
    }
  }

  async function appendPage() {
    const { nextCursor } = store.getState();
    if (!nextCursor) return store.setState({ nextPageStatus: 'idle' });
    try {
      const page = await loadPage(nextCursor);
      pageCount += 1;
      store.setState(({ items }) => ({
        ...page,
        items: [...items, ...page.items],
        nextPageStatus: 'idle',
      }));
    } catch (error) {
      logError('Loading older activity', error);
      store.setState({ nextPageStatus: 'failed' });
    }
  }

  /** A burst of calls causes at most one more reload. */
  function refresh(): Promise<void> {
    return (waitingRefresh ??= mutex.runExclusive(reloadPages));
  }

  return {
    refresh,
    isWatched: () => watcherCount > 0,

    /** Refreshes now, and marks the feed as visible until the returned function is called. */
    watch() {
      watcherCount += 1;
      void refresh();
      return () => {
        watcherCount -= 1;
      };
    },

    async loadNextPage() {
      const { nextCursor, nextPageStatus } = store.getState();
      if (!nextCursor || nextPageStatus === 'loading') return;
      store.setState({ nextPageStatus: 'loading' });
      await mutex.runExclusive(appendPage);
    },

    clear() {
      pageCount = 1;
      store.setState(store.getInitialState());
    },
  };
}

export type PagedFeed = ReturnType<typeof createPagedFeed>;
