import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SharingStrip } from '@/components/banners/SharingStrip';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useSheetPresentation } from './useSheetPresentation';

const SPRING_CONFIG = { damping: 40, stiffness: 380, mass: 1, overshootClamping: true };
/** After a change of window size, the library ignores a position at the very top. */
const MIN_TOP_GAP = 8;

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
    // A sheet that is out of view but still mounted must not take touches.
    display: animatedIndex.get() <= -1 ? 'none' : 'flex',
  }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => close()}
        className="flex-1 bg-backdrop"
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="rounded-t-sheet bg-surface" style={style} />;
}

/** The handle does not scroll, so the strip stays in view on a sheet of any height. */
function ModalSheetHandle() {
  return (
    <View>
      <SharingStrip className="rounded-t-sheet" />
      <SheetHandle />
    </View>
  );
}

type SheetProps = {
  isOpen: boolean;
  /** Called once the sheet has closed, whatever closed it. Must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  isTitleCentered?: boolean;
  children: ReactNode;
};

/** A modal sheet as tall as its content. It closes when another screen opens over its own. */
export function Sheet({ isOpen, onClose, title, isTitleCentered, children }: SheetProps) {
  const { modalRef, modalProps } = useSheetPresentation(useIsFocused() && isOpen, onClose);
  const { top: topInset } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardHeight();

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset - MIN_TOP_GAP}
      animationConfigs={SPRING_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={ModalSheetHandle}
      {...modalProps}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => modalRef.current?.dismiss()}
          className="gap-3 px-gutter pt-1"
        >
          <Text role="heading" variant="heading" className={isTitleCentered ? 'text-center' : ''}>
            {title}
          </Text>
          {children}
        </View>
        <View style={{ height: bottomInset + keyboardHeight }} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
