import type { LocationCheck } from '@/api/generated';
import { EXPIRY_TRIGGER_MAX_DELAY_MS, TIMEOUT_SHARE_GRACE_MS } from '@/constants/checks';
import type { ServiceContext } from '@/services/serviceContext';
import { useChecksStore } from '@/store/checksStore';
import { isSignedIn } from '@/store/sessionStore';
import { convertToMs } from '@/utils/time';

import type { TimeoutHandler } from './createTimeoutHandler';
import { readTimeoutShareCapability } from './timeoutSharePolicy';

/**
 * Decides whether the expiry itself triggered a timeout share: a wake-up push, or a countdown or
 * socket event with the app on screen at `expiresAt`.
 */
export function createExpiryTriggers(
  { adapters, clock, lifecycle }: ServiceContext,
  { handleTimeout }: TimeoutHandler,
) {
  /** On the phone's clock. Null while the app is not on screen. */
  let onScreenSinceMs = adapters.appState.isOnScreen() ? Date.now() : null;
  /** One attempt for the countdown (`pending`) and one for the server's event (`timed_out`). */
  const attemptKeys = new Set<string>();

  const unsubscribe = adapters.appState.subscribeToVisibility((isOnScreen) => {
    onScreenSinceMs = isOnScreen ? Date.now() : null;
  });
  lifecycle.on('dispose', unsubscribe);

  function getOverdueMs(check: LocationCheck): number {
    return clock.getServerNowMs() - convertToMs(check.expiresAt);
  }

  function wasOnScreenAtExpiry(check: LocationCheck): boolean {
    return onScreenSinceMs !== null && Date.now() - onScreenSinceMs >= getOverdueMs(check);
  }

  function canShareWhileLocked(): boolean {
    return !adapters.appState.isOnScreen() && readTimeoutShareCapability() === 'background';
  }

  return {
    /** Call for each cached check that has expired, as often as the cache changes. */
    async handleCachedExpiry(check: LocationCheck): Promise<void> {
      const overdueMs = getOverdueMs(check);
      const hasOutcome = check.state === 'timed_out' && check.outcome !== 'waiting';
      if (hasOutcome || overdueMs > TIMEOUT_SHARE_GRACE_MS || !isSignedIn()) return;
      // Reporting now would close the check before its wake-up push could share.
      const { isLockedPhoneShareEnabled } = useChecksStore.getState();
      if (isLockedPhoneShareEnabled && !adapters.appState.isOnScreen()) return;

      const attemptKey = `${check.id}/${check.state}`;
      if (attemptKeys.has(attemptKey)) return;
      attemptKeys.add(attemptKey);

      const isTimely = overdueMs <= EXPIRY_TRIGGER_MAX_DELAY_MS;
      await handleTimeout(check.id, () => isTimely && wasOnScreenAtExpiry(check));
    },

    handleWakeUp: (checkId: string) =>
      handleTimeout(checkId, (check) => wasOnScreenAtExpiry(check) || canShareWhileLocked()),
  };
}
