import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height of the on-screen keyboard, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
