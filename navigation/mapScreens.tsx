import { GroupScreen } from '@/screens/group/GroupScreen';
import { GroupSettingsScreen } from '@/screens/group/GroupSettingsScreen';

import { Stack } from './Stack';

export function renderMapScreens() {
  return (
    <Stack.Group>
      {/* iOS 26 goes back on a swipe from anywhere by default, which would compete with panning the map. */}
      <Stack.Screen
        name="Group"
        component={GroupScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
    </Stack.Group>
  );
}
