import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';

import { useSosHold } from './useSosHold';

export function AlertAgainButton() {
  const { gesture, accessibilityProps } = useSosHold();
  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} collapsable={false} className="max-w-full">
        <View className="min-h-touch items-center justify-center rounded-full bg-danger-tint px-3.5 py-1">
          <Text variant="label" color="danger" selectable={false}>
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
