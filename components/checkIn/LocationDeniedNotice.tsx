import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { runUserAction } from '@/components/ui/runUserAction';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';

const MIN_MESSAGE_WIDTH = 130;

/** Explains a disabled "with location" button. With large text, the link wraps below `message`. */
export function LocationDeniedNotice({ message }: { message: string }) {
  const { permissions } = useServices();
  const { fontScale } = useWindowDimensions();
  return (
    <View className="-my-1 flex-row flex-wrap items-center gap-x-3 px-1">
      <Text
        variant="detail"
        color="muted"
        maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
        className="max-w-full grow"
        style={{ flexBasis: MIN_MESSAGE_WIDTH * fontScale }}
      >
        {message}
      </Text>
      <Button
        label="Open Settings"
        variant="plain"
        size="inline"
        onPress={() => runUserAction(permissions.openSettings)}
      />
    </View>
  );
}
