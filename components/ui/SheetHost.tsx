import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetStore = create(() => ({ count: 0 }));

function addToOpenSheetCount(delta: number): void {
  useOpenSheetStore.setState(({ count }) => ({ count: count + delta }));
}

/** Wraps each open sheet. It is a sibling of the screens, so VoiceOver ignores them. */
export function SheetContainer({ children }: { children?: ReactNode }) {
  useEffect(() => {
    addToOpenSheetCount(1);
    return () => addToOpenSheetCount(-1);
  }, []);

  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

/** Renders sheets above `children`. Android has no modal views, so it hides those from TalkBack. */
export function SheetHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useOpenSheetStore((state) => state.count > 0);

  return (
    <View className="flex-1">
      <BottomSheetModalProvider>
        {/* If the view were flattened, each change of the prop would reparent the navigator. */}
        <View
          collapsable={false}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </View>
  );
}
