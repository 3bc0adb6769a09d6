import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SharingStrip } from '@/components/banners/SharingStrip';
import { EmergencyCallButton } from '@/components/sos/EmergencyCallButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

type RenderFailureProps = { onRetry: () => void; onBack?: () => void };

/** Replaces a screen that failed to render. It avoids `Screen`, whose banners may be the cause. */
export function RenderFailure({ onRetry, onBack }: RenderFailureProps) {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName="grow p-gutter">
        <SharingStrip className="rounded-full" />
        <EmptyState
          icon="construct"
          tone="neutral"
          title="Something went wrong"
          message="Porchlight couldn’t show this screen. Anything waiting to be sent is kept."
        >
          <Button label="Try again" icon="refresh" onPress={onRetry} />
          {onBack && <Button label="Go back" variant="outline" onPress={onBack} />}
          <EmergencyCallButton />
        </EmptyState>
      </ScrollView>
    </View>
  );
}
