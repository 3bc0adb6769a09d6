import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-[52px] leading-[60px] tracking-[-1px]',
  wordmark: 'font-extrabold text-[36px] leading-[44px] tracking-[-0.8px]',
  title: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.5px]',
  code: 'font-bold text-[26px] leading-[32px]',
  heading: 'font-bold text-[22px] leading-[28px] tracking-[-0.3px]',
  cardTitle: 'font-bold text-[17px] leading-[22px] tracking-[-0.2px]',
  lead: 'font-regular text-[17px] leading-[24px]',
  button: 'font-semibold text-[16px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  bodyStrong: 'font-semibold text-[15px] leading-[21px]',
  callout: 'font-regular text-[14px] leading-[19px]',
  calloutStrong: 'font-semibold text-[14px] leading-[19px]',
  detail: 'font-regular text-[13px] leading-[18px]',
  detailStrong: 'font-semibold text-[13px] leading-[18px]',
  label: 'font-semibold text-[12px] leading-[16px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, so that a countdown does not shift. */
  isTabular?: boolean;
};

/** `className` is for layout and alignment; `variant` and `color` set the type. */
export function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  className = '',
  style,
  ...textProps
}: TextProps) {
  const colors = useThemeColors();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[
        // A sentence that starts with a right-to-left name is still an English sentence.
        { color: colors[color], writingDirection: 'ltr' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
