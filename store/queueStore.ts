import { create } from 'zustand';

export type QueueEntry<Payload = unknown> = {
  id: string;
  /** Increases with each entry, and orders the queue when it is restored. */
  index: number;
  type: string;
  payload: Payload;
  /** Unix time on the phone's clock. */
  enqueuedAtMs: number;
};

type QueueState = {
  /** The writes that the server has not answered yet, oldest first. */
  entries: QueueEntry[];
  /** Storage was unreadable, so it may hold entries that `entries` lacks. */
  hasRestoreFailed: boolean;
};

export const useQueueStore = create<QueueState>()(() => ({ entries: [], hasRestoreFailed: false }));
