import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { useSosHold } from './useSosHold';

export function AlertAgainButton() {
  const { gesture, accessibilityProps } = useSosHold();
  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} collapsable={false} className="self-center">
        <View className="mt-1 min-h-touch flex-row items-center gap-2 rounded-full bg-danger-tint px-4 py-1">
          <Icon name="notifications" size={16} color="danger" />
          <Text variant="calloutStrong" color="danger" selectable={false} className="shrink">
            Alert again from this phone
          </Text>
          <Text variant="detail" color="danger" selectable={false}>
            hold
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
