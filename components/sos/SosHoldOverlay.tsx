import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HapticEffect } from '@/adapters/types';
import { SharingStrip } from '@/components/banners/SharingStrip';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { SOS_HOLD_DURATION_MS } from '@/constants/sos';
import { useServices } from '@/hooks/useServices';
import { usePermissionsStore } from '@/store/permissionsStore';
import { COMPACT_FONT_SCALE_LIMIT, sizes } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

import { useSosAudience } from './useSosAudience';
import { useHoldStore, type Hold } from './useSosHold';

const REVEAL_DURATION_MS = 320;
const MAX_RING_SIZE = 260;
const THUMB_HALO_SIZE = 84;

/** The pulses come closer and harder as `progress` approaches 1. */
const HAPTIC_STEPS: { progress: number; effect: HapticEffect }[] = [
  { progress: 0, effect: 'light' },
  { progress: 0.25, effect: 'light' },
  { progress: 0.45, effect: 'medium' },
  { progress: 0.62, effect: 'medium' },
  { progress: 0.76, effect: 'heavy' },
  { progress: 0.87, effect: 'heavy' },
  { progress: 0.95, effect: 'heavy' },
];

function useBuildingHaptics(): void {
  const { haptics } = useServices().adapters;
  useEffect(() => {
    const timers = HAPTIC_STEPS.map(({ progress, effect }) =>
      setTimeout(() => haptics.playEffect(effect), progress * SOS_HOLD_DURATION_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [haptics]);
}

function getCircleFrame({ x, y }: Hold, size: number) {
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return { ...frame, position: 'absolute', borderRadius: size / 2 } as const;
}

function HoldProgress({ hold }: { hold: Hold }) {
  const colors = useThemeColors();
  const { width, height } = useWindowDimensions();
  const { top: topInset } = useSafeAreaInsets();
  const audience = useSosAudience();
  const isLocationDenied = usePermissionsStore((state) => state.location?.permission === 'denied');
  const reveal = useSharedValue(0);
  const progress = useSharedValue(0);
  useBuildingHaptics();

  useEffect(() => {
    reveal.set(withTiming(1, { duration: REVEAL_DURATION_MS }));
    progress.set(
      withTiming(1, {
        duration: SOS_HOLD_DURATION_MS,
        easing: Easing.linear,
        // The ring tells how long is left, so it also fills gradually with reduced motion.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, reveal]);

  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: reveal.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: interpolate(reveal.get(), [0.6, 1], [0, 1], 'clamp'),
  }));

  const ringSize = 2 * Math.floor(Math.min(MAX_RING_SIZE, height * 0.36) / 2);
  const textProps = { color: 'white', maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT } as const;

  return (
    <View role="alert" className="absolute inset-0 overflow-hidden" pointerEvents="none">
      <StatusBar style="light" />
      <Animated.View
        style={[
          getCircleFrame(hold, 2 * Math.hypot(width, height)),
          { backgroundColor: colors.sos },
          discStyle,
        ]}
      />
      <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
        <LinearGradient colors={[colors.sosDeep, colors.sos]} style={StyleSheet.absoluteFill} />
        <View className="flex-1 items-center justify-center gap-9 px-7 pb-20">
          <View className="gap-2.5 self-stretch">
            <Text variant="title" className="text-center" {...textProps}>
              Keep holding
            </Text>
            <Text className="text-center" {...textProps}>
              Everyone in {audience.label} will be alerted
              {isLocationDenied ? ', without your location.' : ' and see where you are, live.'}
            </Text>
          </View>
          <ProgressRing progress={progress} size={ringSize} color="white">
            <View className="h-3/4 w-3/4 items-center justify-center rounded-full bg-white">
              <NativeText
                allowFontScaling={false}
                className="font-extrabold text-sos"
                style={{ fontSize: ringSize * 0.21 }}
              >
                SOS
              </NativeText>
            </View>
          </ProgressRing>
          <Text variant="button" {...textProps}>
            Let go to stop
          </Text>
        </View>
        <View className="absolute inset-x-0 items-center px-gutter pt-2" style={{ top: topInset }}>
          <SharingStrip className="rounded-full" />
        </View>
      </Animated.View>
      <View className="bg-white opacity-25" style={getCircleFrame(hold, THUMB_HALO_SIZE)} />
      <View
        className="items-center justify-center bg-white"
        style={getCircleFrame(hold, sizes.bar)}
      >
        <Text variant="cardTitle" color="sos" allowFontScaling={false}>
          SOS
        </Text>
      </View>
    </View>
  );
}

/** Mounted once, above the navigator. It lets touches through to the button that is being held. */
export function SosHoldOverlay() {
  const hold = useHoldStore((state) => state.hold);
  return hold && <HoldProgress hold={hold} />;
}
