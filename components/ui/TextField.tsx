import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useThemeColors } from '@/styles/useThemeColors';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type TextFieldProps<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Leaves `label` to screen readers, where a heading already names the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
};

export function getFieldBorderClassName(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-handle';
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden = false,
  icon,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const colors = useThemeColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text variant="detailStrong" color="muted" className="px-1">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-field border-[1.5px] bg-field px-4 ${getFieldBorderClassName(error !== undefined, isFocused)}`}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors.muted}
          className="min-h-[49px] min-w-0 flex-1 py-2 font-regular text-[16px] text-foreground outline-none"
          {...inputProps}
        />
      </View>
      <FieldError message={error?.message} />
      {hint && !error ? (
        <Text variant="detail" color="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
