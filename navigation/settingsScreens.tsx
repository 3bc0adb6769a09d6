import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { HowSharingWorksScreen } from '@/screens/settings/HowSharingWorksScreen';
import { LeaveGroupScreen } from '@/screens/settings/LeaveGroupScreen';
import { LocationSettingsScreen } from '@/screens/settings/LocationSettingsScreen';
import { NotificationSettingsScreen } from '@/screens/settings/NotificationSettingsScreen';
import { PhonesScreen } from '@/screens/settings/PhonesScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { Stack } from './Stack';

export function renderSettingsScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="LocationSettings" component={LocationSettingsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="LeaveGroup" component={LeaveGroupScreen} />
      <Stack.Screen name="Phones" component={PhonesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="HowSharingWorks" component={HowSharingWorksScreen} />
    </Stack.Group>
  );
}
