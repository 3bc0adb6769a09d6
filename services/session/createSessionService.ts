import * as api from '@/api/generated';
import type { User } from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import { isPinProtectedSosRunning } from '@/services/sos/sosGuard';
import { createSnapshotSync } from '@/services/sync/createSnapshotSync';
import { getUserId, useSessionStore } from '@/store/sessionStore';
import { verificationCodeSchema } from '@/utils/codes';
import { UserFacingError } from '@/utils/errors';
import { displayNameSchema, emailSchema } from '@/utils/text';
import { DAY_MS } from '@/utils/time';

import { createAccountRemoval } from './createAccountRemoval';
import { createPendingInvite } from './createPendingInvite';
import type { SessionManager } from './createSessionManager';

const TOKEN_RENEWAL_INTERVAL_MS = DAY_MS;

/** Signing in as another account would end the SOS without its PIN. */
function parseSignInEmail(input: string): string {
  const email = emailSchema.parse(input);
  if (isPinProtectedSosRunning() && email !== useSessionStore.getState().user?.email) {
    throw new UserFacingError(
      'An SOS is active on this phone. Sign in to the account that sent it.',
    );
  }
  return email;
}

export function createSessionService(context: ServiceContext, manager: SessionManager) {
  const { adapters, client, events, lifecycle } = context;
  const pendingInvite = createPendingInvite(context);
  const userSync = createSnapshotSync(
    () => useSessionStore.getState().user,
    (user) => {
      if (user && user.id === getUserId()) void manager.updateRecord({ user });
    },
  );

  /** Publishes a response that holds the account. */
  function setUser(user: User) {
    userSync.applyUpdate(() => user);
  }

  function refreshUser() {
    return userSync.refetch('user', async () => {
      const { data } = await api.getMe({ client });
      return () => data;
    });
  }

  async function renewTokenIfDue() {
    if (manager.getTokenAgeMs() < TOKEN_RENEWAL_INTERVAL_MS) return;
    const { data } = await api.refreshSession({ client });
    await manager.saveToken(data.token);
  }

  events.on('account', refreshUser);
  lifecycle.on('refetch', refreshUser);
  lifecycle.on('refetch', renewTokenIfDue);

  return {
    ...createAccountRemoval(context, manager),
    setUser,
    refreshUser,
    clearPendingInvite: pendingInvite.clear,
    completeOnboarding: () => manager.updateRecord({ hasCompletedOnboarding: true }),

    async requestCode(email: string) {
      await api.requestSignInCode({ client, body: { email: parseSignInEmail(email) } });
    },

    async verifyCode(email: string, verificationCode: string) {
      const body = {
        email: parseSignInEmail(email),
        verificationCode: verificationCodeSchema.parse(verificationCode),
        deviceName: adapters.device.getModelName(),
      };
      const { data } = await api.verifySignInCode({ client, body });
      await manager.startSession(data);
    },

    async setDisplayName(name: string) {
      const body = { displayName: displayNameSchema.parse(name) };
      setUser((await api.updateMe({ client, body })).data);
    },
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
