import type { LocationAccess, NotificationAccess } from '@/adapters/types';
import type { LocationCheck, TimeoutShareCapability } from '@/api/generated';
import { MIN_SHOWN_WINDOW_FRACTION } from '@/constants/checks';
import { findCheckRecord, useChecksStore } from '@/store/checksStore';
import { findGroup } from '@/store/groupsStore';
import { isLocationGranted, usePermissionsStore } from '@/store/permissionsStore';
import { useSessionStore } from '@/store/sessionStore';
import { convertToMs } from '@/utils/time';

type PhoneSettings = {
  location: LocationAccess | null;
  notifications: NotificationAccess | null;
  isLockedPhoneShareEnabled: boolean;
};

type TimeoutShareConditions = {
  capability: TimeoutShareCapability;
  isMainPhone: boolean;
  isEnabledForGroup: boolean;
  /** Undefined if neither the prompt nor its notification has been shown. */
  shownAtMs: number | undefined;
};

export type TimeoutShareBlocker = 'notMainPhone' | 'groupSwitchOff' | 'noLocation' | 'shownTooLate';

export function getTimeoutShareCapability({
  location,
  notifications,
  isLockedPhoneShareEnabled,
}: PhoneSettings): TimeoutShareCapability {
  if (!isLocationGranted(location) || !location?.areServicesEnabled) return 'none';
  // A locked phone can show its share only through a notification.
  const canShareWhileLocked =
    isLockedPhoneShareEnabled &&
    location.permission === 'always' &&
    notifications?.permission === 'granted';
  return canShareWhileLocked ? 'background' : 'foreground';
}

export function readTimeoutShareCapability(): TimeoutShareCapability {
  const { isLockedPhoneShareEnabled } = useChecksStore.getState();
  return getTimeoutShareCapability({
    ...usePermissionsStore.getState(),
    isLockedPhoneShareEnabled,
  });
}

export function readTimeoutShareConditions(check: LocationCheck): TimeoutShareConditions {
  return {
    capability: readTimeoutShareCapability(),
    isMainPhone: useSessionStore.getState().user?.isMainPhone ?? false,
    isEnabledForGroup: findGroup(check.groupId)?.isTimeoutShareEnabled ?? false,
    shownAtMs: findCheckRecord(check.id)?.shownAtMs,
  };
}

/**
 * Returns why this phone will not share when `check` times out, or null if it will. The prompt's
 * wording and the share itself both use this, so they cannot disagree.
 */
export function findTimeoutShareBlocker(
  check: LocationCheck,
  { capability, isMainPhone, isEnabledForGroup, shownAtMs }: TimeoutShareConditions,
): TimeoutShareBlocker | null {
  if (!isEnabledForGroup) return 'groupSwitchOff';
  if (!isMainPhone) return 'notMainPhone';
  if (capability === 'none') return 'noLocation';

  const expiresAtMs = convertToMs(check.expiresAt);
  const minShownMs = (expiresAtMs - convertToMs(check.createdAt)) * MIN_SHOWN_WINDOW_FRACTION;
  return shownAtMs !== undefined && expiresAtMs - shownAtMs >= minShownMs ? null : 'shownTooLate';
}
