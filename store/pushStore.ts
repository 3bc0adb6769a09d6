import { create } from 'zustand';

import type { NotificationPayload } from '@/adapters/types';

type PushState = {
  /** A notification tap that navigation has not handled yet, for example during a cold start. */
  pendingTap: NotificationPayload | null;
};

export const usePushStore = create<PushState>()(() => ({ pendingTap: null }));
