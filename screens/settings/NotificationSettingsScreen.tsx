import { PermissionCard } from '@/components/settings/PermissionCard';
import { useNotificationText } from '@/components/settings/useNotificationText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServices } from '@/hooks/useServices';
import { usePermissionsStore } from '@/store/permissionsStore';

export function NotificationSettingsScreen() {
  const { permissions } = useServices();
  const access = usePermissionsStore((state) => state.notifications);
  const text = useNotificationText();
  const canRequest = access?.permission !== 'granted' && access?.canAskAgain;

  return (
    <Screen title="Notifications">
      {text && (
        <PermissionCard
          icon="notifications"
          text={text}
          request={
            canRequest
              ? { label: 'Allow notifications', run: permissions.requestNotifications }
              : undefined
          }
        />
      )}
      <SectionLabel>What Porchlight tells you</SectionLabel>
      <ListCard>
        <ListRow
          icon="alert-circle"
          tone="danger"
          title="An SOS"
          subtitle="With its own long sound, and again each minute until you open it, up to five times. If you haven’t after a minute, you get an email too."
        />
        <ListRow
          icon="timer"
          tone="pending"
          title="Location checks and nudges"
          subtitle="When someone asks if you’re OK, and how your own check ended."
        />
        <ListRow
          icon="people"
          tone="accent"
          title="New members and sign-ins"
          subtitle="When someone joins a group, or your account signs in on another phone."
        />
      </ListCard>
    </Screen>
  );
}
