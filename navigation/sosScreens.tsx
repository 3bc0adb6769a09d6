import { ActiveSosScreen } from '@/screens/sos/ActiveSosScreen';
import { PinResetScreen } from '@/screens/sos/PinResetScreen';
import { PinScreen } from '@/screens/sos/PinScreen';
import { SosAlertScreen } from '@/screens/sos/SosAlertScreen';
import { TestAlertScreen } from '@/screens/sos/TestAlertScreen';

import { MAP_SCREEN_OPTIONS, Stack } from './Stack';

export function renderSosScreens() {
  return (
    <Stack.Group>
      {/* No animation: the red hold overlay gives way directly to the red header. */}
      <Stack.Screen
        name="ActiveSos"
        component={ActiveSosScreen}
        options={{ ...MAP_SCREEN_OPTIONS, animation: 'none' }}
      />
      <Stack.Screen
        name="SosAlert"
        component={SosAlertScreen}
        options={{ ...MAP_SCREEN_OPTIONS, animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Pin" component={PinScreen} />
      <Stack.Screen name="PinReset" component={PinResetScreen} />
      <Stack.Screen name="TestAlert" component={TestAlertScreen} />
    </Stack.Group>
  );
}
