import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TRACK_OPACITY = 0.2;

type ProgressRingProps = {
  /** From 0 to 1. A shared value animates without re-rendering. */
  progress: number | SharedValue<number>;
  size: number;
  strokeWidth?: number;
  color: ColorName;
  /** Centred in the ring. The ring is decorative, so this states the progress in words. */
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size,
  strokeWidth = 12,
  color,
  children,
}: ProgressRingProps) {
  const colors = useThemeColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: colors[color],
    strokeWidth,
  };
  const arcProps = useAnimatedProps(() => {
    const fraction = typeof progress === 'number' ? progress : progress.get();
    return { strokeDashoffset: circumference * (1 - Math.min(Math.max(fraction, 0), 1)) };
  });

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} strokeOpacity={TRACK_OPACITY} />
          <AnimatedCircle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
