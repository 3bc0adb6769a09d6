import { Pressable, View } from 'react-native';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';
import { Text } from './Text';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-field bg-neutral-tint">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={`grow justify-center rounded-tile border px-0.5 py-1 ${isSelected ? 'border-handle bg-raised' : 'border-transparent bg-transparent'}`}
            >
              <Text
                variant="calloutStrong"
                color={isSelected ? 'foreground' : 'muted'}
                maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
