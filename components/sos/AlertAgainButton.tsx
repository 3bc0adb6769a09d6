import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SOS_HOLD_DURATION_MS } from '@/constants/sos';
import { SECOND_MS } from '@/utils/time';

import { useSosHold } from './useSosHold';

export function AlertAgainButton() {
  const { gesture, accessibilityProps } = useSosHold();
  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} collapsable={false} className="max-w-full grow">
        <View className="min-h-touch flex-row items-center justify-center gap-1.5 rounded-field bg-danger-tint px-2.5 py-1.5">
          <Icon name="notifications" size={16} color="danger" />
          <View className="shrink">
            <Text variant="detailStrong" color="danger" selectable={false}>
              Alert again from this phone
            </Text>
            <Text variant="detail" color="danger" selectable={false}>
              Hold for {SOS_HOLD_DURATION_MS / SECOND_MS} seconds
            </Text>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
