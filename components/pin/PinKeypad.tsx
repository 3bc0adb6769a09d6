import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

const DIGIT_ROWS = ['123', '456', '789'];

type PinKeypadProps = {
  isDisabled: boolean;
  canSubmit: boolean;
  isSubmitting: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
};

export function PinKeypad(props: PinKeypadProps) {
  const { isDisabled, canSubmit, isSubmitting, onDigit, onDelete, onSubmit } = props;
  const colors = useThemeColors();
  const keyClassName = `${useIsCompact() ? 'h-touch' : 'h-14'} flex-1 items-center justify-center rounded-card active:opacity-60`;

  const renderDigitKey = (digit: string) => (
    <Pressable
      key={digit}
      role="button"
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      className={`${keyClassName} bg-neutral-tint`}
    >
      <Text
        variant="heading"
        color={isDisabled ? 'outline' : 'foreground'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {digit}
      </Text>
    </Pressable>
  );

  return (
    <View className="gap-2">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-2">
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          aria-label="Delete digit"
          disabled={isDisabled}
          onPress={onDelete}
          className={keyClassName}
        >
          <Icon name="backspace-outline" size={26} color={isDisabled ? 'outline' : 'foreground'} />
        </Pressable>
        {renderDigitKey('0')}
        <Pressable
          role="button"
          aria-label="Confirm PIN"
          aria-busy={isSubmitting}
          disabled={isDisabled || !canSubmit}
          onPress={onSubmit}
          className={`${keyClassName} ${canSubmit ? 'bg-primary' : 'bg-accent-tint'}`}
        >
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors.white} />
          ) : (
            <Icon name="checkmark" size={26} color={canSubmit ? 'white' : 'outline'} />
          )}
        </Pressable>
      </View>
    </View>
  );
}
