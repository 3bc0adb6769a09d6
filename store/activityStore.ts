import { create } from 'zustand';

import type { ActivityEntry, LocationShare } from '@/api/generated';

export type Feed<Item> = {
  /** Newest first. */
  items: Item[];
  nextCursor: string | null;
  /** A failed refresh keeps `items`. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** The server time of the last successful refresh. */
  loadedAtMs: number | null;
  nextPageStatus: 'idle' | 'loading' | 'failed';
};

function createFeedStore<Item>() {
  return create<Feed<Item>>()(() => ({
    items: [],
    nextCursor: null,
    loadStatus: 'loading',
    loadedAtMs: null,
    nextPageStatus: 'idle',
  }));
}

export const useActivityFeedStore = createFeedStore<ActivityEntry>();
export const useLocationShareFeedStore = createFeedStore<LocationShare>();
