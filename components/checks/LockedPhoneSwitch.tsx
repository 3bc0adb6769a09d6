import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { runUserAction } from '@/components/ui/runUserAction';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsPushAvailable } from '@/hooks/useIsPushAvailable';
import { useServices } from '@/hooks/useServices';
import { useTimeoutShareCapability } from '@/hooks/useTimeoutShareCapability';
import { useChecksStore } from '@/store/checksStore';
import { usePermissionsStore } from '@/store/permissionsStore';

/** The opt-in for a timeout share from a locked phone. Place it in a `ListCard`. */
export function LockedPhoneSwitch() {
  const { checks, permissions } = useServices();
  const isEnabled = useChecksStore((state) => state.isLockedPhoneShareEnabled);
  const hasAlwaysPermission = usePermissionsStore(
    (state) => state.location?.permission === 'always',
  );
  const isPushAvailable = useIsPushAvailable();
  const capability = useTimeoutShareCapability();

  function getSubtitle(): string {
    if (!isPushAvailable)
      return 'Not available: Porchlight can’t wake this phone while it’s locked.';
    if (!isEnabled || capability === 'background') {
      return 'If a location check times out, share your location once even when your phone is locked. You’re told every time.';
    }
    if (!hasAlwaysPermission)
      return 'Not working yet: set location access to “Always” in your phone’s settings.';
    return capability === 'none'
      ? 'Not working yet: location is turned off on this phone.'
      : 'Not working yet: turn on notifications, so that you’re told about every share.';
  }

  async function changeOptIn(shouldEnable: boolean) {
    await checks.setLockedPhoneShareEnabled(shouldEnable);
    if (!shouldEnable || usePermissionsStore.getState().location?.permission === 'always') return;

    const shouldOpenSettings = await requestConfirmation({
      icon: 'lock-closed',
      title: 'Allow location “Always”',
      message:
        'A locked phone can read its location only with this setting. Porchlight uses it for one location when a check times out, and never to track you.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await permissions.openSettings();
    else await checks.setLockedPhoneShareEnabled(false);
  }

  return (
    <SwitchRow
      icon="lock-closed"
      tone="pending"
      title="Share while locked"
      subtitle={getSubtitle()}
      value={isEnabled}
      isDisabled={!isPushAvailable && !isEnabled}
      onValueChange={(shouldEnable) => runUserAction(() => changeOptIn(shouldEnable))}
    />
  );
}
