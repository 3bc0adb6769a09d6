import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Icons are decorative: the adjacent text or the control's label carries the meaning. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
