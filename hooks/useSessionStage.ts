import { useSessionStore } from '@/store/sessionStore';

export type SessionStage = 'restoring' | 'signIn' | 'displayName' | 'permissionIntro' | 'main';

/** Returns how far the user is on the way into the app. Each stage has its own set of screens. */
export function useSessionStage(): SessionStage {
  return useSessionStore(({ status, user, hasCompletedOnboarding }) => {
    if (status === 'restoring') return 'restoring';
    if (status !== 'signedIn') return 'signIn';
    if (!user?.displayName) return 'displayName';
    return hasCompletedOnboarding ? 'main' : 'permissionIntro';
  });
}
