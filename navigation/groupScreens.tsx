import { CreateGroupScreen } from '@/screens/groups/CreateGroupScreen';
import { GroupScreen } from '@/screens/groups/GroupScreen';
import { GroupSettingsScreen } from '@/screens/groups/GroupSettingsScreen';
import { InviteScreen } from '@/screens/groups/InviteScreen';
import { JoinGroupScreen } from '@/screens/groups/JoinGroupScreen';
import { MAP_SCREEN_OPTIONS, Stack } from './Stack';

export function renderGroupScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Group" component={GroupScreen} options={MAP_SCREEN_OPTIONS} />
      <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
    </Stack.Group>
  );
}
