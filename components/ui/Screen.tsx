import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBanners } from '@/components/banners/StatusBanners';
import { sizes } from '@/styles/theme';
import { FOOTER_FADE_HEIGHT, PinnedFooter } from './PinnedFooter';
import { StackHeader, TabHeader } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';

const CONTENT_GAP = 12;
const STACK_HEADER_GAP = 6;
// Room that is kept between a focused field and the keyboard or the footer.
const FIELD_ERROR_HEIGHT = 44;

/** Returns the `contentContainerStyle` for the list of a `Screen` that is not scrollable itself. */
export function useScreenContentStyle(variant: ScreenVariant) {
  const tabBarHeight = variant === 'tab' ? sizes.bar : 0;
  return {
    flexGrow: 1,
    gap: CONTENT_GAP,
    paddingTop: variant === 'stack' ? STACK_HEADER_GAP : 0,
    paddingHorizontal: sizes.gutter,
    paddingBottom: useBottomInset() + tabBarHeight + CONTENT_GAP,
  };
}

/** `stack` has a back button, `tab` a large title and room for the tab bar, `bare` no header. */
type ScreenVariant = 'stack' | 'tab' | 'bare';

type ScreenProps = {
  variant?: ScreenVariant;
  title?: string;
  headerTrailing?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Pass false if `children` is a list that scrolls itself; see `useScreenContentStyle`. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function Screen({
  variant = 'stack',
  title,
  headerTrailing,
  footer,
  isScrollable = true,
  children,
}: ScreenProps) {
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = useScreenContentStyle(variant);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View role="main" className="flex-1 bg-background" style={{ paddingTop: topInset }}>
      {variant === 'tab' && <TabHeader title={title} trailing={headerTrailing} />}
      {variant === 'stack' && <StackHeader title={title} trailing={headerTrailing} />}
      {variant === 'bare' && <View className="h-2" />}
      <StatusBanners isTabScreen={variant === 'tab'} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + FIELD_ERROR_HEIGHT}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            contentStyle,
            footer ? { paddingBottom: FOOTER_FADE_HEIGHT } : null,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {/* The keyboard covers the bottom inset, so the footer does not need it then. */}
      <KeyboardStickyView
        offset={{ opened: bottomInset - CONTENT_GAP }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer ? <PinnedFooter color="background">{footer}</PinnedFooter> : null}
      </KeyboardStickyView>
    </View>
  );
}
