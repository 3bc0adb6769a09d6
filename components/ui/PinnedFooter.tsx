import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';
import { FontScaleLimitContext } from './FontScaleLimitContext';
import { useBottomInset } from './useBottomInset';

/** The content above the footer needs this much bottom padding to scroll clear of the fade. */
export const FOOTER_FADE_HEIGHT = 16;

type PinnedFooterProps = { color: 'background' | 'surface'; children: ReactNode };

/** Controls below scrolling content, which fades out above them to show that it continues. */
export function PinnedFooter({ color, children }: PinnedFooterProps) {
  const fill = useThemeColors()[color];
  return (
    <View
      className="gap-2.5 px-gutter pt-1"
      style={{ backgroundColor: fill, paddingBottom: useBottomInset() }}
    >
      <View
        className="pointer-events-none absolute inset-x-0"
        style={{ top: -FOOTER_FADE_HEIGHT, height: FOOTER_FADE_HEIGHT }}
      >
        <LinearGradient colors={[`${fill}00`, fill]} style={StyleSheet.absoluteFill} />
      </View>
      <FontScaleLimitContext value={PINNED_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>
    </View>
  );
}
