import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { useServices } from '@/hooks/useServices';
import { assertNoActiveSos } from '@/services/sos/sosGuard';

/** Returns a function that asks for confirmation and signs this phone out. */
export function useSignOut(): () => Promise<void> {
  const { session } = useServices();

  return async function signOut() {
    assertNoActiveSos();
    const isConfirmed = await requestConfirmation({
      icon: 'power',
      title: 'Sign out of this phone?',
      message: 'You stay in your groups, but their alerts won’t reach this phone.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut();
  };
}
