import { Children, use, useMemo, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';
import { FontScaleLimitContext } from './FontScaleLimitContext';
import { keepPhrasesTogether } from './keepPhrasesTogether';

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
  caption: 'font-regular text-[12px] leading-[16px]',
  label: 'font-semibold text-[12px] leading-[16px]',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

/** As in the system's own type, headlines grow less than body text, and still stay the larger. */
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = { title: 1.4, heading: 1.6 };

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_LETTER = '[\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC]';
/** The start of each line in which a right-to-left letter precedes every Latin letter. */
const RIGHT_TO_LEFT_LINE_START = new RegExp(`^(?=[^A-Za-z\\n]*${RIGHT_TO_LEFT_LETTER})`, 'gm');
/** Without a mark, the number or name after the "·" would move to the left of this text. */
const RIGHT_TO_LEFT_BEFORE_SEPARATOR = new RegExp(`${RIGHT_TO_LEFT_LETTER}[^A-Za-z·\\n]*·`, 'g');

function markLeftToRight(text: string): string {
  const markedText = text.replace(RIGHT_TO_LEFT_BEFORE_SEPARATOR, `$&${LEFT_TO_RIGHT_MARK}`);
  // Android ignores `writingDirection`, and takes a paragraph's direction from its first letter.
  return Platform.OS === 'android'
    ? markedText.replace(RIGHT_TO_LEFT_LINE_START, LEFT_TO_RIGHT_MARK)
    : markedText;
}

function formatChild(child: ReactNode): ReactNode {
  return typeof child === 'string' ? markLeftToRight(keepPhrasesTogether(child)) : child;
}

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
  children,
  ...textProps
}: TextProps) {
  const areaScaleLimit = use(FontScaleLimitContext);
  const colorValue = useThemeColors()[color];
  // NativeWind renders a component twice whenever the identity of its `style` changes. The style
  // is flat, since NativeWind appends the classes of each render to an array in place.
  const textStyle = useMemo(
    () =>
      StyleSheet.flatten<TextStyle>([
        // A sentence that starts with a right-to-left name is still an English sentence.
        { color: colorValue, writingDirection: 'ltr' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]),
    [colorValue, isTabular, style],
  );

  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={textStyle}
      maxFontSizeMultiplier={areaScaleLimit ?? FONT_SCALE_LIMITS[variant]}
      {...textProps}
    >
      {Array.isArray(children) ? Children.map(children, formatChild) : formatChild(children)}
    </NativeText>
  );
}
