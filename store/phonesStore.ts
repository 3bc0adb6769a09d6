import { create } from 'zustand';

import type { Session } from '@/api/generated';

type PhonesState = {
  /** The account's signed-in phones, newest first. Null until the first fetch succeeds. */
  sessions: Session[] | null;
  isFetching: boolean;
  /** Stays true during a retry. */
  hasFetchFailed: boolean;
};

export const usePhonesStore = create<PhonesState>()(() => ({
  sessions: null,
  isFetching: false,
  hasFetchFailed: false,
}));
