import { COMPACT_FONT_SCALE_LIMIT, tones, type Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { ToneView } from './ToneView';

type ChipProps = { label: string; icon?: IconName; tone?: Tone; className?: string };

/** A status tag. `ChoiceChip` is the pressable counterpart. */
export function Chip({ label, icon, tone = 'neutral', className = '' }: ChipProps) {
  const color = tones[tone].content;
  return (
    <ToneView
      tone={tone}
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[5px] ${className}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="label"
        color={color}
        isTabular={/\d:\d/.test(label)}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        className="shrink"
      >
        {label}
      </Text>
    </ToneView>
  );
}
