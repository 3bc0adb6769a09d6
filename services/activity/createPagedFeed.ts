import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import type { Feed } from '@/store/activityStore';
import { getServerNowMs } from '@/store/connectionStore';
import { logError } from '@/utils/errors';

type Page<Item> = Pick<Feed<Item>, 'items' | 'nextCursor'>;

/** Fills `store` from a cursor-paged route. No method rejects: a failure is shown in the store. */
export function createPagedFeed<Item extends { id: string }>(
  store: StoreApi<Feed<Item>>,
  loadPage: (cursor?: string) => Promise<Page<Item>>,
) {
  const mutex = new Mutex();
  let waitingReload: Promise<void> | null = null;
  let isFullReloadDue = false;
  let watcherCount = 0;
  /** Increments on each erasure, since a page in flight may still hold the erased items. */
  let generation = 0;

  /** Loads pages until they hold as many items as the store does. */
  async function loadAllPages(firstPage: Page<Item>): Promise<Page<Item>> {
    let { items, nextCursor } = firstPage;
    while (nextCursor && items.length < store.getState().items.length) {
      const page = await loadPage(nextCursor);
      items = [...items, ...page.items];
      nextCursor = page.nextCursor;
    }
    return { items, nextCursor };
  }

  /** Returns `firstPage` followed by the older items of the store, or null if they do not overlap. */
  function joinWithOlderItems(firstPage: Page<Item>): Page<Item> | null {
    const { items, nextCursor } = store.getState();
    const overlapIndex = items.findIndex(({ id }) => id === firstPage.items.at(-1)?.id);
    if (overlapIndex === -1 || firstPage.nextCursor === null) return null;
    return { items: [...firstPage.items, ...items.slice(overlapIndex + 1)], nextCursor };
  }

  async function reloadPages() {
    const hasFailed = store.getState().loadStatus === 'failed';
    const isFullReload = isFullReloadDue || hasFailed;
    const ownGeneration = generation;
    waitingReload = null;
    isFullReloadDue = false;
    if (hasFailed && store.getState().loadedAtMs === null)
      store.setState({ loadStatus: 'loading' });
    try {
      const firstPage = await loadPage();
      const joinedPages = isFullReload ? null : joinWithOlderItems(firstPage);
      const pages = joinedPages ?? (await loadAllPages(firstPage));
      if (generation !== ownGeneration) return;
      const loadedAtMs = getServerNowMs();
      store.setState({ ...pages, loadedAtMs, loadStatus: 'loaded', nextPageStatus: 'idle' });
    } catch (error) {
      logError('Loading the activity', error);
      store.setState({ loadStatus: 'failed' });
    }
  }

  async function appendPage() {
    const { nextCursor } = store.getState();
    if (!nextCursor) return store.setState({ nextPageStatus: 'idle' });
    const ownGeneration = generation;
    try {
      const page = await loadPage(nextCursor);
      if (generation !== ownGeneration) return store.setState({ nextPageStatus: 'idle' });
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

  /** Reloads the first page. A burst of calls causes at most one more reload. */
  function refreshNewest(): Promise<void> {
    return (waitingReload ??= mutex.runExclusive(reloadPages));
  }

  /** Reloads every loaded page, for when older entries may have changed or disappeared. */
  function refresh(): Promise<void> {
    isFullReloadDue = true;
    return refreshNewest();
  }

  function refreshIfWatched(): void {
    if (watcherCount > 0) void refresh();
  }

  return {
    refresh,
    refreshIfWatched,

    refreshNewestIfWatched() {
      if (watcherCount > 0) void refreshNewest();
    },

    /** Applies an erasure to the loaded items at once, since a reload may fail. */
    applyErasure(erase: (items: Item[]) => Item[]) {
      generation += 1;
      store.setState(({ items }) => ({ items: erase(items) }));
      refreshIfWatched();
    },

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
      generation += 1;
      store.setState(store.getInitialState());
    },
  };
}

export type PagedFeed = ReturnType<typeof createPagedFeed>;
