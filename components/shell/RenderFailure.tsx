import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useEmergencyCall } from '@/hooks/useEmergencyCall';
import { useSosStore } from '@/store/sosStore';

type RenderFailureProps = { onRetry: () => void; onBack?: () => void };

/** Replaces a screen that failed to render. It avoids `Screen`, whose banners may be the cause. */
export function RenderFailure({ onRetry, onBack }: RenderFailureProps) {
  const { top, bottom } = useSafeAreaInsets();
  const isSharingLocation = useSosStore((state) => state.localSos !== null);
  const { callEmergencyServices } = useEmergencyCall();

  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName="grow p-gutter">
        {isSharingLocation && (
          <Banner
            tone="sharing"
            icon="bulb"
            title="Your SOS is still on"
            message="Your location is still being shared."
          />
        )}
        <EmptyState
          icon="construct"
          tone="neutral"
          title="Something went wrong"
          message="Porchlight couldn’t show this screen. Anything waiting to be sent is kept."
        >
          <Button label="Try again" icon="refresh" onPress={onRetry} />
          {onBack && <Button label="Go back" variant="outline" onPress={onBack} />}
          <Button
            label="Call emergency services"
            icon="call"
            variant="destructiveTinted"
            onPress={callEmergencyServices}
          />
        </EmptyState>
      </ScrollView>
    </View>
  );
}
