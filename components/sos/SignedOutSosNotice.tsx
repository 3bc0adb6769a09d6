import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { runUserAction } from '@/components/ui/runUserAction';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';
import { useSosStore } from '@/store/sosStore';

import { EmergencyCallButton } from './EmergencyCallButton';
import { TextLocationButton } from './TextLocationButton';

/** For sign-in after a 401, below the sharing banner: what can still be done about a running SOS. */
export function SignedOutSosNotice() {
  const { sos } = useServices();
  const isTracking = useSosStore((state) => state.localSos !== null);
  const hasPin = useSessionStore((state) => Boolean(state.user?.pinSalt));
  if (!isTracking) return null;

  return (
    <View className="gap-2.5">
      <EmergencyCallButton />
      <TextLocationButton variant="tinted" />
      {hasPin ? (
        <Text variant="detail" color="muted">
          Your SOS is protected by a PIN. To cancel it, sign in to the same account.
        </Text>
      ) : (
        <Button
          label="Stop sharing"
          variant="outline"
          onPress={() =>
            runUserAction(() => sos.cancelWithoutPin(), 'Sharing is still on. Try again.')
          }
        />
      )}
    </View>
  );
}
