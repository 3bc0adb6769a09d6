import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CodeCells } from './CodeCells';
import { FieldError } from './FieldError';
import { getFieldBorderClassName } from './TextField';

type CodeInputProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'maxLength'> & {
  label: string;
  length: number;
  value: string;
  /** Receives the raw text, which can be a whole pasted message. The caller normalizes it. */
  onChangeText: (text: string) => void;
  errorMessage?: string | null;
};

export function CodeInput({
  label,
  length,
  value,
  onChangeText,
  errorMessage,
  ...inputProps
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  // The caret is hidden, so a whole code that is pasted replaces the characters already entered.
  function handleChangeText(text: string) {
    const isPastedAfterValue = text.startsWith(value) && text.length - value.length >= length;
    onChangeText(isPastedAfterValue ? text.slice(value.length) : text);
  }

  return (
    <View className="gap-2">
      <View>
        <CodeCells
          code={value}
          length={length}
          getCellClassName={(index) => {
            const isActive = isFocused && index === activeIndex;
            return `border-2 bg-surface ${getFieldBorderClassName(Boolean(errorMessage), isActive)}`;
          }}
        />
        {/* One input covers the cells, so that paste and autofill work. iOS ignores touches below
            0.01 opacity. The 1-point text makes any tap put the hidden caret at its end. */}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          caretHidden
          className="absolute inset-0 text-[1px] text-transparent opacity-[0.02] outline-none"
          {...inputProps}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
