import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from './ConfirmDialog';
import { SheetHost } from './SheetHost';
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
          <SheetHost>{children}</SheetHost>
          <ConfirmDialog />
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
