import { Pressable } from 'react-native';
import { shadows, type ColorName } from '@/styles/theme';
import { Icon, type IconName } from './Icon';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `floating` is for a button over a map; `plain` has no circle. */
  variant?: 'surface' | 'floating' | 'plain';
};

export function IconButton({ icon, label, onPress, color, variant = 'surface' }: IconButtonProps) {
  const surfaceClassName = variant === 'plain' ? '' : 'border border-border bg-surface';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-70 ${surfaceClassName}`}
      style={variant === 'floating' ? shadows.floating : undefined}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
