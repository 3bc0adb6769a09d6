import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { create } from 'zustand';
import { SheetContainer } from './SheetHost';

/**
 * The library can leave a closed sheet mounted, where it hides the screen from screen readers and
 * may cover the SOS button. A sheet is therefore removed this long after it began to close.
 */
const CLOSE_TIMEOUT_MS = 1000;
const CLOSED_INDEX = -1;
const HALF_OPEN_INDEX = -0.5;

/** The library passes no new props to a closing sheet, so the container reads a store. */
function createContainer() {
  const usePresentedStore = create(() => ({ isPresented: false, presentCount: 0 }));
  function Container({ children }: { children?: ReactNode }) {
    const { isPresented, presentCount } = usePresentedStore();
    // The key replaces a sheet that is still closing, which the library would not open again.
    return isPresented ? <SheetContainer key={presentCount}>{children}</SheetContainer> : null;
  }
  return { Container, presentedStore: usePresentedStore };
}

/** Presents a `BottomSheetModal` while `isVisible`, and calls `onClose` once it has closed. */
export function useSheetPresentation(isVisible: boolean, onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const closeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [{ Container, presentedStore }] = useState(createContainer);
  const animatedIndex = useSharedValue(CLOSED_INDEX);

  function handleDismiss() {
    clearTimeout(closeTimerRef.current);
    presentedStore.setState({ isPresented: false });
    onClose();
  }

  function startCloseTimer(onTimeout: () => void) {
    clearTimeout(closeTimerRef.current);
    closeTimerRef.current = setTimeout(onTimeout, CLOSE_TIMEOUT_MS);
  }

  function handleAnimate(_fromIndex: number, toIndex: number) {
    if (toIndex !== CLOSED_INDEX) return;
    startCloseTimer(() => {
      // The library does not report that the user dragged a closing sheet back up.
      if (animatedIndex.get() < HALF_OPEN_INDEX) handleDismiss();
    });
  }

  const presentSheet = useEffectEvent(() => {
    clearTimeout(closeTimerRef.current);
    presentedStore.setState(({ presentCount }) => ({
      isPresented: true,
      presentCount: presentCount + 1,
    }));
    modalRef.current?.present();
  });

  const dismissSheet = useEffectEvent((modal: BottomSheetModal | null) => {
    // Dismissing an already dismissed modal makes the library ignore the next `present`.
    if (!presentedStore.getState().isPresented) return;
    modal?.dismiss();
    startCloseTimer(handleDismiss);
  });

  useEffect(() => {
    if (!isVisible) return;
    const modal = modalRef.current;
    presentSheet();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissSheet(modal);
      return true;
    });
    return () => {
      backSubscription.remove();
      dismissSheet(modal);
    };
  }, [isVisible]);

  return {
    modalRef,
    modalProps: {
      containerComponent: Container,
      animatedIndex,
      onAnimate: handleAnimate,
      onDismiss: handleDismiss,
    },
  };
}
