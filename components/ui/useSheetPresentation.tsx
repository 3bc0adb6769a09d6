import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { create } from 'zustand';
import { SheetContainer } from './SheetHost';

/**
 * The library can leave a closed sheet mounted, where it hides the screen from screen readers and
 * may cover the SOS button. A sheet is therefore removed this long after it began to close.
 */
const CLOSE_TIMEOUT_MS = 1000;
const CLOSED_INDEX = -1;

/** The library passes no new props to a closing sheet, so the container reads a store. */
function createContainer() {
  const usePresentedStore = create(() => ({ isPresented: false }));
  function Container({ children }: { children?: ReactNode }) {
    return usePresentedStore().isPresented ? <SheetContainer>{children}</SheetContainer> : null;
  }
  return { Container, presentedStore: usePresentedStore };
}

/** Presents a `BottomSheetModal` while `isVisible`, and calls `onClose` once it has closed. */
export function useSheetPresentation(isVisible: boolean, onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const closeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [{ Container, presentedStore }] = useState(createContainer);

  function handleDismiss() {
    clearTimeout(closeTimerRef.current);
    presentedStore.setState({ isPresented: false });
    onClose();
  }

  function handleAnimate(toIndex: number) {
    clearTimeout(closeTimerRef.current);
    if (toIndex === CLOSED_INDEX)
      closeTimerRef.current = setTimeout(handleDismiss, CLOSE_TIMEOUT_MS);
  }

  const presentSheet = useEffectEvent(() => {
    clearTimeout(closeTimerRef.current);
    presentedStore.setState({ isPresented: true });
    modalRef.current?.present();
  });

  const dismissSheet = useEffectEvent((modal: BottomSheetModal | null) => {
    // Dismissing an already dismissed modal makes the library ignore the next `present`.
    if (!presentedStore.getState().isPresented) return;
    modal?.dismiss();
    handleAnimate(CLOSED_INDEX);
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
      onAnimate: (_fromIndex: number, toIndex: number) => handleAnimate(toIndex),
      onDismiss: handleDismiss,
    },
  };
}
