import { CreateGroupScreen } from '@/screens/groups/CreateGroupScreen';
import { InviteScreen } from '@/screens/groups/InviteScreen';
import { JoinGroupScreen } from '@/screens/groups/JoinGroupScreen';
import { Stack } from './Stack';

export function renderGroupScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
    </Stack.Group>
  );
}
