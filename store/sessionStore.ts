import { create } from 'zustand';

import type { User } from '@/api/generated';

/** `expired` follows a 401: sign-in is shown, and `user`, the queue and a running SOS are kept. */
type SessionStatus = 'restoring' | 'signedOut' | 'expired' | 'signedIn';

type SessionState = {
  status: SessionStatus;
  user: User | null;
  /** For requests that bypass the API client: photos and tiles. Null until it has been read. */
  token: string | null;
  /** Whether this account has passed the permission explanation on this phone. */
  hasCompletedOnboarding: boolean;
  /** The code of an invite link that the Join screen has not shown yet. */
  pendingInviteCode: string | null;
};

export const useSessionStore = create<SessionState>()(() => ({
  status: 'restoring',
  user: null,
  token: null,
  hasCompletedOnboarding: false,
  pendingInviteCode: null,
}));

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.user?.id);
}

export function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

export function isSignedIn(): boolean {
  return useSessionStore.getState().status === 'signedIn';
}
