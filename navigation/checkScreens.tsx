import { LocationCheckPromptScreen } from '@/screens/checks/LocationCheckPromptScreen';
import { MissedCheckScreen } from '@/screens/checks/MissedCheckScreen';
import { MemberScreen } from '@/screens/member/MemberScreen';

import { Stack } from './Stack';

export function renderCheckScreens() {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Member"
        component={MemberScreen}
        getId={({ params }) => `${params.groupId}/${params.userId}`}
      />
      <Stack.Screen
        name="LocationCheckPrompt"
        component={LocationCheckPromptScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen
        name="MissedCheck"
        component={MissedCheckScreen}
        options={{ animation: 'fade' }}
      />
    </Stack.Group>
  );
}
