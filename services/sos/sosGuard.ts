import { SOS_ACTIVE_MESSAGE } from '@/api/errorMessage';
import { getContactStatus } from '@/services/alerts/contactStatus';
import { useAlertsStore } from '@/store/alertsStore';
import { getServerNowMs } from '@/store/connectionStore';
import { useSessionStore } from '@/store/sessionStore';
import { getLocalSos, isSosActive, useSosStore } from '@/store/sosStore';
import { UserFacingError } from '@/utils/errors';

function hasLostContact(): boolean {
  const { ownAlertId, localSos, unsentTrail } = useSosStore.getState();
  const hasUnsentData = localSos?.deliveredAtMs === null || unsentTrail.length > 0;
  if (!ownAlertId || hasUnsentData) return false;
  return getContactStatus(useAlertsStore.getState(), ownAlertId, getServerNowMs()) === 'lost';
}

/**
 * Throws while the user has an active SOS, even an unsent one. `allowsLostContact` exempts an
 * alert that has had no point for SOS_LOST_CONTACT_AGE_MS.
 */
export function assertNoActiveSos({ allowsLostContact = false } = {}): void {
  if (!isSosActive() || (allowsLostContact && hasLostContact())) return;
  throw new UserFacingError(SOS_ACTIVE_MESSAGE);
}

/** Whether this phone shares its location for an SOS that only the PIN may end. */
export function isPinProtectedSosRunning(): boolean {
  return getLocalSos() !== null && Boolean(useSessionStore.getState().user?.pinSalt);
}
