import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ListCard } from './ListCard';

const PULSE_OPACITY = 0.55;
const PULSE_DURATION_MS = 900;

/** Pulses the `SkeletonBlock`s inside it, and reads as one element with `label`. */
export function Skeleton({ label, children }: { label: string; children: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** `className` gives the size and the radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`bg-neutral-tint ${className}`} />;
}

export function SkeletonList({ label, rowCount = 4 }: { label: string; rowCount?: number }) {
  return (
    <Skeleton label={label}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-[60px] flex-row items-center gap-3">
            <SkeletonBlock className="h-9 w-9 rounded-tile" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3 w-3/5 rounded-full" />
              <SkeletonBlock className="h-2.5 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}
