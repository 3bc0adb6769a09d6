import { useEffect } from 'react';
import type { RootStackParamList } from '@/constants/routes';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';
import { navigationRef } from './navigationRef';

const URGENT_ROUTE_NAMES: readonly string[] = [
  'ActiveSos',
  'SosAlert',
  'LocationCheckPrompt',
] satisfies (keyof RootStackParamList)[];

/** Opens Join with the code of an invite link, once no urgent screen would be covered by it. */
export function usePendingInvite(): void {
  const { session } = useServices();
  const inviteCode = useSessionStore((state) => state.pendingInviteCode);

  useEffect(() => {
    if (inviteCode === null) return;
    const params = { inviteCode };
    function openUnlessUrgent() {
      if (URGENT_ROUTE_NAMES.includes(navigationRef.getCurrentRoute()?.name ?? '')) return;
      unsubscribe();
      session.clearPendingInvite();
      navigationRef.navigate('JoinGroup', params);
    }
    const unsubscribe = navigationRef.addListener('state', openUnlessUrgent);
    openUnlessUrgent();
    return unsubscribe;
  }, [inviteCode, session]);
}
