import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';
import { navigationRef } from './navigationRef';
import { isUrgentRoute } from './urgentRoutes';

/** Opens Join with the code of an invite link, once no urgent screen would be covered by it. */
export function usePendingInvite(): void {
  const { session } = useServices();
  const inviteCode = useSessionStore((state) => state.pendingInviteCode);

  useEffect(() => {
    if (inviteCode === null) return;
    const params = { inviteCode };
    function openUnlessUrgent() {
      if (isUrgentRoute(navigationRef.getCurrentRoute()?.name)) return;
      unsubscribe();
      session.clearPendingInvite();
      navigationRef.navigate('JoinGroup', params);
    }
    const unsubscribe = navigationRef.addListener('state', openUnlessUrgent);
    openUnlessUrgent();
    return unsubscribe;
  }, [inviteCode, session]);
}
