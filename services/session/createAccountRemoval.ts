import { ApiError } from '@/api/apiError';
import * as api from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import { assertNoActiveSos } from '@/services/sos/sosGuard';
import { useQueueStore } from '@/store/queueStore';
import { getLocalSos, useSosStore } from '@/store/sosStore';
import { raiseToast } from '@/store/toastStore';

import type { SessionManager } from './createSessionManager';

/** Unreadable storage counts, since it may hold a write or a running SOS. */
function mayHaveUnsentData(): boolean {
  const { entries, hasRestoreFailed } = useQueueStore.getState();
  return entries.length > 0 || hasRestoreFailed || useSosStore.getState().hasRestoreFailed;
}

/**
 * Signs out or deletes the account. If the response is lost, the session decides what happened:
 * a 401 completes the removal from this phone, and a successful read abandons it. After any other
 * 401 the account stays only for what is unsent.
 */
export function createAccountRemoval(
  { client, lifecycle, queue }: ServiceContext,
  manager: SessionManager,
) {
  let isRequestInFlight = false;

  const abandonRemoval = () => manager.updateRecord({ isRemovalRequested: false });

  async function requestRemoval(sendRequest: () => Promise<unknown>): Promise<void> {
    isRequestInFlight = true;
    try {
      await manager.updateRecord({ isRemovalRequested: true });
      await sendRequest();
    } finally {
      isRequestInFlight = false;
    }
  }

  // A running SOS outlives even a deletion, so that "Text my location" is still offered.
  lifecycle.on('expire', async ({ isAccountDeleted }) => {
    if (isAccountDeleted) raiseToast({ tone: 'info', message: 'This account has been deleted.' });
    if (getLocalSos()) await abandonRemoval();
    else if (isAccountDeleted || manager.isRemovalRequested()) await manager.removeAccount();
    else if (!mayHaveUnsentData()) await manager.removeAccount('expired');
  });
  lifecycle.on('refetch', async () => {
    if (!manager.isRemovalRequested() || isRequestInFlight) return;
    await api.getMe({ client });
    if (!isRequestInFlight) await abandonRemoval();
  });

  return {
    /** Sends what is queued first, and needs the server so that the phone's pushes stop. */
    async signOut(): Promise<void> {
      assertNoActiveSos();
      await queue.flush();
      // The user can raise an SOS during each of these waits.
      assertNoActiveSos();
      try {
        await requestRemoval(() => api.signOut({ client }));
      } catch (error) {
        const isAlreadyRevoked = error instanceof ApiError && error.kind === 'unauthorized';
        if (!isAlreadyRevoked) throw error;
      }
      if (getLocalSos()) manager.expireSession();
      else await manager.removeAccount();
    },

    async deleteAccount(): Promise<void> {
      assertNoActiveSos({ allowsLostContact: true });
      await requestRemoval(() => api.deleteMe({ client }));
      await manager.removeAccount();
    },
  };
}
