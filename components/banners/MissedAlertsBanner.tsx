import { create } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { useEnableNotifications } from '@/hooks/useEnableNotifications';
import { useIsPushAvailable } from '@/hooks/useIsPushAvailable';
import { usePermissionsStore } from '@/store/permissionsStore';

// Not persisted, so the warning returns at the next launch.
const usePushWarningStore = create(() => ({ isDismissed: false }));

/** Warns when an alert cannot reach this phone while the app is closed. */
export function MissedAlertsBanner() {
  const enableNotifications = useEnableNotifications();
  const access = usePermissionsStore((state) => state.notifications);
  const isPushAvailable = useIsPushAvailable();
  const isPushWarningDismissed = usePushWarningStore((state) => state.isDismissed);

  if (access && access.permission !== 'granted') {
    return (
      <Banner
        tone="offline"
        icon="notifications-off"
        title="Notifications are off"
        message="You may miss alerts."
        action={{ label: 'Turn on', onPress: enableNotifications }}
      />
    );
  }

  if (isPushAvailable || isPushWarningDismissed) return null;
  return (
    <Banner
      tone="offline"
      icon="notifications-off"
      title="Notifications can’t reach this phone"
      message="Alerts reach you only while Porchlight is open, or by email."
      onDismiss={() => usePushWarningStore.setState({ isDismissed: true })}
    />
  );
}
