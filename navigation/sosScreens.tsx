import { ActiveSosScreen } from '@/screens/sos/ActiveSosScreen';
import { PinScreen } from '@/screens/sos/PinScreen';
import { SosAlertScreen } from '@/screens/sos/SosAlertScreen';
import { TestAlertScreen } from '@/screens/sos/TestAlertScreen';

import { Stack } from './Stack';

export function renderSosScreens() {
  return (
    <Stack.Group>
      {/* No animation: the red hold overlay gives way directly to the red header. */}
      <Stack.Screen name="ActiveSos" component={ActiveSosScreen} options={{ animation: 'none' }} />
      <Stack.Screen
        name="SosAlert"
        component={SosAlertScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Pin" component={PinScreen} />
      <Stack.Screen name="TestAlert" component={TestAlertScreen} />
    </Stack.Group>
  );
}
