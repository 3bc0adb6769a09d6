import { z } from 'zod';

import type { SecureStorageAdapter } from '@/adapters/types';
import { ApiError } from '@/api/apiError';
import type { SignInResult, User } from '@/api/generated';
import type { LifecycleEvents } from '@/services/serviceContext';
import type { RootStorage } from '@/services/storage/createStorage';
import { isSignedIn, useSessionStore } from '@/store/sessionStore';
import type { Emitter } from '@/utils/createEmitter';
import { logError, runDetached, runLogged } from '@/utils/errors';

import { createTokenStorage } from './createTokenStorage';

const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  photoId: z.string().nullable(),
  pinSalt: z.string().nullable(),
  pinLockedUntil: z.string().nullable(),
  createdAt: z.string(),
  sessionId: z.string(),
  isMainPhone: z.boolean(),
});

const SESSION_FORMAT = {
  key: 'session',
  version: 1,
  schema: z.object({
    user: userSchema,
    isExpired: z.boolean(),
    hasCompletedOnboarding: z.boolean(),
    tokenIssuedAtMs: z.number(),
    /** A sign-out or an account deletion was sent, and its result is unknown. */
    isRemovalRequested: z.boolean().optional(),
  }),
};

type SessionRecord = z.infer<typeof SESSION_FORMAT.schema>;

type EndedStatus = 'signedOut' | 'expired';

type Dependencies = {
  lifecycle: Emitter<LifecycleEvents>;
  secureStorage: SecureStorageAdapter;
  storage: RootStorage;
  /** Loads the selected account's data into the stores. Does not reject. */
  restoreAccount(): Promise<void>;
};

/** Owns which account is on this phone and its token. It makes no requests. */
export function createSessionManager({
  lifecycle,
  secureStorage,
  storage,
  restoreAccount,
}: Dependencies) {
  const storedSession = storage.device.defineValue(SESSION_FORMAT);
  const tokenStorage = createTokenStorage(secureStorage);
  /** A renewal adds a token while requests with the previous one are still in flight. */
  const sessionTokens = new Set<string>();
  let record: SessionRecord | null = null;

  function publishRecord(nextRecord: SessionRecord) {
    record = nextRecord;
    const { user, hasCompletedOnboarding } = nextRecord;
    useSessionStore.setState({ user, hasCompletedOnboarding });
  }

  async function updateRecord(changes: Partial<SessionRecord>) {
    if (!record) return;
    publishRecord({ ...record, ...changes });
    await runLogged('Storing the session', storedSession.write(record));
  }

  function publishToken(token: string) {
    sessionTokens.add(token);
    useSessionStore.setState({ token });
  }

  async function saveToken(token: string) {
    if (!record) return;
    publishToken(token);
    await runLogged('Storing the token', tokenStorage.write(record.user.sessionId, token));
    await updateRecord({ isExpired: false, tokenIssuedAtMs: Date.now() });
  }

  function activateSession() {
    useSessionStore.setState({ status: 'signedIn' });
    void lifecycle.emit('authenticate', undefined);
  }

  async function endSession(status: EndedStatus) {
    sessionTokens.clear();
    useSessionStore.setState({ status, token: null });
    await Promise.all([
      lifecycle.emit('sessionEnd', undefined),
      runLogged('Removing the token', tokenStorage.remove()),
    ]);
  }

  function expireSession(cause = { isAccountDeleted: false }) {
    if (!isSignedIn()) return;
    void endSession('expired');
    void updateRecord({ isExpired: true });
    void lifecycle.emit('expire', cause);
  }

  /** Resolves to null only if secure storage is readable and has no token for `sessionId`. */
  async function readToken(sessionId: string) {
    try {
      return await tokenStorage.read(sessionId);
    } catch (error) {
      logError('Reading the token', error);
      throw new ApiError('retryable', { message: 'Secure storage is unreadable' });
    }
  }

  async function getToken(): Promise<string> {
    const sessionId = record?.user.sessionId;
    if (sessionId && isSignedIn() && useSessionStore.getState().token === null) {
      const storedToken = await readToken(sessionId);
      if (sessionId === record?.user.sessionId && isSignedIn()) {
        if (storedToken) publishToken(storedToken);
        else expireSession();
      }
    }
    const { token } = useSessionStore.getState();
    if (token && isSignedIn()) return token;
    throw new ApiError('unauthorized', { code: 'unauthorized', message: 'No session is active' });
  }

  /**
   * Removes the account and all of its data from this phone. With the status `expired`, `user` stays
   * in memory so that sign-in can offer the address.
   */
  async function removeAccount(status: EndedStatus = 'signedOut') {
    record = null;
    await Promise.all([endSession(status), lifecycle.emit('signOut', undefined)]);
    if (status === 'signedOut')
      useSessionStore.setState({ user: null, hasCompletedOnboarding: false });
    storage.selectAccount(null);
    await Promise.all([
      runLogged('Removing the session', storedSession.remove()),
      runLogged('Removing the account data', storage.removeOtherAccounts()),
    ]);
  }

  return {
    expireSession,
    getToken,
    removeAccount,
    saveToken,
    updateRecord,
    isCurrentToken: (token: string) => sessionTokens.has(token),
    isRemovalRequested: () => record?.isRemovalRequested === true,
    getTokenAgeMs: () => Math.abs(Date.now() - (record?.tokenIssuedAtMs ?? 0)),

    /** Rejects if the session record is unreadable, and then deletes nothing. */
    async restoreSession() {
      const storedRecord = await storedSession.read();
      if (!storedRecord) {
        // The record is also the installation marker: an iOS keychain item outlives an uninstall.
        runDetached('Removing the token', tokenStorage.remove());
        runDetached('Removing the account data', storage.removeOtherAccounts());
        useSessionStore.setState({ status: 'signedOut' });
        return;
      }
      storage.selectAccount(storedRecord.user.id);
      publishRecord(storedRecord);
      await restoreAccount();
      if (storedRecord.isExpired) useSessionStore.setState({ status: 'expired' });
      else activateSession();
    },

    /** Keeps the queue and a running SOS only if `user` is the account already on this phone. */
    async startSession({ token, user }: SignInResult) {
      if (record && record.user.id !== user.id) await removeAccount();
      sessionTokens.clear();
      if (record) {
        publishRecord({ ...record, user });
      } else {
        storage.selectAccount(user.id);
        publishRecord({
          user,
          isExpired: false,
          hasCompletedOnboarding: false,
          tokenIssuedAtMs: 0,
        });
        await runLogged('Removing other accounts', storage.removeOtherAccounts());
        await restoreAccount();
      }
      await saveToken(token);
      activateSession();
    },
  };
}

export type SessionManager = ReturnType<typeof createSessionManager>;
