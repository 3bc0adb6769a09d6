import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Tone } from '@/styles/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;
// A longer subtitle takes the row's full width, below the title and the switch.
const MAX_INLINE_SUBTITLE_LENGTH = 60;

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <View className={`w-[51px] rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-[27px] w-[27px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

/** The whole row is the switch. Place it in a `ListCard`. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  subtitle = '',
  ...rowProps
}: SwitchRowProps) {
  const isSubtitleInline = subtitle.length <= MAX_INLINE_SUBTITLE_LENGTH;
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      className={`active:opacity-70 ${isDisabled ? 'opacity-60' : ''}`}
    >
      <ListRow
        {...rowProps}
        subtitle={isSubtitleInline ? subtitle : undefined}
        trailing={<SwitchIndicator isOn={value} />}
      />
      {!isSubtitleInline && (
        <Text variant="detail" color="muted" className="-mt-1 pb-4">
          {subtitle}
        </Text>
      )}
    </Pressable>
  );
}
