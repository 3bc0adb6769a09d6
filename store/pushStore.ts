import { create } from 'zustand';

import type { NotificationPayload } from '@/adapters/types';

import { selectHasPushRelay, useConnectionStore } from './connectionStore';

type PushState = {
  /** A notification tap that navigation has not handled yet, for example during a cold start. */
  pendingTap: NotificationPayload | null;
  /** Whether the server has acknowledged this phone's current push token for this session. */
  isRegistered: boolean;
  /** The system gave no push token, as on a phone without its vendor's push service. */
  hasTokenReadFailed: boolean;
};

export const usePushStore = create<PushState>()(() => ({
  pendingTap: null,
  isRegistered: false,
  hasTokenReadFailed: false,
}));

/** While this is false, the app posts local notifications in place of the server's pushes. */
export function canReceivePush(): boolean {
  return selectHasPushRelay(useConnectionStore.getState()) && usePushStore.getState().isRegistered;
}
