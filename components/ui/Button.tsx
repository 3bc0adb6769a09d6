import {
  ActivityIndicator,
  Pressable,
  useWindowDimensions,
  type PressableProps,
} from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, type ColorName } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'white' },
  tinted: { className: 'bg-accent-tint', color: 'accent' },
  outline: { className: 'border border-border bg-surface', color: 'foreground' },
  neutral: { className: 'bg-neutral-tint', color: 'muted' },
  plain: { className: '', color: 'accent' },
  destructive: { className: 'bg-sos', color: 'white' },
  destructiveTinted: { className: 'bg-danger-tint', color: 'danger' },
  destructivePlain: { className: '', color: 'danger' },
  inverse: { className: 'bg-white', color: 'primary' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  inline: { className: 'min-h-touch min-w-touch gap-1.5', text: 'calloutStrong', iconSize: 18 },
  small: {
    className: 'min-h-touch gap-1.5 rounded-full px-4 py-1',
    text: 'calloutStrong',
    iconSize: 18,
  },
  compact: {
    className: 'min-h-touch gap-1.5 rounded-card px-3 py-1',
    text: 'calloutStrong',
    iconSize: 18,
  },
  regular: {
    className: 'min-h-control gap-2 rounded-card px-3 py-2',
    text: 'button',
    iconSize: 20,
  },
  large: { className: 'min-h-bar gap-2 rounded-bar px-3 py-2', text: 'button', iconSize: 22 },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = Omit<PressableProps, 'children' | 'disabled'> & {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  className = '',
  ...pressableProps
}: ButtonProps) {
  const colors = useThemeColors();
  // Large text needs the icon's room, and a label that wraps would strand it at the edge.
  const hasRoomForIcon = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE_LIMIT;
  const hasFill = VARIANTS[variant].className !== '';
  const variantClassName = VARIANTS[isDisabled && hasFill ? 'neutral' : variant].className;
  const color = isDisabled ? 'muted' : VARIANTS[variant].color;

  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={`flex-row items-center justify-center active:opacity-70 ${variantClassName} ${SIZES[size].className} ${className}`}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && hasRoomForIcon && icon && (
        <Icon name={icon} size={SIZES[size].iconSize} color={color} />
      )}
      <Text variant={SIZES[size].text} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
