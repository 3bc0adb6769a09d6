import { isRefusal } from '@/api/apiError';
import {
  removePin,
  requestPinResetCode,
  resetPin,
  setPin,
  verifyPin,
  type User,
} from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import type { SessionService } from '@/services/session/createSessionService';
import { assertNoActiveSos } from '@/services/sos/sosGuard';
import { useSessionStore } from '@/store/sessionStore';
import { pinSchema, verificationCodeSchema } from '@/utils/codes';
import { SECOND_MS } from '@/utils/time';

const PIN_SALT_BYTE_COUNT = 16;

/** Manages the SOS-cancel PIN. Only a salted digest of it leaves the phone, and nothing stores it. */
export function createPinService(context: ServiceContext, session: SessionService) {
  const { adapters, client, clock } = context;

  function computeDigest(pinSalt: string, pin: string): Promise<string> {
    return adapters.crypto.computeSha256Hex(pinSalt + pinSchema.parse(pin));
  }

  function updateUser(changes: Partial<User>): void {
    const { user } = useSessionStore.getState();
    if (user) session.setUser({ ...user, ...changes });
  }

  /**
   * Calls `sendRequest` with the digest of `pin`, or with undefined if the account has no PIN any
   * more, and records the lock that a refusal reports.
   */
  async function runWithPin(
    pin: string,
    sendRequest: (pinDigest: string | undefined) => Promise<unknown>,
  ): Promise<void> {
    // Another phone may have changed the salt, and a stale one would make the right PIN wrong.
    await session.refreshUser();
    const pinSalt = useSessionStore.getState().user?.pinSalt;
    try {
      await sendRequest(pinSalt ? await computeDigest(pinSalt, pin) : undefined);
    } catch (error) {
      const lockSeconds =
        isRefusal(error, 'pin_incorrect', 'pin_locked') && error.details.retryAfterSeconds;
      if (lockSeconds) {
        const lockedUntilMs = clock.getServerNowMs() + lockSeconds * SECOND_MS;
        updateUser({ pinLockedUntil: new Date(lockedUntilMs).toISOString() });
      }
      throw error;
    }
  }

  return {
    runWithPin,

    /** Rejects unless `currentPin` is the account's PIN. A wrong one counts towards the lock. */
    async verifyPin(currentPin: string): Promise<void> {
      assertNoActiveSos();
      await runWithPin(currentPin, async (pinDigest) => {
        if (pinDigest) await verifyPin({ client, body: { pinDigest } });
      });
    },

    /** Pass `currentPin` to change an existing PIN. */
    async setPin(newPin: string, currentPin?: string): Promise<void> {
      assertNoActiveSos();
      const pinSalt = adapters.crypto.createRandomHex(PIN_SALT_BYTE_COUNT);
      const pinDigest = await computeDigest(pinSalt, newPin);
      const sendRequest = (currentPinDigest?: string) =>
        setPin({ client, body: { pinSalt, pinDigest, currentPinDigest } });

      await (currentPin === undefined ? sendRequest() : runWithPin(currentPin, sendRequest));
      updateUser({ pinSalt, pinLockedUntil: null });
    },

    async removePin(currentPin: string): Promise<void> {
      assertNoActiveSos();
      await runWithPin(currentPin, async (currentPinDigest) => {
        if (currentPinDigest) await removePin({ client, body: { currentPinDigest } });
      });
      updateUser({ pinSalt: null, pinLockedUntil: null });
    },

    async requestResetCode(): Promise<void> {
      assertNoActiveSos();
      await requestPinResetCode({ client });
    },

    /** Removes a forgotten PIN, given the emailed code. */
    async resetPin(code: string): Promise<void> {
      assertNoActiveSos();
      await resetPin({ client, body: { verificationCode: verificationCodeSchema.parse(code) } });
      updateUser({ pinSalt: null, pinLockedUntil: null });
    },
  };
}

export type PinService = ReturnType<typeof createPinService>;
