import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastHost } from './Toast';

/**
 * Everything that the design system needs at the root. Sheets render their content here, so this
 * must be inside every context which that content reads.
 */
export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <View className="flex-1">
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </View>
          <ConfirmDialog />
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
