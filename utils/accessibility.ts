import { Platform, type ViewProps } from 'react-native';

/**
 * Returns the props with which a screen reader's double tap calls `onActivate` on a view that is
 * not a `Pressable`. iOS does not map a double tap to the "activate" action, as Android does.
 */
export function createActivationProps(onActivate: () => void): ViewProps {
  return Platform.OS === 'ios'
    ? { onAccessibilityTap: onActivate }
    : { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: onActivate };
}
