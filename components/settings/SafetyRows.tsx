import { useNavigation } from '@react-navigation/native';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePermissionsStore } from '@/store/permissionsStore';
import { useSessionStore } from '@/store/sessionStore';
import { describeLocationAccess } from './permissionText';
import { useNotificationText } from './useNotificationText';

export function SafetyRows() {
  const navigation = useNavigation();
  const hasPin = useSessionStore((state) => Boolean(state.user?.pinSalt));
  const { location, notifications } = usePermissionsStore();
  const notificationText = useNotificationText();
  const notificationRowProps =
    notifications && notifications.permission !== 'granted'
      ? {
          subtitle: 'Off: you may miss alerts',
          trailing: (
            <Text variant="calloutStrong" color="accent">
              Turn on
            </Text>
          ),
        }
      : { value: notificationText?.label };

  return (
    <ListCard>
      <ListRow
        icon="keypad"
        tone="danger"
        title="SOS-cancel PIN"
        value={hasPin ? 'On' : 'Off'}
        onPress={() => navigation.navigate('Pin')}
      />
      <ListRow
        icon="location"
        tone="accent"
        title="Location"
        value={location ? describeLocationAccess(location).label : undefined}
        onPress={() => navigation.navigate('LocationSettings')}
      />
      <ListRow
        icon="notifications"
        tone="pending"
        title="Notifications"
        {...notificationRowProps}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon="volume-high"
        tone="success"
        title="Test my alert"
        onPress={() => navigation.navigate('TestAlert')}
      />
    </ListCard>
  );
}
