import { Pressable } from 'react-native';
import { PINNED_FONT_SCALE_LIMIT, tones } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { ToneView } from './ToneView';

type ChoiceChipProps = { label: string; icon?: IconName; isSelected: boolean; onPress: () => void };

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps) {
  const tone = isSelected ? 'primary' : 'neutral';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      className="min-h-touch justify-center py-1 active:opacity-70"
    >
      <ToneView tone={tone} className="flex-row items-center gap-1.5 rounded-full px-3 py-[9px]">
        {icon && <Icon name={icon} size={14} color={tones[tone].content} />}
        <Text
          className="shrink"
          variant="detailStrong"
          maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
          color={tones[tone].content}
        >
          {label}
        </Text>
      </ToneView>
    </Pressable>
  );
}
