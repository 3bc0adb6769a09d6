import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 1800;

type LivePulseProps = { diameter: number; centerY: number };

/** A red halo with an expanding wave, centred horizontally. Reduced motion leaves the halo. */
export function LivePulse({ diameter, centerY }: LivePulseProps) {
  const progress = useSharedValue(0);
  const waveStyle = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: 0.3 + 0.7 * progress.get() }],
  }));
  useEffect(() => {
    const wave = withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) });
    progress.set(withRepeat(wave, -1));
  }, [progress]);

  return (
    <View
      className="absolute self-center"
      style={{ top: centerY - diameter / 2, width: diameter, height: diameter }}
    >
      <View className="absolute inset-0 rounded-full bg-sos opacity-15" />
      <Animated.View style={[{ flex: 1 }, waveStyle]}>
        <View className="flex-1 rounded-full bg-sos" />
      </Animated.View>
    </View>
  );
}
